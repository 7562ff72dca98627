import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import { LINK_PREFIX } from '@/constants/links';
import type { LocalNotificationService } from '@/services/device/types';

import { authLinks } from './authScreens';
import { accountLinks } from './accountScreens';
import { bookingLinks } from './bookingScreens';
import { calendarLinks } from './calendarScreens';
import { chatLinks } from './chatScreens';
import { earningsLinks } from './earningsScreens';
import { exploreLinks } from './exploreScreens';
import { handoverLinks } from './handoverScreens';
import { listingLinks } from './listingScreens';
import { notificationLinks } from './notificationScreens';
import { privacyLinks } from './privacyScreens';
import type { RootParamList } from './types';

const linkConfig: LinkingOptions<RootParamList>['config'] = {
  // Puts the tabs under a linked screen, so that it has somewhere to go back to.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Explore: 'explore',
        Trips: 'trips',
        MyListings: 'my-listings',
        Requests: 'requests',
        Inbox: 'inbox',
        Earnings: 'earnings',
        Profile: 'profile',
      },
    },
    ...authLinks,
    ...accountLinks,
    ...bookingLinks,
    ...calendarLinks,
    ...chatLinks,
    ...earningsLinks,
    ...exploreLinks,
    ...handoverLinks,
    ...listingLinks,
    ...notificationLinks,
    ...privacyLinks,
  },
};

/** Opens `roadstead://` URLs, and the notification whose press launched the app. */
export function createLinking(
  notifications: LocalNotificationService,
): LinkingOptions<RootParamList> {
  return {
    prefixes: [LINK_PREFIX],
    config: linkConfig,
    async getInitialURL() {
      const link = await notifications.getInitialLink();
      return link === null ? Linking.getInitialURL() : LINK_PREFIX + link;
    },
  };
}
