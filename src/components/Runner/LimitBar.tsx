import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { color, radius, space } from '../../constants/theme';
import { useRunner } from '../../contexts/services';
import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';

function TimeLeft({ seconds }: { seconds: number }): ReactNode {
  const left = useRunnerState(
    ({ phase, secondsLeft }) => (phase === 'recall' ? secondsLeft : null) ?? seconds,
  );
  const transitionDuration = useReducedMotion() ? 0 : 1000;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('runner.timeLeft')}
      aria-valuemin={0}
      aria-valuemax={seconds}
      aria-valuenow={left}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${(100 * left) / seconds}%`,
            transitionProperty: 'width',
            transitionTimingFunction: 'linear',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

/** The response limit, if there is one, as a calm bar. */
export function LimitBar(): ReactNode {
  const { responseLimitMs } = useRunner().settings;
  return responseLimitMs === null ? null : <TimeLeft seconds={responseLimitMs / 1000} />;
}

const styles = StyleSheet.create({
  track: { marginHorizontal: space.gutter, borderRadius: radius.pill, backgroundColor: color.tile },
  fill: { height: 6, borderRadius: radius.pill, backgroundColor: color.fieldBorder },
});
