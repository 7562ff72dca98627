import type { IconName } from '@/components/ui';
import type { NotificationCategory } from '@/services/api/generated';

export const CATEGORY_ICONS: Record<NotificationCategory, IconName> = {
  bookings: 'calendar-check-outline',
  trips: 'bag-suitcase-outline',
  disputes: 'scale-balance',
  messages: 'message-outline',
  reviews: 'star-outline',
  payouts: 'bank-outline',
  listings: 'key-outline',
  alerts: 'bell-ring-outline',
  account: 'account-outline',
};
