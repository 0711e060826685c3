import type { DrawerScreenProps } from '@react-navigation/drawer';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type DrawerRoutes = {
  Clients: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Drawer: undefined;
  ClientDetail: { clientId: string };
  ClientForm: { clientId?: string };
  Setup: { clientId: string };
  Runner: { sessionId: string; opening: 'start' | 'resume' };
  Report: { sessionId: string };
  Mail: undefined;
  About: undefined;
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;
export type DrawerProps<Route extends keyof DrawerRoutes> = CompositeScreenProps<
  DrawerScreenProps<DrawerRoutes, Route>,
  StackProps<'Drawer'>
>;
