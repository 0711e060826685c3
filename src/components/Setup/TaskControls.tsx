import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { t } from '../../locales';
import { TASKS } from '../../tasks';
import type { LevelAdvice } from '../../tasks/levelAdvice';
import { countRange, defaultOptions } from '../../tasks/options';
import { LEVELS } from '../../types/stimulus';
import { readNumber } from '../../utils/inputs';
import { Button } from '../UI/Button';
import { ChipGroup, Chips } from '../UI/Chips';
import { Row, Stack } from '../UI/Layout';
import { Notice } from '../UI/Notice';
import { Stepper } from '../UI/Stepper';
import { MoreOptions, type TaskProps } from './MoreOptions';
import { offers } from './setupSchema';

type Props = TaskProps & { advice: LevelAdvice | null };

function LevelChoice({ control, index, task: { taskType }, advice }: Props): ReactNode {
  const { value: level, onChange } = useController({ control, name: `tasks.${index}.level` }).field;
  return (
    <>
      <ChipGroup
        label={t('options.level')}
        hint={t(`tasks.${taskType}.levels.${level}`)}
        testID={`level-${taskType}`}
        options={LEVELS}
        describe={String}
        value={level}
        onChange={onChange}
      />
      {advice && (
        <Notice
          icon="analytics-outline"
          text={t(`setup.advice.${advice.reason}`, { level: advice.level, last: advice.lastLevel })}
        >
          {advice.level !== level && (
            <Button
              label={t('setup.useLevel', { level: advice.level })}
              onPress={() => onChange(advice.level)}
            />
          )}
        </Notice>
      )}
    </>
  );
}

/** A selected task's level, item count and mode, with the rest folded away. */
export function TaskControls(props: Props): ReactNode {
  const { control, index, task, source } = props;
  const { taskType } = task;
  const { modes, unit, pool } = TASKS[taskType];
  const includeOlder = useWatch({ control, name: 'includeOlder' });
  const available = pool({ ...defaultOptions(taskType), includeOlder }, source).length;
  const cycles = !task.spacedFactId && available < readNumber(task.itemCount);
  return (
    <>
      {offers(task, 'level') && <LevelChoice {...props} />}
      <Row wraps align="flex-start">
        <Stack fillsFrom={200}>
          <Stepper
            control={control}
            name={`tasks.${index}.itemCount`}
            label={t(`options.count.${unit}`)}
            hint={cycles ? t('setup.cycles', { available }) : undefined}
            testID="item-count"
            range={countRange(taskType)}
          />
        </Stack>
        {modes.length > 1 && (
          <Stack fillsFrom={290}>
            <Chips
              control={control}
              name={`tasks.${index}.modality`}
              label={t('options.modality')}
              testID={`mode-${taskType}`}
              options={modes}
              describe={(mode) => t(`modality.${mode}`)}
            />
          </Stack>
        )}
      </Row>
      <MoreOptions {...props} />
    </>
  );
}
