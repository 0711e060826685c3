import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRoom } from '../../hooks/useLayout';
import { Button, type ButtonProps } from './Button';
import { Row } from './Layout';

/** A screen's or a dialog's buttons: at the right edge, or filling a narrow screen. `children` stand before them. */
export function Actions({
  buttons,
  children,
}: {
  buttons: (ButtonProps | false)[];
  children?: ReactNode;
}): ReactNode {
  const isNarrow = useRoom() === 'narrow';
  return (
    <Row wraps gap="small" style={styles.actions}>
      {children}
      {buttons.map(
        (button) =>
          button && (
            <Button
              key={button.label}
              style={[isNarrow && styles.filling, button.kind === 'primary' && styles.primary]}
              {...button}
            />
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'flex-end' },
  filling: { flexGrow: 1 },
  primary: { minWidth: 144 },
});
