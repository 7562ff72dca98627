import type { IconName } from '@/components/ui';
import type { DisputeReason } from '@/services/api/generated';

export const REASON_ICONS: Record<DisputeReason, IconName> = {
  damage: 'wrench-outline',
  no_show: 'account-off-outline',
  not_returned: 'clock-alert-outline',
  not_as_described: 'image-search-outline',
};
