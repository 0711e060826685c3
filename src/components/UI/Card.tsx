import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_SHADOW, color, radius, space, stroke } from '../../constants/theme';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ selected, style, ...props }: ViewProps & { selected?: boolean }): ReactNode {
  return <View style={[styles.card, selected && styles.selected, style]} {...props} />;
}

export function TouchableCard(props: Omit<TouchableProps, 'style'>): ReactNode {
  return <Touchable style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: space.medium,
    padding: space.medium,
    borderRadius: radius.card,
    borderWidth: stroke.card,
    borderColor: color.border,
    backgroundColor: color.page,
    boxShadow: CARD_SHADOW,
  },
  selected: { borderColor: color.text },
});
