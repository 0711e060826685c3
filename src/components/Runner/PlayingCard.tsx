import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type CSSStyle, useReducedMotion } from 'react-native-reanimated';

import { color, radius, space, stroke } from '../../constants/theme';
import { useRunner } from '../../contexts/services';
import { useRunnerState } from '../../hooks/useRunnerState';
import { t } from '../../locales';
import { Picture } from '../Stimulus/Picture';
import { Icon } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';

const FLIP_MS = 240;

interface Props {
  index: number;
  name: string;
  side: number;
  isOpen: boolean;
  isMatched: boolean;
}

export const PlayingCard = memo(function PlayingCard({
  index,
  name,
  side,
  isOpen,
  isMatched,
}: Props): ReactNode {
  const runner = useRunner();
  const armed = useRunnerState((state) => state.armed);
  const isUp = useRunnerState(({ showing }) => isOpen || isMatched || showing.includes(index));
  const transitionDuration = useReducedMotion() ? 0 : FLIP_MS;
  const turned = (degrees: number): CSSStyle<ViewStyle> => ({
    transform: [{ perspective: 4 * side }, { rotateY: `${degrees}deg` }],
    transitionProperty: 'transform',
    transitionTimingFunction: 'ease-out',
    transitionDuration,
  });
  const label = isMatched
    ? t('runner.cardMatched', { name })
    : isUp
      ? name
      : t('runner.cardDown', { number: index + 1 });

  return (
    <Touchable
      label={label}
      testID={`card-${index}`}
      waiting={!armed}
      onPress={() => runner.flip(index)}
      style={{ width: side, height: side }}
    >
      <Animated.View aria-hidden style={[styles.side, turned(isUp ? 0 : -180)]}>
        <Picture name={name} side={side} />
        {isMatched && (
          <View style={styles.matched}>
            <Icon name="checkmark-circle" tone="secondary" />
          </View>
        )}
      </Animated.View>
      <Animated.View style={[styles.side, styles.back, turned(isUp ? 180 : 0)]}>
        <View style={styles.pattern} />
      </Animated.View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  side: { position: 'absolute', inset: 0, backfaceVisibility: 'hidden' },
  back: { padding: space.small, borderRadius: radius.card, backgroundColor: color.secondary },
  pattern: {
    flex: 1,
    borderRadius: radius.card / 2,
    borderWidth: stroke.card,
    borderColor: color.fieldBorder,
  },
  matched: { position: 'absolute', top: space.hair, right: space.hair },
});
