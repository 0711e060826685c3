import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { color, radius } from '../../constants/theme';
import { useRunner } from '../../contexts/services';
import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import type { QuestionStep } from '../../types/material';
import { FittedLines } from '../Stimulus/FittedLines';
import { StimulusView } from '../Stimulus/StimulusView';
import { Icon } from '../UI/Icon';
import { Fitted } from './Fitted';

const Dot = memo(function Dot({ isGrown }: { isGrown: boolean }): ReactNode {
  const transitionDuration = useReducedMotion() || !isGrown ? 0 : 200;
  return (
    <Animated.View
      style={[
        styles.ready,
        { transform: [{ scale: isGrown ? 1 : 0.5 }], transitionProperty: 'transform', transitionDuration },
      ]}
    />
  );
});

/** The one transition between items. It is over before Present, and the same after right and wrong. */
export function ReadyMark(): ReactNode {
  // Deferred, to keep it out of the frames that answer the tap and reveal the stimulus.
  return <Dot isGrown={useDeferredValue(useRunnerState(({ phase }) => phase === 'ready'))} />;
}

export function PresentView({ step: { study, modality } }: { step: QuestionStep }): ReactNode {
  const isHeardOnly = useRunnerState(({ unspoken }) => modality === 'auditory' && !unspoken);
  if (!study) return null;
  return (
    <Fitted>
      {(box) =>
        isHeardOnly ? (
          <View accessible role="img" aria-label={t('runner.listen')} style={styles.listening}>
            <Icon name="ear-outline" size={88} tone="secondary" />
          </View>
        ) : (
          <StimulusView display={study.display} box={box} />
        )
      }
    </Fitted>
  );
}

export function DelayView(): ReactNode {
  const { delayStyle } = useRunner().settings;
  const secondsLeft = useRunnerState((state) => (state.phase === 'delay' ? state.secondsLeft : null));
  if (delayStyle === 'blank') return null;
  return (
    <Fitted>
      {({ width, height }) => (
        <>
          <FittedLines
            box={{ width, height: height / 4 }}
            lines={[{ text: t('runner.countBackwards'), isQuiet: true }]}
          />
          <FittedLines
            box={{ width, height: height / 3 }}
            lines={[{ text: String(secondsLeft ?? '') }]}
            emphasis={4}
          />
        </>
      )}
    </Fitted>
  );
}

const styles = StyleSheet.create({
  ready: {
    alignSelf: 'center',
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    backgroundColor: color.text,
  },
  listening: {
    alignSelf: 'center',
    width: 176,
    height: 176,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: color.tile,
  },
});
