import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { color, LINE_HEIGHT, typeScale } from '../../constants/theme';
import { useTextScale } from '../../contexts/textScale';

export type Tone = 'text' | 'secondary' | 'onPrimary' | 'link' | 'danger';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  /** An exact size, for text that has been fitted to a box. */
  size?: number;
  centered?: boolean;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'text',
  size,
  centered,
  style,
  ...props
}: Props): ReactNode {
  const scale = useTextScale();
  const base = typeScale[variant];
  // Headings gain as many points as body text does, not as many percent, so a word still fits a phone.
  const fontSize = size ?? base.fontSize + Math.min(base.fontSize, typeScale.body.fontSize) * (scale - 1);
  return (
    <NativeText
      // The system's text size is already part of the scale.
      allowFontScaling={false}
      style={[
        styles.text,
        base,
        { fontSize, lineHeight: fontSize * LINE_HEIGHT, color: color[tone] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
