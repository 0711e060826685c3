import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, CONTROL_SIZE, radius } from '../../constants/theme';
import type { Tone } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={color[tone]} />;
});

/** The rounded tile at the left of a list card. */
export function Tile({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden style={styles.tile}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: CONTROL_SIZE,
    height: CONTROL_SIZE,
    borderRadius: radius.field,
    backgroundColor: color.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
