import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClientSizes } from '../../hooks/useLayout';
import { fitFont, type Size } from '../../utils/fit';
import { Text } from '../UI/Text';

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
  const size = fitFont(
    lines.map(({ text }) => text),
    box,
    sizes.text * emphasis,
  );
  return (
    <View style={[styles.lines, box]}>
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
