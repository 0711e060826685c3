import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClientSizes } from '../../hooks/useLayout';
import { fitFont, type Size } from '../../utils/fit';
import { Text } from '../UI/Text';

/** Longer lines are hard to follow back to their start. */
const LONGEST_LINE = 1040;

export interface Line {
  text: string;
  isQuiet?: boolean;
}

/** What the client reads, centred in its box and as large as the text size asks and the box allows. */
export function FittedLines({
  lines,
  box,
  emphasis = 1,
}: {
  lines: Line[];
  box: Size;
  emphasis?: number;
}): ReactNode {
  const sizes = useClientSizes();
  const gap = sizes.gap / 2;
  const width = Math.min(box.width, LONGEST_LINE);
  const size = fitFont(
    lines.map(({ text }) => text),
    { width, height: box.height - gap * (lines.length - 1) },
    sizes.text * emphasis,
  );
  return (
    <View style={[styles.lines, { width, height: box.height, gap }]}>
      {lines.map(({ text, isQuiet }, index) => (
        <Text key={index} centered size={size} tone={isQuiet ? 'secondary' : 'text'}>
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { alignSelf: 'center', justifyContent: 'center' },
});
