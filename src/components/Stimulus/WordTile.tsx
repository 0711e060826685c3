import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '../../constants/theme';
import { bestGrid, fitFont, type Grid, type Size } from '../../utils/fit';
import { Text } from '../UI/Text';

const WIDEST_TILE = 640;
const TALLEST_TILE = 176;

export interface WordGrid extends Grid {
  fontSize: number;
}

/** The grid in which the texts are largest, among those whose tiles are tall enough to tap. */
export function wordGrid(
  texts: string[],
  box: Size,
  { gap, target, text }: Record<'gap' | 'target' | 'text', number>,
): WordGrid {
  const fitted = ({ columns, ...cell }: Grid): WordGrid => {
    const [width, height] = [Math.min(cell.width, WIDEST_TILE), Math.min(cell.height, TALLEST_TILE)];
    const inner = { width: width - 2 * space.small, height: height - space.small };
    return {
      columns,
      width,
      height,
      fontSize: Math.min(...texts.map((word) => fitFont([word], inner, text))),
    };
  };
  const score = (grid: Grid): number =>
    fitted(grid).fontSize * (grid.height < target ? 0.1 : texts.length % grid.columns === 0 ? 1.1 : 1);
  return fitted(bestGrid(texts.length, box, gap, score));
}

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
