import { NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { toast } from 'sonner-native';

import { AccountLoadingScreen } from '@/app/auth/AccountLoadingScreen';
import { OfflineTrips } from '@/components/app/OfflineTrips';
import { ChatConnection } from '@/components/chat/ChatConnection';
import { NotificationLinkHandler } from '@/components/notification/NotificationLinkHandler';
import { NotificationReceiver } from '@/components/notification/NotificationReceiver';
import { appStrings } from '@/constants/strings/app';
import { useConnectivityMonitor } from '@/hooks/useConnectivityMonitor';
import { useRefetchOnForeground } from '@/hooks/useRefetchOnForeground';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import { useGetMeQuery } from '@/services/api/account';
import type { Me } from '@/services/api/generated';
import { useAppSelector } from '@/stores/hooks';
import { selectToken } from '@/stores/sessionSlice';

import { accountScreens } from './accountScreens';
import { legalScreens, profileSetupScreens, signInScreens } from './authScreens';
import { bookingScreens } from './bookingScreens';
import { calendarScreens } from './calendarScreens';
import { chatScreens } from './chatScreens';
import { earningsScreens } from './earningsScreens';
import { exploreScreens } from './exploreScreens';
import { handoverScreens } from './handoverScreens';
import { createLinking } from './linking';
import { listingScreens } from './listingScreens';
import { notificationScreens } from './notificationScreens';
import { privacyScreens } from './privacyScreens';
import { Stack } from './stack';
import { insertFirstRoute } from './stackRouter';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

function renderScreens(user: Me | undefined) {
  if (!user) return signInScreens;
  if (!user.profileComplete && !user.suspended) return profileSetupScreens;
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {bookingScreens}
      {handoverScreens}
      {earningsScreens}
      {chatScreens}
      {notificationScreens}
      {privacyScreens}
      {!user.suspended && (
        <>
          {accountScreens}
          {exploreScreens}
          {listingScreens}
          {calendarScreens}
        </>
      )}
    </>
  );
}

function getUnhandledActionHandler(user: Me | undefined): (() => void) | undefined {
  if (user?.suspended) return () => toast.error(appStrings.unavailableWhileSuspended);
  // Until the profile is complete, an unhandled link is no error, because it opens afterwards.
  return user?.profileComplete ? undefined : () => undefined;
}

export function RootNavigator() {
  useConnectivityMonitor();
  useRefetchOnForeground();
  const { localNotifications } = useDeviceServices();
  const linking = useMemo(() => createLinking(localNotifications), [localNotifications]);
  const theme = useNavigationTheme();
  const isSignedIn = useAppSelector(selectToken) !== null;
  const meQuery = useGetMeQuery(undefined, { skip: !isSignedIn });
  const user = isSignedIn ? meQuery.currentData : undefined;

  if (isSignedIn && !user) {
    return <AccountLoadingScreen error={meQuery.error} onRetry={meQuery.refetch} />;
  }
  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
      onUnhandledAction={getUnhandledActionHandler(user)}
    >
      <Stack.Navigator
        // A link refused during a suspension must not open for whoever signs in next.
        UNSTABLE_routeNamesChangeBehavior={user?.suspended ? 'firstMatch' : 'lastUnhandled'}
        UNSTABLE_router={insertFirstRoute}
        screenOptions={{ headerShown: false }}
      >
        {renderScreens(user)}
        <Stack.Group navigationKey={user?.id}>{legalScreens}</Stack.Group>
      </Stack.Navigator>
      <NotificationLinkHandler />
      {user?.profileComplete && (
        <>
          <ChatConnection />
          <NotificationReceiver />
          <OfflineTrips />
        </>
      )}
    </NavigationContainer>
  );
}
