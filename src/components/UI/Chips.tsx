import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { color, radius, space, stroke } from '../../constants/theme';
import type { Bound } from './Field';
import { Labelled } from './Input';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Options<Option> {
  options: readonly Option[];
  describe: (option: Option) => string;
}

interface GroupProps<Option> extends Options<Option> {
  label: string;
  hint?: string;
  /** Each chip's is this, a hyphen and its option. */
  testID?: string;
  value: Option;
  onChange: (option: Option) => void;
}

export function ChipGroup<Option extends string | number>({
  label,
  hint,
  testID,
  options,
  describe,
  value,
  onChange,
}: GroupProps<Option>): ReactNode {
  return (
    <Labelled label={label} hint={hint}>
      <Row wraps gap="small" role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === value}
            label={describe(option)}
            testID={testID && `${testID}-${option}`}
            onPress={() => onChange(option)}
            style={[styles.chip, option === value && styles.selected]}
          >
            <Text tone={option === value ? 'text' : 'secondary'}>{describe(option)}</Text>
          </Touchable>
        ))}
      </Row>
    </Labelled>
  );
}

/** A form's choice of one among a few. */
export function Chips<Values extends FieldValues, Option extends string | number>({
  control,
  name,
  ...group
}: Bound<Values> & Options<Option>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <ChipGroup {...group} value={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    paddingVertical: space.hair,
    borderRadius: radius.field,
    borderWidth: stroke.selected,
    borderColor: color.border,
  },
  selected: { borderColor: color.text, backgroundColor: color.sunken },
});
