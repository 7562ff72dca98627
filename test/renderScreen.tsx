import { NavigationContainer, type NavigationAction } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync, renderHookAsync, screen } from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

import { AppProviders } from '@/app/AppProviders';

import { apiStandIn } from './apiStandIn';
import './configureRendering';
import { createTestStore, type TestStoreOptions } from './createTestStore';

interface RenderOptions extends TestStoreOptions {
  params?: object;
}

const Stack = createNativeStackNavigator();

/** The navigator has one screen, so every navigation away from it arrives here, unhandled. */
function createNavigationRecorder() {
  const navigate = jest.fn();
  const goBack = jest.fn();
  function recordAction({ payload }: NavigationAction) {
    const { name, params } = (payload ?? {}) as { name?: string; params?: object };
    if (name === undefined) goBack();
    else if (params === undefined) navigate(name);
    else navigate(name, params);
  }
  return { navigate, goBack, recordAction };
}

async function createWrapper({ params, ...storeOptions }: RenderOptions) {
  const { store, device } = await createTestStore(storeOptions);
  const { recordAction, ...navigationSpies } = createNavigationRecorder();

  function Providers({ children }: PropsWithChildren) {
    return (
      <AppProviders apiUrl={apiStandIn.url} device={device} store={store}>
        <NavigationContainer onUnhandledAction={recordAction}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>{children}</Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  function Wrapper({ children }: PropsWithChildren) {
    return (
      <Providers>
        <Stack.Screen name="Subject" initialParams={params}>
          {() => children}
        </Stack.Screen>
      </Providers>
    );
  }

  return { Providers, Wrapper, context: { store, device, ...navigationSpies } };
}

/** Renders a screen with `route` and `navigation`, inside the app's providers. */
export async function renderScreen<Props>(
  Screen: ComponentType<Props>,
  options: RenderOptions = {},
) {
  const { Providers, context } = await createWrapper(options);
  const element = (
    <Stack.Screen
      name="Subject"
      component={Screen as ComponentType}
      initialParams={options.params}
    />
  );
  await renderAsync(element, { wrapper: Providers });

  /** Loses the state of every component and keeps the store, as a restart of the app does. */
  async function remount(): Promise<void> {
    await screen.unmountAsync();
    await renderAsync(element, { wrapper: Providers });
  }

  return { ...context, remount };
}

export async function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  const { Wrapper, context } = await createWrapper(options);
  await renderAsync(element, { wrapper: Wrapper });
  return context;
}

export async function renderHookWithProviders<Result>(
  useSubject: () => Result,
  options: RenderOptions = {},
) {
  const { Wrapper, context } = await createWrapper(options);
  const { result } = await renderHookAsync(useSubject, { wrapper: Wrapper });
  return { result, ...context };
}
