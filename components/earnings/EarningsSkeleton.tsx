import { StyleSheet } from 'react-native';

import { Card, Row, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius } from '@/constants/radius';

const BAR_HEIGHTS = [34, 48, 76, 58, 66, 42];

export function EarningsSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Skeleton width="40%" height={14} />
        <Skeleton width="55%" height={40} />
        <Skeleton width="70%" height={14} />
        <Skeleton height={52} radius={radius.button} />
      </Card>
      <Card>
        <Skeleton width="30%" height={16} />
        <Row style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width={28} height={height} />
          ))}
        </Row>
        <Skeleton height={14} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  bars: { alignItems: 'flex-end', justifyContent: 'space-around' },
});
