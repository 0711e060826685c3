import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '../../constants/theme';
import type { WordGrid } from '../../utils/grids';
import { Text } from '../UI/Text';

export function WordTile({
  text,
  grid: { width, height, fontSize },
}: {
  text: string;
  grid: WordGrid;
}): ReactNode {
  return (
    <View style={[styles.tile, { width, height }]}>
      <Text centered size={fontSize}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    paddingHorizontal: space.small,
    borderRadius: radius.card,
    backgroundColor: color.tile,
  },
});
