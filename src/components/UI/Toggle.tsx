import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { color, radius, space } from '../../constants/theme';
import type { Bound } from './Field';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  label: string;
  hint?: string;
  testID?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the target, which the platform's small switch is not. */
export function ToggleRow({ label, hint, testID, isOn, onChange }: RowProps): ReactNode {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      label={label}
      accessibilityHint={hint}
      testID={testID}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Stack gap="hair" fillsFrom={0}>
        <Text>{label}</Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

/** A form's on or off. */
export function Toggle<Values extends FieldValues>({ control, name, ...row }: Bound<Values>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <ToggleRow {...row} isOn={value} onChange={onChange} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.medium },
  track: { width: 52, padding: space.hair, borderRadius: radius.pill, backgroundColor: color.fieldBorder },
  on: { alignItems: 'flex-end', backgroundColor: color.text },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: color.page },
});
