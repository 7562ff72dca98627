import { Badge } from '@/components/ui';
import { commonStrings } from '@/constants/strings/common';

export function SuperOwnerBadge() {
  return <Badge tone="accent" icon="crown" label={commonStrings.superOwner} />;
}
