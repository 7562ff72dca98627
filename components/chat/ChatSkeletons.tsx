import { StyleSheet, View } from 'react-native';

import { Column, Row, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius } from '@/constants/radius';

const INBOX_ROW_COUNT = 5;
const BUBBLE_WIDTHS = [240, 190, 150, 220];

export function InboxSkeleton() {
  return (
    <SkeletonGroup>
      {Array.from({ length: INBOX_ROW_COUNT }, (_, index) => (
        <Row key={index} gap="md" style={styles.inboxRow}>
          <Skeleton width={60} height={60} radius={radius.photo} />
          <Column fill gap="sm">
            <Skeleton width="35%" height={14} />
            <Skeleton width="55%" height={10} />
            <Skeleton width="80%" height={12} />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}

export function ChatSkeleton() {
  return (
    <SkeletonGroup>
      {BUBBLE_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 0 && styles.ownBubble}>
          <Skeleton width={width} height={56} radius={radius.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  inboxRow: { minHeight: 76 },
  ownBubble: { alignSelf: 'flex-end' },
});
