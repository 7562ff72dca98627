import type { NavigatorScreenParams, PathConfigMap } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AuthParamList } from './authScreens';
import type { AccountParamList } from './accountScreens';
import type { BookingParamList } from './bookingScreens';
import type { CalendarParamList } from './calendarScreens';
import type { ChatParamList } from './chatScreens';
import type { EarningsParamList } from './earningsScreens';
import type { ExploreParamList } from './exploreScreens';
import type { HandoverParamList } from './handoverScreens';
import type { ListingParamList } from './listingScreens';
import type { NotificationParamList } from './notificationScreens';
import type { PrivacyParamList } from './privacyScreens';

export type TabParamList = {
  Explore: undefined;
  Trips: undefined;
  MyListings: undefined;
  Requests: undefined;
  Inbox: undefined;
  Earnings: undefined;
  Profile: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  AccountParamList &
  BookingParamList &
  CalendarParamList &
  ChatParamList &
  EarningsParamList &
  ExploreParamList &
  HandoverParamList &
  ListingParamList &
  NotificationParamList &
  PrivacyParamList;

export type RootScreenProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type LinkPaths<ParamList extends object> = PathConfigMap<ParamList>;

type AppParamList = RootParamList;

// Types `useNavigation()` everywhere, as React Navigation documents.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
