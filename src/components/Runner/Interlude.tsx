import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { space } from '../../constants/theme';
import { useClientSizes, useColumnWidth } from '../../hooks/useLayout';
import { fitFont } from '../../utils/fit';
import { Button, type ButtonProps } from '../UI/Button';
import { Row, Stack } from '../UI/Layout';
import { ScrollingColumn } from '../UI/Page';
import { Text } from '../UI/Text';
import { BarScale } from './Bar';

/** A line that the client reads outside an item, where the screen may scroll. */
export function ClientLine({ children, isHeading }: { children: string; isHeading?: boolean }): ReactNode {
  const { height } = useWindowDimensions();
  // Its share of the height keeps the buttons in view at the largest text size.
  const box = { width: useColumnWidth('column') - 2 * space.large, height: Math.max(height / 6, 168) };
  const size = fitFont([children], box, useClientSizes().text * (isHeading ? 1.25 : 0.85));
  return (
    <Text
      centered
      size={size}
      variant={isHeading ? 'figure' : 'body'}
      tone={isHeading ? 'text' : 'secondary'}
      role={isHeading ? 'heading' : undefined}
    >
      {children}
    </Text>
  );
}

interface Props {
  title: string;
  text: string;
  buttons: (ButtonProps | false)[];
  children?: ReactNode;
}

/** A calm screen between items. Its buttons stand mid-screen, out of reach of a double tap on a bar. */
export function Interlude({ title, text, buttons, children }: Props): ReactNode {
  return (
    <ScrollingColumn>
      <Stack gap="gutter" style={styles.content}>
        <Stack gap="small">
          <ClientLine isHeading>{title}</ClientLine>
          <ClientLine>{text}</ClientLine>
        </Stack>
        {children}
        <BarScale>
          <Row wraps style={styles.buttons}>
            {buttons.map(
              (button) => button && <Button key={button.label} style={styles.button} {...button} />,
            )}
          </Row>
        </BarScale>
      </Stack>
    </ScrollingColumn>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: space.large },
  buttons: { justifyContent: 'center' },
  button: { minWidth: 208, minHeight: 56 },
});
