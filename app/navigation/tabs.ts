import type { ComponentType } from 'react';

import { InboxScreen } from '@/app/chat/InboxScreen';
import { EarningsScreen } from '@/app/owner/EarningsScreen';
import { MyListingsScreen } from '@/app/owner/MyListingsScreen';
import { RequestsScreen } from '@/app/owner/RequestsScreen';
import { ProfileScreen } from '@/app/profile/ProfileScreen';
import { ExploreScreen } from '@/app/renter/ExploreScreen';
import { TripsScreen } from '@/app/renter/TripsScreen';
import type { IconName } from '@/components/ui';
import type { Role } from '@/services/api/generated';

import type { TabParamList } from './types';

export interface TabDefinition {
  name: keyof TabParamList;
  component: ComponentType;
  icon: IconName;
  /** Absent for a tab that both roles have. */
  role?: Role;
  isOpenWhileSuspended?: boolean;
}

export const TABS: TabDefinition[] = [
  { name: 'Explore', component: ExploreScreen, icon: 'magnify', role: 'renter' },
  {
    name: 'Trips',
    component: TripsScreen,
    icon: 'bag-suitcase-outline',
    role: 'renter',
    isOpenWhileSuspended: true,
  },
  { name: 'MyListings', component: MyListingsScreen, icon: 'key-outline', role: 'owner' },
  {
    name: 'Requests',
    component: RequestsScreen,
    icon: 'calendar-check-outline',
    role: 'owner',
    isOpenWhileSuspended: true,
  },
  { name: 'Inbox', component: InboxScreen, icon: 'message-outline', isOpenWhileSuspended: true },
  {
    name: 'Earnings',
    component: EarningsScreen,
    icon: 'wallet-outline',
    role: 'owner',
    isOpenWhileSuspended: true,
  },
  {
    name: 'Profile',
    component: ProfileScreen,
    icon: 'account-outline',
    isOpenWhileSuspended: true,
  },
];
