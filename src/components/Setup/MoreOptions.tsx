import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';

import { DELAYED_RECALL_MS } from '../../constants/limits';
import { t } from '../../locales';
import type { MaterialSource } from '../../types/material';
import { STRATEGIES } from '../../types/session';
import { ChipGroup, Chips } from '../UI/Chips';
import { Disclosure } from '../UI/Disclosure';
import { Stepper } from '../UI/Stepper';
import { Toggle, ToggleRow } from '../UI/Toggle';
import { offers, type SetupControl, startRange, type TaskValues } from './setupSchema';

export interface TaskProps {
  control: SetupControl;
  /** The task's place in the form. */
  index: number;
  task: TaskValues;
  source: MaterialSource;
}

function SpacedRetrieval({ control, index, source }: TaskProps): ReactNode {
  const { value: factId, onChange } = useController({ control, name: `tasks.${index}.spacedFactId` }).field;
  const questions = new Map(source.records.facts.map(({ id, question }) => [id, question]));
  const ids = [...questions.keys()];
  return (
    <>
      <ToggleRow
        label={t('options.spaced')}
        hint={t('options.spacedHint')}
        isOn={factId !== null}
        onChange={(isOn) => onChange(isOn ? ids[0] : null)}
      />
      {factId ? (
        <ChipGroup
          label={t('options.spacedFact')}
          options={ids}
          describe={(id) => questions.get(id) ?? ''}
          value={factId}
          onChange={onChange}
        />
      ) : null}
    </>
  );
}

export function MoreOptions(props: TaskProps): ReactNode {
  const { control, index, task, source } = props;
  const at = `tasks.${index}` as const;
  const randomize = useWatch({ control, name: 'randomize' });
  const { errors } = useFormState({ control, name: `${at}.startItem` });
  return (
    <Disclosure
      label={t('setup.more')}
      mustShow={Boolean(task.spacedFactId || errors.tasks?.[index]?.startItem)}
    >
      {offers(task, 'spacedFactId') && <SpacedRetrieval {...props} />}
      {offers(task, 'answerFormat') && (
        <Chips
          control={control}
          name={`${at}.answerFormat`}
          label={t('options.answerFormat')}
          options={['choices', 'open'] as const}
          describe={(format) => t(`answerFormat.${format}`)}
        />
      )}
      {offers(task, 'order') && (
        <Chips
          control={control}
          name={`${at}.order`}
          label={t('options.order')}
          hint={t('options.orderHint')}
          options={['any', 'same', 'reverse'] as const}
          describe={(order) => t(`order.${order}`)}
        />
      )}
      <Chips
        control={control}
        name={`${at}.strategy`}
        label={t('options.strategy')}
        options={STRATEGIES}
        describe={(strategy) => t(`strategy.${strategy}.name`)}
      />
      {offers(task, 'delayedRecall') && (
        <Toggle
          control={control}
          name={`${at}.delayedRecall`}
          label={t('options.delayedRecall')}
          hint={t('options.delayedRecallHint', { seconds: DELAYED_RECALL_MS / 1000 })}
        />
      )}
      {offers(task, 'startItem') && !randomize && (
        <Stepper
          control={control}
          name={`${at}.startItem`}
          label={t('options.startItem')}
          range={startRange(task, source)}
        />
      )}
    </Disclosure>
  );
}
