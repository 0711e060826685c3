import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import { MIN_RECORDS, RECENT_DAYS } from '../../constants/limits';
import { TASK_LOOKS } from '../../constants/taskLooks';
import type { SetupData } from '../../hooks/queries';
import { t } from '../../locales';
import { TASKS } from '../../tasks';
import { hasEnoughMaterial } from '../../tasks/options';
import { TASK_TYPES } from '../../types/session';
import { Card } from '../UI/Card';
import { Icon, Tile } from '../UI/Icon';
import { Row, Section, Stack } from '../UI/Layout';
import { Text } from '../UI/Text';
import { Toggle } from '../UI/Toggle';
import { Touchable } from '../UI/Touchable';
import { newTaskValues, offers, type SetupControl } from './setupSchema';
import { TaskControls } from './TaskControls';

export function TaskPicker({
  control,
  data: { source, advice },
}: {
  control: SetupControl;
  data: SetupData;
}): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'tasks' });
  const [tasks, includeOlder] = useWatch({ control, name: ['tasks', 'includeOlder'] });

  return (
    <Section title={t('setup.tasks')} hint={t('setup.tasksHint')}>
      {TASK_TYPES.map((taskType) => {
        const index = fields.findIndex((field) => field.taskType === taskType);
        const task = tasks.find((values) => values.taskType === taskType);
        const isAvailable = hasEnoughMaterial({ taskType, includeOlder }, source);
        const isSelected = isAvailable && index >= 0;
        const records = TASKS[taskType].source;
        return (
          <Card key={taskType} selected={isSelected} testID={`setup-${taskType}`}>
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              label={t(`tasks.${taskType}.name`)}
              testID={`task-${taskType}`}
              disabled={!isAvailable}
              onPress={() =>
                isSelected ? remove(index) : append(newTaskValues(taskType), { shouldFocus: false })
              }
            >
              <Row>
                <Tile>
                  <Icon name={TASK_LOOKS[taskType].icon} />
                </Tile>
                <Stack gap="hair" fillsFrom={0}>
                  <Text variant="strong">
                    {isSelected && fields.length > 1 ? `${index + 1}. ` : ''}
                    {t(`tasks.${taskType}.name`)}
                  </Text>
                  <Text variant="caption" tone="secondary">
                    {t(`tasks.${taskType}.summary`)}
                  </Text>
                </Stack>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={28}
                  tone={isSelected ? 'text' : 'secondary'}
                />
              </Row>
            </Touchable>
            {!isAvailable && records !== 'bundled' && (
              <Text variant="caption" tone="secondary">
                {t(`setup.needs.${records}`, { min: MIN_RECORDS, days: RECENT_DAYS })}
              </Text>
            )}
            {offers(newTaskValues(taskType), 'includeOlder') &&
              (isSelected || !isAvailable || includeOlder) &&
              source.records.events.length > 0 && (
                <Toggle control={control} name="includeOlder" label={t('options.includeOlder')} />
              )}
            {isSelected && task && (
              <TaskControls
                key={fields[index]?.id}
                control={control}
                index={index}
                task={task}
                source={source}
                advice={advice[taskType]}
              />
            )}
          </Card>
        );
      })}
    </Section>
  );
}
