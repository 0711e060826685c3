import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRunnerState } from '../../hooks/useRunnerState';
import type { Phase } from '../../runner/phases';
import type { Step } from '../../types/material';
import { BoardView } from './BoardView';
import { DelayView, PresentView, ReadyMark } from './PhaseViews';
import { RecallView } from './RecallView';

/** Subscribes by itself, so that a change of phase redraws two of these and nothing inside them. */
function Layer({ phase, children }: { phase: Phase; children: ReactNode }): ReactNode {
  const isShown = useRunnerState((state) => state.phase === phase && !state.paused);
  return (
    <View
      collapsable={false}
      testID={isShown ? `phase-${phase}` : undefined}
      aria-hidden={!isShown}
      style={[styles.layer, isShown ? styles.shown : styles.hidden]}
    >
      {children}
    </View>
  );
}

/** Takes the stimulus away once it is hidden, but not in the frame that hides it. */
function UntilPresented({ children }: { children: ReactNode }): ReactNode {
  const isDue = useRunnerState(({ phase }) => phase === 'ready' || phase === 'present');
  const wasDue = useDeferredValue(isDue);
  return isDue || wasDue ? children : null;
}

/** Memoized, because the stage is drawn twice for each step. */
const Recall = memo(function Recall({ step }: { step: Step }): ReactNode {
  return step.kind === 'board' ? <BoardView key={step.itemRef} step={step} /> : <RecallView step={step} />;
});

/**
 * An item's phases, all mounted behind the ready mark and then revealed by opacity,
 * because mounting one on its deadline would cost it frames.
 */
export function Stage({ step }: { step: Step }): ReactNode {
  // The ready mark answers the tap at once, and the item is mounted after it.
  const stagedStep = useDeferredValue<Step | null>(step, null);
  const isStaged = useRunnerState(({ phase }) => phase !== 'ready' || stagedStep === step);
  return (
    <View style={styles.stage}>
      <Layer phase="ready">
        <ReadyMark />
      </Layer>
      <Layer phase="present">
        {isStaged && step.kind === 'question' && (
          <UntilPresented>
            <PresentView step={step} />
          </UntilPresented>
        )}
      </Layer>
      <Layer phase="delay">
        <DelayView />
      </Layer>
      <Layer phase="recall">{isStaged && <Recall step={step} />}</Layer>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  layer: { position: 'absolute', inset: 0, justifyContent: 'center' },
  // The layer on top takes every touch, so those under it need no other guard.
  shown: { zIndex: 1 },
  hidden: { opacity: 0 },
});
