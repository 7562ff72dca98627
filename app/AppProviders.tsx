import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ApiUrlProvider } from '@/providers/ApiUrlProvider';
import { DeviceServicesProvider } from '@/providers/DeviceServicesProvider';
import { ThemeProvider } from '@/providers/ThemeProvider';
import type { DeviceServices } from '@/services/device/types';
import type { AppStore } from '@/stores/store';

interface AppProvidersProps extends PropsWithChildren {
  apiUrl: string;
  device: DeviceServices;
  store: AppStore;
}

export function AppProviders({ apiUrl, device, store, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ApiUrlProvider value={apiUrl}>
            <DeviceServicesProvider value={device}>
              <StoreProvider store={store}>
                <ThemeProvider>{children}</ThemeProvider>
              </StoreProvider>
            </DeviceServicesProvider>
          </ApiUrlProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
