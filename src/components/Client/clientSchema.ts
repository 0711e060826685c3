import { compact, range, uniqBy } from 'es-toolkit';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_RECORD_LENGTH,
  MAX_WRONG_CHOICES,
} from '../../constants/limits';
import type { ClientFile } from '../../hooks/queries';
import { t } from '../../locales';
import type { Client, ClientRecords, PersonalFact } from '../../types/client';
import { formatDay } from '../../utils/dates';
import { requiredLine, typedLine, typedNote, typedPastDay, typedYear } from '../../utils/inputs';
import { folded } from '../../utils/text';

type Particulars = Pick<Client, 'firstName' | 'lastName' | 'birthYear' | 'notes'>;

/** The form as typed. */
export type ClientValues = Record<keyof Particulars, string> & ClientRecords;
export type ClientEdits = Particulars & ClientRecords;
export type ClientControl = Control<ClientValues, unknown, ClientEdits>;

const record = z.object({
  id: z.string(),
  question: requiredLine(MAX_RECORD_LENGTH, t('records.questionMissing')),
  answer: requiredLine(MAX_RECORD_LENGTH, t('records.answerMissing')),
  choices: z.array(typedLine(MAX_RECORD_LENGTH)),
});

function settleChoices<Entry extends PersonalFact>(entry: Entry, context: z.RefinementCtx): Entry {
  const clash = entry.choices.findIndex((choice) => folded(choice) === folded(entry.answer));
  if (clash >= 0)
    context.addIssue({ code: 'custom', path: ['choices', clash], message: t('records.choiceIsAnswer') });
  return { ...entry, choices: uniqBy(compact(entry.choices), folded) };
}

export const clientSchema = (now: number): z.ZodType<ClientEdits, ClientValues> =>
  z.object({
    firstName: requiredLine(MAX_NAME_LENGTH, t('client.firstNameMissing')),
    lastName: typedLine(MAX_NAME_LENGTH),
    birthYear: typedYear(now),
    notes: typedNote(MAX_NOTE_LENGTH),
    facts: z.array(record.transform(settleChoices)),
    events: z.array(
      record
        .extend({ eventDate: typedPastDay(now), description: typedLine(MAX_RECORD_LENGTH) })
        .transform(settleChoices),
    ),
  });

/** The form has a field for every wrong choice that a record may have. */
export const withChoiceFields = <Entry extends PersonalFact>(entry: Entry): Entry => ({
  ...entry,
  choices: range(MAX_WRONG_CHOICES).map((index) => entry.choices[index] ?? ''),
});

export const clientValues = ({
  client: { firstName, lastName, birthYear, notes },
  records,
}: ClientFile): ClientValues => ({
  firstName,
  lastName,
  birthYear: String(birthYear ?? ''),
  notes,
  facts: records.facts.map(withChoiceFields),
  events: records.events.map((event) =>
    withChoiceFields({ ...event, eventDate: formatDay(event.eventDate) }),
  ),
});
