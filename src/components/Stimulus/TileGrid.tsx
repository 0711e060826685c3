import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClientSizes } from '../../hooks/useLayout';
import type { Grid } from '../../utils/grids';

/** Lays out children that have the grid's cell size, centring a short last row. */
export function TileGrid({ grid, children }: { grid: Grid; children: ReactNode }): ReactNode {
  const { gap } = useClientSizes();
  // One point to spare, so that rounding to the device's pixels never wraps a row early.
  return (
    <View style={[styles.grid, { gap, width: grid.columns * (grid.width + gap) - gap + 1 }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
