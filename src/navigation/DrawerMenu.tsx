import {
  type DrawerContentComponentProps,
  DrawerContentScrollView,
  useDrawerStatus,
} from '@react-navigation/drawer';
import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../components/UI/Button';
import { Icon } from '../components/UI/Icon';
import { Stack } from '../components/UI/Layout';
import { Text } from '../components/UI/Text';
import { Touchable } from '../components/UI/Touchable';
import { color, radius, space } from '../constants/theme';
import { t } from '../locales';

const ITEMS = [
  { route: 'Clients', icon: 'people-outline', label: t('clients.title') },
  { route: 'Settings', icon: 'settings-outline', label: t('settings.title') },
] as const;

export function MenuButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      shape="round"
      icon="menu"
      label={t('menu')}
      onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
    />
  );
}

export function DrawerMenu({ state, navigation }: DrawerContentComponentProps): ReactNode {
  // A closed drawer is only moved off screen, where a keyboard or a screen reader could still reach it.
  const isClosed = useDrawerStatus() === 'closed';
  return (
    <DrawerContentScrollView>
      <Stack gap="small" aria-hidden={isClosed}>
        <Text variant="title" style={styles.name}>
          {t('appName')}
        </Text>
        {ITEMS.map(({ route, icon, label }) => {
          const isCurrent = state.routeNames[state.index] === route;
          return (
            <Touchable
              key={route}
              label={label}
              waiting={isClosed}
              onPress={() => navigation.navigate(route)}
              style={[styles.item, isCurrent && styles.current]}
            >
              <Icon name={icon} />
              <Text variant={isCurrent ? 'strong' : 'body'}>{label}</Text>
            </Touchable>
          );
        })}
      </Stack>
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  name: { padding: space.medium },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    padding: space.medium,
    borderRadius: radius.field,
  },
  current: { backgroundColor: color.tile },
});
