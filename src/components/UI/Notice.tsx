import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { color, radius, space } from '../../constants/theme';
import { t } from '../../locales';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  text: string;
  isError?: boolean;
  icon?: IconName;
  /** What can be done about it. */
  children?: ReactNode;
}

export function Notice({
  text,
  isError,
  icon = isError ? 'alert-circle-outline' : 'information-circle-outline',
  children,
}: Props): ReactNode {
  const tone = isError ? 'danger' : 'text';
  return (
    <Row wraps gap="small" style={styles.notice}>
      <Row gap="small" fillsFrom={240}>
        <Icon name={icon} tone={tone} />
        <Text tone={tone} role={isError ? 'alert' : 'status'}>
          {text}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

/** Give it `onRetry` where the screen has no button of its own that saves. */
export function SaveFailure({ onRetry }: { onRetry?: () => void }): ReactNode {
  return (
    <Notice isError text={t('saveFailed')}>
      {onRetry && <Button label={t('tryAgain')} onPress={onRetry} />}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignSelf: 'stretch',
    padding: space.medium,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: color.border,
    backgroundColor: color.sunken,
  },
});
