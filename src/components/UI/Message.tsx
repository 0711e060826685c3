import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { pageWidth, space } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title?: string;
  text: string;
  children?: ReactNode;
}

/** Fills the place of something that is empty or went wrong, and says what to do next. */
export function Message({ icon, title, text, children }: Props): ReactNode {
  return (
    <Stack style={styles.message}>
      <Icon name={icon} size={56} tone="secondary" />
      {title ? (
        <Text centered variant="section" role="heading">
          {title}
        </Text>
      ) : null}
      <Text centered tone="secondary">
        {text}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    width: '100%',
    maxWidth: pageWidth.dialog,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.large,
  },
});
