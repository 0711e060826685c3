import type { ReactNode } from 'react';

import { useRunner } from '../../contexts/services';
import { t } from '../../locales';
import type { Position } from '../../runner/history';
import { Card } from '../UI/Card';
import { Notice } from '../UI/Notice';
import { SoundButton } from '../UI/SoundButton';
import { Text } from '../UI/Text';
import { BarScale } from './Bar';
import { ClientLine, Interlude } from './Interlude';

function instruction({ run: { options }, step }: Position): string {
  if (options.spacedFactId) return t('runner.spacedInstruction');
  if (step.kind === 'question' && !step.study) return t('runner.unstudiedInstruction');
  const main = t(`tasks.${options.taskType}.instruction`, { attend: t(`runner.attend.${options.modality}`) });
  return options.order === 'any' ? main : `${main} ${t(`runner.orderInstruction.${options.order}`)}`;
}

export function Instructions({ position }: { position: Position }): ReactNode {
  const runner = useRunner();
  const { tasks, speechRate, noiseType, noiseVolume } = runner.settings;
  const {
    options: { taskType, strategy },
    practice,
  } = position.run;
  const firstSpoken = tasks.find(({ modality }) => modality !== 'visual');
  const firstWithSound = noiseType === 'none' ? firstSpoken : tasks[0];
  return (
    <Interlude
      title={t(`tasks.${taskType}.name`)}
      text={instruction(position)}
      buttons={[
        practice !== null && { label: t('runner.tryPractice'), onPress: () => runner.beginPractice() },
        { kind: 'primary', label: t('runner.begin'), onPress: () => runner.begin() },
      ]}
    >
      {strategy !== 'none' && (
        <Card>
          <Text centered variant="section">
            {t(`strategy.${strategy}.name`)}
          </Text>
          <ClientLine>{t(`strategy.${strategy}.card`)}</ClientLine>
        </Card>
      )}
      {firstWithSound?.taskType === taskType && (
        <BarScale>
          <Notice icon="notifications-outline" text={t('sound.warning')}>
            <SoundButton
              label={t('sound.test')}
              speechRate={firstSpoken && speechRate}
              noiseType={noiseType}
              noiseVolume={noiseVolume}
            />
          </Notice>
        </BarScale>
      )}
    </Interlude>
  );
}
