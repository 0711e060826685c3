import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { color, CONTROL_SIZE, radius, space, typeScale } from '../../constants/theme';
import { useTextScale } from '../../contexts/textScale';
import { Stack } from './Layout';
import { Text } from './Text';

export interface InputProps extends TextInputProps {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, isInvalid, style, ...props }: InputProps): ReactNode {
  const scale = useTextScale();
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      autoComplete="off"
      placeholderTextColor={color.secondary}
      style={[
        styles.input,
        { fontSize: typeScale.body.fontSize * scale },
        props.multiline && [styles.multiline, { minHeight: 120 * scale }],
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A control with its label above it, and its error or hint below. */
export function Labelled({ label, hint, error, children }: LabelledProps): ReactNode {
  return (
    <Stack gap="small">
      <Text>{label}</Text>
      {children}
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: CONTROL_SIZE,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: color.fieldBorder,
    backgroundColor: color.page,
    color: color.text,
    fontFamily: typeScale.body.fontFamily,
  },
  multiline: { textAlignVertical: 'top' },
  invalid: { borderColor: color.danger },
});
