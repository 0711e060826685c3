import { Inter_300Light } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { clamp } from 'es-toolkit';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Trouble } from './components/UI/Trouble';
import { TEXT_SCALE } from './constants/limits';
import { type EntryServices, ServicesContext } from './contexts/services';
import { TextScaleContext } from './contexts/textScale';
import { useSettings } from './hooks/queries';
import { createQueryClient } from './hooks/queryClient';
import { Navigator } from './navigation/Navigator';
import { NewerDatabaseError } from './services/storage/migrations';

void SplashScreen.preventAutoHideAsync();

interface Props {
  services: EntryServices;
}

function ScaledNavigator(): ReactNode {
  const settings = useSettings();
  const { fontScale } = useWindowDimensions();
  if (!settings) return null;
  return (
    <TextScaleContext value={clamp(settings.textScale * fontScale, TEXT_SCALE.min, TEXT_SCALE.max)}>
      <Navigator />
    </TextScaleContext>
  );
}

/** Holds the splash screen until the fonts and the database have each loaded or failed. */
function Launch({ services }: Props): ReactNode {
  const [hasFonts, fontError] = useFonts({
    Inter_300Light,
    Inter_400Regular,
    Inter_600SemiBold,
    ...Ionicons.font,
  });
  const { data, error, isFetched, refetch } = useQuery({
    queryKey: ['services'],
    queryFn: async () => ({ ...services, storage: await services.openStorage() }),
    staleTime: 'static',
    throwOnError: false,
  });
  const isSettled = isFetched && (hasFonts || fontError !== null);

  useEffect(() => {
    if (isSettled) SplashScreen.hide();
  }, [isSettled]);

  // A shared report must outlive its sheet, so it is cleared at the next launch.
  useEffect(() => void services.documents.sweep(), [services]);

  if (!isSettled) return null;
  if (!data)
    return <Trouble kind={error instanceof NewerDatabaseError ? 'newer' : 'unopened'} onRetry={refetch} />;
  return (
    <ServicesContext value={data}>
      <ErrorBoundary
        fallbackRender={({ resetErrorBoundary }) => <Trouble kind="crash" onRetry={resetErrorBoundary} />}
      >
        <ScaledNavigator />
      </ErrorBoundary>
    </ServicesContext>
  );
}

/** `children` are the views, if any, that an entry point's services draw over the app. */
export function App({ services, children }: PropsWithChildren<Props>): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="dark" />
            <Launch services={services} />
            {children}
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
