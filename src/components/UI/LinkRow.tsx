import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color, space } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  testID?: string;
  onPress: () => void;
}

/** A row of a list that leads to another screen. */
export function LinkRow({ title, detail, value, icon, ...props }: Props): ReactNode {
  return (
    <Touchable label={[title, detail, value].filter(Boolean).join(', ')} style={styles.row} {...props}>
      {icon && <Icon name={icon} />}
      <Row wraps gap="small" fillsFrom={0}>
        <Stack gap="hair" fillsFrom={160}>
          <Text>{title}</Text>
          {detail ? (
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          ) : null}
        </Stack>
        {value ? <Text variant="strong">{value}</Text> : null}
      </Row>
      <Icon name="chevron-forward" tone="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    paddingVertical: space.medium,
    borderBottomWidth: 1,
    borderColor: color.divider,
  },
});
