import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color, radius, space } from '../../constants/theme';
import type { Entry } from '../../reports/report';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A grid of figure tiles. */
export function Figures({ entries, tileWidth = 96 }: { entries: Entry[]; tileWidth?: number }): ReactNode {
  return (
    <Row wraps gap="small">
      {entries.map(({ label, value }) => (
        <Stack key={label} accessible gap="hair" fillsFrom={tileWidth} style={styles.tile}>
          <Text centered variant="figure">
            {value}
          </Text>
          <Text centered variant="caption" tone="secondary">
            {label}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

/** Labelled values that run on like text. */
export function Particulars({ entries }: { entries: Entry[] }): ReactNode {
  return (
    <Row wraps gap="hair" style={styles.particulars}>
      {entries.map(({ label, value }) => (
        <Text key={label}>
          <Text tone="secondary">{label}:</Text> {value}
        </Text>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    paddingVertical: space.medium,
    paddingHorizontal: space.hair,
    borderRadius: radius.field,
    backgroundColor: color.sunken,
  },
  particulars: { columnGap: space.gutter },
});
