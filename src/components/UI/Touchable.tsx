import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { CONTROL_SIZE, opacity } from '../../constants/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessible name. */
  label: string;
  /** Takes no taps for a moment, without looking disabled. */
  waiting?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped: named, large enough, and visibly pressed. */
export function Touchable({ label, disabled, waiting, style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || waiting}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: CONTROL_SIZE, minHeight: CONTROL_SIZE, maxWidth: '100%' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
