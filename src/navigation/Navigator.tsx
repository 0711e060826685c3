import { createDrawerNavigator } from '@react-navigation/drawer';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { color } from '../constants/theme';
import { DrawerMenu } from './DrawerMenu';
import type { DrawerRoutes, StackRoutes } from './routes';
import { AboutScreen } from './screens/AboutScreen';
import { ClientDetailScreen } from './screens/ClientDetailScreen';
import { ClientFormScreen } from './screens/ClientFormScreen';
import { ClientsScreen } from './screens/ClientsScreen';
import { MailScreen } from './screens/MailScreen';
import { ReportScreen } from './screens/ReportScreen';
import { RunnerScreen } from './screens/RunnerScreen';
import { SettingsScreen } from './screens/SettingsScreen';
import { SetupScreen } from './screens/SetupScreen';

const Drawer = createDrawerNavigator<DrawerRoutes>();
const Stack = createNativeStackNavigator<StackRoutes>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: color.text, background: color.page },
};

function DrawerNavigator(): ReactNode {
  return (
    <Drawer.Navigator
      drawerContent={(props) => <DrawerMenu {...props} />}
      screenOptions={{ headerShown: false, drawerType: 'front', overlayColor: color.scrim }}
    >
      <Drawer.Screen name="Clients" component={ClientsScreen} />
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}

export function Navigator(): ReactNode {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Drawer" component={DrawerNavigator} />
        <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
        <Stack.Screen name="ClientForm" component={ClientFormScreen} />
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen
          name="Runner"
          component={RunnerScreen}
          options={{ gestureEnabled: false, animation: 'fade' }}
        />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Mail" component={MailScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
