import { useEffect, type PropsWithChildren } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { commonStrings } from '@/constants/strings/common';
import { useTheme } from '@/providers/ThemeProvider';

import { Card } from './Card';
import { Column, Row } from './Layout';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius: borderRadius = radius.field,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.skeleton }, pulse]}
    />
  );
}

/** Lays out placeholders like a screen body and announces them as one loading indicator. */
export function SkeletonGroup({ children }: PropsWithChildren) {
  return (
    <Column accessible role="progressbar" aria-label={commonStrings.loading} style={styles.group}>
      {children}
    </Column>
  );
}

function TextSkeleton() {
  return (
    <Column gap="sm" style={styles.text}>
      <Skeleton width="75%" height={16} />
      <Skeleton width="55%" height={12} />
      <Skeleton width="35%" height={12} />
    </Column>
  );
}

function RowSkeleton() {
  return (
    <Card padding="compact">
      <Row gap="md">
        <Skeleton width={88} height={72} radius={radius.photo} />
        <TextSkeleton />
      </Row>
    </Card>
  );
}

function PhotoSkeleton() {
  return (
    <Card padding="none">
      <Skeleton height={208} radius={0} />
      <Row style={styles.photoCaption}>
        <TextSkeleton />
      </Row>
    </Card>
  );
}

function AvatarRowSkeleton() {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={44} height={44} radius={radius.full} />
        <TextSkeleton />
      </Row>
    </Card>
  );
}

const LIST_ITEM_SKELETONS = {
  row: { Item: RowSkeleton, defaultCount: 4 },
  avatar: { Item: AvatarRowSkeleton, defaultCount: 4 },
  photo: { Item: PhotoSkeleton, defaultCount: 2 },
};

export function ListSkeleton({
  variant = 'row',
  count,
}: {
  variant?: keyof typeof LIST_ITEM_SKELETONS;
  count?: number;
}) {
  const { Item, defaultCount } = LIST_ITEM_SKELETONS[variant];
  return (
    <SkeletonGroup>
      {Array.from({ length: count ?? defaultCount }, (_, index) => (
        <Item key={index} />
      ))}
    </SkeletonGroup>
  );
}

/** A screen of text cards. `children` go above them. */
export function CardsSkeleton({ children }: PropsWithChildren) {
  return (
    <SkeletonGroup>
      {children}
      <Card>
        <TextSkeleton />
        <Skeleton height={96} />
      </Card>
      <Card>
        <TextSkeleton />
      </Card>
    </SkeletonGroup>
  );
}

/** A screen that opens with the thumbnail of a listing. */
export function DetailSkeleton() {
  return (
    <CardsSkeleton>
      <RowSkeleton />
    </CardsSkeleton>
  );
}

const styles = StyleSheet.create({
  group: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.lg,
  },
  text: { flexGrow: 1 },
  photoCaption: { padding: spacing.lg },
});
