import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRunner } from '../../contexts/services';
import { t } from '../../locales';
import { hasLevels } from '../../tasks/options';
import type { TaskOptions } from '../../types/session';
import { LEVELS } from '../../types/stimulus';
import { Card } from '../UI/Card';
import { ChipGroup } from '../UI/Chips';
import { BarScale } from './Bar';
import { Interlude } from './Interlude';

export function PauseView({ options, onLeave }: { options: TaskOptions; onLeave: () => void }): ReactNode {
  const runner = useRunner();
  return (
    <Interlude
      title={t('runner.paused')}
      text={t('runner.pausedText')}
      buttons={[
        { label: t('runner.leave'), onPress: onLeave },
        { kind: 'primary', icon: 'play', label: t('runner.resume'), onPress: () => runner.resume() },
      ]}
    >
      {hasLevels(options) && (
        <Card style={styles.level}>
          <BarScale>
            <ChipGroup
              label={t('runner.levelLeft')}
              hint={t(`tasks.${options.taskType}.levels.${options.level}`)}
              testID={`level-${options.taskType}`}
              options={LEVELS}
              describe={String}
              value={options.level}
              onChange={(level) => runner.changeLevel(level)}
            />
          </BarScale>
        </Card>
      )}
    </Interlude>
  );
}

const styles = StyleSheet.create({
  level: { alignSelf: 'center', width: '100%', maxWidth: 432 },
});
