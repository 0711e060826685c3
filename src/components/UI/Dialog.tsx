import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { color, pageWidth, radius, space } from '../../constants/theme';
import { t } from '../../locales';
import { Actions } from './Actions';
import type { ButtonProps } from './Button';
import { Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  text?: string;
  closeLabel?: string;
  onClose: () => void;
  buttons?: (ButtonProps | false)[];
  children?: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({
  title,
  text,
  closeLabel = t('cancel'),
  onClose,
  buttons = [],
  children,
}: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Stack style={styles.dialog}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {text ? <Text tone="secondary">{text}</Text> : null}
            {children}
            <Actions buttons={[{ label: closeLabel, onPress: onClose }, ...buttons]} />
          </Stack>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.medium,
    paddingVertical: 2 * space.large,
  },
  dialog: {
    width: '100%',
    maxWidth: pageWidth.dialog,
    padding: space.gutter,
    borderRadius: radius.dialog,
    backgroundColor: color.page,
  },
});
