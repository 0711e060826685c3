import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SettingsForm } from '../../components/Settings/SettingsForm';
import { LinkRow } from '../../components/UI/LinkRow';
import { useSettings } from '../../hooks/queries';
import { t } from '../../locales';
import { MenuButton } from '../DrawerMenu';
import type { DrawerProps } from '../routes';

export function SettingsScreen({ navigation, route }: DrawerProps<'Settings'>): ReactNode {
  const settings = useSettings();
  // The drawer keeps its screens mounted, but each visit should open on what is stored.
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  if (!settings || !isChosen) return null;
  return (
    <SettingsForm settings={settings} leading={<MenuButton />}>
      <View>
        <LinkRow
          icon="mail-outline"
          title={t('mail.title')}
          detail={settings.mail?.from ?? t('mail.notSetUp')}
          onPress={() => navigation.navigate('Mail')}
        />
        <LinkRow
          icon="information-circle-outline"
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </View>
    </SettingsForm>
  );
}
