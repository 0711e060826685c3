import { mapValues } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '../../constants/theme';
import { useTextScale } from '../../contexts/textScale';
import { useRoom } from '../../hooks/useLayout';
import { Text } from './Text';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room left in a Row, and in one that wraps, a line of its own where that is under this width. */
  fillsFrom?: number;
}

export function Stack({ gap = 'medium', fillsFrom, style, ...props }: StackProps): ReactNode {
  const scale = useTextScale();
  return (
    <View
      style={[gaps[gap], fillsFrom !== undefined && [styles.fills, { flexBasis: fillsFrom * scale }], style]}
      {...props}
    />
  );
}

interface RowProps extends StackProps {
  wraps?: boolean;
  align?: 'center' | 'flex-start';
}

export function Row({ wraps, align = 'center', style, ...props }: RowProps): ReactNode {
  return <Stack style={[styles.row, { alignItems: align }, wraps && styles.wraps, style]} {...props} />;
}

/** Side by side where there is room, else one under the other. */
export function Panes({ main, side }: { main: ReactNode; side: ReactNode }): ReactNode {
  const isSplit = useRoom() === 'panes';
  return (
    <Stack gap="large" style={isSplit && styles.row}>
      <Stack gap="large" style={isSplit && styles.main}>
        {main}
      </Stack>
      <Stack gap="large" style={isSplit && styles.side}>
        {side}
      </Stack>
    </Stack>
  );
}

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Stack>
      <Stack gap="hair">
        <Text variant="section" role="heading">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}

const gaps = StyleSheet.create(mapValues(space, (gap) => ({ gap })));

const styles = StyleSheet.create({
  fills: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row' },
  wraps: { flexWrap: 'wrap' },
  main: { flex: 3 },
  side: { flex: 2 },
});
