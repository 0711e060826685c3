import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useServices } from '../../contexts/services';
import type { ClientFile } from '../../hooks/queries';
import { useExit } from '../../hooks/useExit';
import { useWrite } from '../../hooks/useStored';
import { t } from '../../locales';
import { typedYear } from '../../utils/inputs';
import { Actions } from '../UI/Actions';
import { CalendarButton } from '../UI/CalendarButton';
import { Field } from '../UI/Field';
import { Row, Stack } from '../UI/Layout';
import { LeaveGuard } from '../UI/LeaveGuard';
import { SaveFailure } from '../UI/Notice';
import { Page } from '../UI/Page';
import { type ClientControl, type ClientEdits, clientSchema, clientValues } from './clientSchema';
import { DeleteClient } from './DeleteClient';
import { RecordList } from './RecordList';

/** Where the year picker opens before a year is typed. */
const TYPICAL_BIRTH_YEAR = 1950;

function BirthYearField({ control }: { control: ClientControl }): ReactNode {
  const { clock } = useServices();
  const { value, onChange } = useController({ control, name: 'birthYear' }).field;
  const year = typedYear(clock.date()).safeParse(value).data ?? TYPICAL_BIRTH_YEAR;
  return (
    <Field control={control} name="birthYear" label={t('client.birthYear')} inputMode="numeric">
      <CalendarButton
        startsOnYear
        label={t('client.pickYear')}
        value={new Date(year, 0)}
        onPick={(date) => onChange(String(date.getFullYear()))}
      />
    </Field>
  );
}

interface Props {
  file: ClientFile;
  isNew: boolean;
  onDone: (outcome: 'saved' | 'deleted') => void;
}

export function ClientForm({ file, isNew, onDone }: Props): ReactNode {
  const { clock } = useServices();
  const [outcome, finish] = useExit(onDone);
  const [defaultValues] = useState(() => clientValues(file));
  const { control, handleSubmit, formState } = useForm({
    defaultValues,
    resolver: zodResolver(clientSchema(clock.date())),
  });
  const save = useWrite(({ storage }, { facts, events, ...particulars }: ClientEdits) =>
    storage.clients.save({ ...file.client, ...particulars, updatedAt: clock.date() }, { facts, events }),
  );
  const submit = handleSubmit((edits) => save.mutate(edits, { onSuccess: () => finish('saved') }));

  return (
    <Page
      title={t(isNew ? 'client.newTitle' : 'client.editTitle')}
      footer={
        <>
          {save.isError && <SaveFailure />}
          <Actions
            buttons={[
              { kind: 'primary', label: t('save'), waiting: save.isPending, onPress: () => submit() },
            ]}
          />
        </>
      }
    >
      <Stack>
        <Row wraps align="flex-start">
          {(['firstName', 'lastName'] as const).map((name) => (
            <Stack key={name} fillsFrom={220}>
              <Field
                control={control}
                name={name}
                label={t(`client.${name}`)}
                autoCapitalize="words"
                autoCorrect={false}
              />
            </Stack>
          ))}
          <Stack fillsFrom={160}>
            <BirthYearField control={control} />
          </Stack>
        </Row>
        <Field
          control={control}
          name="notes"
          label={t('client.notes')}
          hint={t('client.notesHint')}
          multiline
        />
      </Stack>
      <RecordList control={control} list="facts" />
      <RecordList control={control} list="events" />
      {!isNew && <DeleteClient client={file.client} onDeleted={() => finish('deleted')} />}
      <LeaveGuard hasEdits={formState.isDirty && !outcome} />
    </Page>
  );
}
