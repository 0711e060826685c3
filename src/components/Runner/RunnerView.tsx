import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRunner } from '../../contexts/services';
import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import { Dialog } from '../UI/Dialog';
import { Instructions } from './Instructions';
import { Interlude } from './Interlude';
import { Notices } from './Notices';
import { PauseView } from './PauseView';
import { PhaseAnnouncer } from './PhaseAnnouncer';
import { SessionBar } from './SessionBar';
import { Stage } from './Stage';

export type Exit = 'report' | 'clients';

function CurrentStep({ onLeave }: { onLeave: () => void }): ReactNode {
  const position = useRunnerState((state) => state.position);
  const isUnderWay = useRunnerState(({ stage }) => stage === 'item');
  const paused = useRunnerState((state) => state.paused);
  if (!position) return null;
  return (
    <View style={styles.step}>
      {isUnderWay && <Stage step={position.step} />}
      {!isUnderWay && !paused && <Instructions position={position} />}
      {paused && (
        <View style={StyleSheet.absoluteFill}>
          <PauseView options={position.run.options} onLeave={onLeave} />
        </View>
      )}
    </View>
  );
}

export function RunnerView({ onExit }: { onExit: (exit: Exit) => void }): ReactNode {
  const runner = useRunner();
  const stage = useRunnerState((state) => state.stage);
  const [ending, setEnding] = useState<{ wasPaused: boolean } | null>(null);
  const navigation = useNavigation();

  function askToEnd(): void {
    setEnding({ wasPaused: runner.getState().paused });
    void runner.pause();
  }

  function carryOn(): void {
    setEnding(null);
    if (!ending?.wasPaused) void runner.resume();
  }

  async function end(): Promise<void> {
    setEnding(null);
    await runner.end();
    if (runner.getState().stage === 'ended') onExit('report');
  }

  // Android's back button asks first. The runner's own exits go through.
  usePreventRemove(stage !== 'finished', ({ data: { action } }) =>
    action.type === 'GO_BACK' || action.type === 'POP' ? askToEnd() : navigation.dispatch(action),
  );

  return (
    <>
      {stage !== 'finished' && <SessionBar onEnd={askToEnd} />}
      <Notices />
      <CurrentStep onLeave={() => onExit('clients')} />
      {stage === 'finished' && (
        <Interlude
          title={t('runner.thanks')}
          text={t('runner.thanksText')}
          buttons={[
            { icon: 'arrow-undo-outline', label: t('runner.undo'), onPress: () => runner.undo() },
            { kind: 'primary', label: t('runner.viewReport'), onPress: () => onExit('report') },
          ]}
        />
      )}
      <PhaseAnnouncer />
      {ending && (
        <Dialog
          title={t('runner.endTitle')}
          text={t('runner.endText')}
          onClose={carryOn}
          buttons={[{ kind: 'primary', label: t('runner.endSession'), onPress: end }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
});
