import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Input, type InputProps, Labelled } from './Input';
import { Row } from './Layout';

/** What ties a control to one value of a form. */
export interface Bound<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  testID?: string;
}

/** A form's text field. `children` stand beside it. */
export function Field<Values extends FieldValues>({
  control,
  name,
  hint,
  children,
  ...input
}: Bound<Values> & InputProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Labelled label={input.label} hint={hint} error={fieldState.error?.message}>
      <Row gap="small">
        <Input
          ref={ref}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={fieldState.invalid}
          style={styles.input}
          {...input}
        />
        {children}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
});
