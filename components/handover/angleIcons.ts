import type { IconName } from '@/components/ui';
import type { PhotoAngle } from '@/services/api/generated';

export const ANGLE_ICONS: Record<PhotoAngle, IconName> = {
  front: 'car',
  left: 'car-side',
  rear: 'car-back',
  right: 'car-side',
  interior: 'car-seat',
  dashboard: 'speedometer',
  bow: 'ferry',
  port: 'sail-boat',
  stern: 'fan',
  starboard: 'sail-boat',
  deck: 'lifebuoy',
  helm: 'ship-wheel',
  other: 'camera-plus-outline',
};
