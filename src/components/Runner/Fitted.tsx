import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../constants/theme';
import { useClientSizes, useMeasuredSize } from '../../hooks/useLayout';
import type { Size } from '../../utils/fit';

/** Takes the room that is left, and tells its content how much that is. */
export function Fitted({ children }: { children: (box: Size) => ReactNode }): ReactNode {
  const [box, onLayout] = useMeasuredSize();
  const { gap } = useClientSizes();
  return (
    <View
      onLayout={onLayout}
      style={[styles.room, { marginHorizontal: gap + space.small, marginBottom: gap }]}
    >
      <View testID="stage-box" style={styles.content}>
        {box && children(box)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  content: { position: 'absolute', inset: 0, justifyContent: 'center' },
});
