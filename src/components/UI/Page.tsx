import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { color, type pageWidth, space, typeScale } from '../../constants/theme';
import { useColumnWidth, useIsPhone } from '../../hooks/useLayout';
import { t } from '../../locales';
import { Button } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** Room kept between a field and the keyboard, enough for the field's error. */
const KEYBOARD_CLEARANCE = 72;
/** A client's name of more characters than this is set smaller, since the title does not scroll away. */
const LONGEST_TITLE = 32;

type Width = keyof typeof pageWidth;

/** The centred column that a page's parts line up in. */
export function useColumnStyle(width: Width = 'column'): StyleProp<ViewStyle> {
  return [
    styles.column,
    { maxWidth: useColumnWidth(width), paddingHorizontal: useIsPhone() ? space.medium : space.gutter },
  ];
}

/** The whole screen, clear of the system's bars. */
export function Sheet({ children }: { children?: ReactNode }): ReactNode {
  return <SafeAreaView style={styles.sheet}>{children}</SafeAreaView>;
}

export function ScrollingColumn({ width, children }: { width?: Width; children: ReactNode }): ReactNode {
  const column = useColumnStyle(width);
  return (
    <KeyboardAwareScrollView
      focusable
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grows}
    >
      <Stack gap="large" style={[column, styles.grows, styles.content]}>
        {children}
      </Stack>
    </KeyboardAwareScrollView>
  );
}

interface Props {
  title: string;
  /** Stands in place of the back button. */
  leading?: ReactNode;
  action?: ReactNode;
  footer?: ReactNode;
  width?: Width;
  /** Off where the content is a list that scrolls by itself. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Page({ title, leading, action, footer, width, scrolls = true, children }: Props): ReactNode {
  const navigation = useNavigation();
  const column = useColumnStyle(width);
  const isPhone = useIsPhone();
  const variant = title.length > LONGEST_TITLE ? 'section' : 'title';
  return (
    <Sheet>
      <Row style={[column, styles.bar]}>
        {leading ?? (
          <Button shape="round" icon="arrow-back" label={t('back')} onPress={() => navigation.goBack()} />
        )}
        <Text
          variant={variant}
          size={isPhone ? typeScale[variant].fontSize - 2 : undefined}
          role="heading"
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </Row>
      {scrolls ? <ScrollingColumn width={width}>{children}</ScrollingColumn> : children}
      {footer ? (
        <View style={styles.footer}>
          <Stack gap="small" style={[column, styles.bar]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, backgroundColor: color.page },
  column: { width: '100%', alignSelf: 'center' },
  grows: { flexGrow: 1 },
  content: { paddingTop: space.small, paddingBottom: space.large },
  bar: { paddingVertical: space.medium },
  title: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: color.border },
});
