import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { AppToaster } from '@/components/app/AppToaster';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { fontAssets } from '@/constants/typography';
import type { DeviceServices } from '@/services/device/types';
import { startPersistence } from '@/stores/persistence';
import { restoreSession } from '@/stores/sessionActions';
import { createAppStore } from '@/stores/store';

import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';

void SplashScreen.preventAutoHideAsync();

interface AppProps extends PropsWithChildren {
  apiUrl: string;
  device: DeviceServices;
}

export function App({ apiUrl, device, children }: AppProps) {
  const [store] = useState(() => createAppStore({ apiUrl, device }));
  const [isRestored, setIsRestored] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(
    () =>
      startPersistence(store, async () => {
        await store.dispatch(restoreSession());
        setIsRestored(true);
      }),
    [store],
  );

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders apiUrl={apiUrl} device={device} store={store}>
      <StatusBar style="light" />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <AppToaster />
      {children}
    </AppProviders>
  );
}
