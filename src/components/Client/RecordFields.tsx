import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { MAX_WRONG_CHOICES } from '../../constants/limits';
import { t } from '../../locales';
import { Button } from '../UI/Button';
import { Field } from '../UI/Field';
import { Row, Stack } from '../UI/Layout';
import type { ClientControl } from './clientSchema';

const RECORD_KINDS = { facts: 'fact', events: 'event' } as const;

interface Props {
  control: ClientControl;
  list: keyof typeof RECORD_KINDS;
  index: number;
}

/** The question, answer and wrong choices that facts and events both have. */
export function RecordFields({ control, list, index }: Props): ReactNode {
  const choices = useWatch({ control, name: `${list}.${index}.choices` });
  const [showsChoices, setShowsChoices] = useState(() => choices.some(Boolean));
  return (
    <>
      <Row wraps align="flex-start">
        {(['question', 'answer'] as const).map((part) => (
          <Stack key={part} fillsFrom={240}>
            <Field
              control={control}
              name={`${list}.${index}.${part}`}
              label={t(`records.${part}`)}
              testID={`${RECORD_KINDS[list]}-${part}`}
            />
          </Stack>
        ))}
      </Row>
      {showsChoices ? (
        <Row wraps align="flex-start">
          {range(MAX_WRONG_CHOICES).map((choice) => (
            <Stack key={choice} fillsFrom={160}>
              <Field
                control={control}
                name={`${list}.${index}.choices.${choice}`}
                label={t('records.wrongChoice', { number: choice + 1 })}
              />
            </Stack>
          ))}
        </Row>
      ) : (
        <Button kind="link" label={t('records.addChoices')} onPress={() => setShowsChoices(true)} />
      )}
    </>
  );
}
