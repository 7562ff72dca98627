import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radius } from '@/constants/radius';

export function EarningsSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={198} radius={radius.card} />
      <Skeleton height={204} radius={radius.card} />
      <Skeleton height={170} radius={radius.card} />
    </SkeletonGroup>
  );
}
