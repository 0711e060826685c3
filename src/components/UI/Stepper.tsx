import { clamp, round } from 'es-toolkit';
import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Range } from '../../constants/limits';
import { useTextScale } from '../../contexts/textScale';
import { t } from '../../locales';
import { readNumber } from '../../utils/inputs';
import { Button } from './Button';
import type { Bound } from './Field';
import { Input, Labelled } from './Input';
import { Row } from './Layout';
import { Text } from './Text';

interface Props<Values extends FieldValues> extends Bound<Values> {
  range: Range;
  unit?: string;
}

/** A number that can be stepped or typed. The form holds it as text. */
export function Stepper<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  testID,
  range,
  unit,
}: Props<Values>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const width = 72 * useTextScale();
  const { min, max, step, grain = step } = range;
  const number = readNumber(value);

  function stepBy(direction: 1 | -1): void {
    const next = Number.isNaN(number) ? min : Math.round(number / grain) * grain + direction * step;
    onChange(String(round(clamp(next, min, max), 2)));
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Row wraps gap="small">
        <Button
          shape="round"
          icon="remove"
          label={t('decrease', { label })}
          disabled={number <= min}
          onPress={() => stepBy(-1)}
        />
        <Input
          ref={ref}
          label={label}
          testID={testID}
          value={value}
          onChangeText={onChange}
          isInvalid={fieldState.invalid}
          inputMode="decimal"
          selectTextOnFocus
          style={[styles.input, { width }]}
        />
        <Button
          shape="round"
          icon="add"
          label={t('increase', { label })}
          disabled={number >= max}
          onPress={() => stepBy(1)}
        />
        {unit ? <Text tone="secondary">{unit}</Text> : null}
      </Row>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
