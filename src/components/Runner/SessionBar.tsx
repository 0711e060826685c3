import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { useRunner } from '../../contexts/services';
import { useIsPhone } from '../../hooks/useLayout';
import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import type { Position } from '../../runner/history';
import { Button } from '../UI/Button';
import { Stack } from '../UI/Layout';
import { Text } from '../UI/Text';
import { Bar } from './Bar';

function describePlace({ run, step }: Position, practicing: boolean): string {
  return practicing
    ? t('runner.practice')
    : t(step.kind === 'board' ? 'runner.board' : 'runner.item', {
        number: step.item + 1,
        total: run.items.length,
      });
}

function describeTask({ run, step }: Position): string {
  const question =
    step.kind === 'question' &&
    step.questionCount > 1 &&
    t('runner.question', { number: step.questionIndex + 1, total: step.questionCount });
  return compact([t(`tasks.${run.options.taskType}.name`), question]).join(' · ');
}

function Place(): ReactNode {
  const position = useRunnerState((state) => (state.stage === 'item' ? state.position : null));
  const practicing = useRunnerState((state) => state.practicing);
  return (
    <Stack gap="hair" fillsFrom={0}>
      <Text variant="strong">{position && describePlace(position, practicing)}</Text>
      <Text variant="caption" tone="secondary">
        {position && describeTask(position)}
      </Text>
    </Stack>
  );
}

export function SessionBar({ onEnd }: { onEnd: () => void }): ReactNode {
  const runner = useRunner();
  const paused = useRunnerState((state) => state.paused);
  const canUndo = useRunnerState((state) => state.canUndo);
  const shape = useIsPhone() ? 'round' : 'pill';
  return (
    <Bar edge="top">
      <Place />
      <Button
        shape={shape}
        icon="arrow-undo-outline"
        label={t('runner.undo')}
        disabled={paused || !canUndo}
        onPress={() => runner.undo()}
      />
      <Button
        shape={shape}
        icon="pause"
        label={t('runner.pause')}
        disabled={paused}
        onPress={() => runner.pause()}
      />
      <Button shape={shape} icon="stop" label={t('runner.end')} onPress={onEnd} />
    </Bar>
  );
}
