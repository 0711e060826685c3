import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color, space } from '../../constants/theme';
import { TextScaleContext, useTextScale } from '../../contexts/textScale';
import { useIsPhone } from '../../hooks/useLayout';
import { Row } from '../UI/Layout';

const LARGEST_BAR_SCALE = 1.3;

/** The clinician's text in the runner grows only a little, to leave the screen to the client. */
export function BarScale({ children }: { children: ReactNode }): ReactNode {
  const scale = Math.min(useTextScale(), useIsPhone() ? 1 : LARGEST_BAR_SCALE);
  return <TextScaleContext value={scale}>{children}</TextScaleContext>;
}

export function Bar({ edge, children }: { edge: 'top' | 'bottom'; children: ReactNode }): ReactNode {
  const padding = useIsPhone() ? styles.phone : styles.tablet;
  return (
    <BarScale>
      <Row wraps={edge === 'bottom'} gap="small" style={[padding, edge === 'bottom' && styles.bottom]}>
        {children}
      </Row>
    </BarScale>
  );
}

const styles = StyleSheet.create({
  phone: { paddingHorizontal: space.medium, paddingVertical: space.small },
  tablet: { paddingHorizontal: space.gutter, paddingVertical: 12 },
  bottom: {
    justifyContent: 'flex-end',
    columnGap: space.gutter,
    borderTopWidth: 1,
    borderColor: color.border,
    backgroundColor: color.sunken,
  },
});
