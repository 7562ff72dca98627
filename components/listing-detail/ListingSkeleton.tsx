import { View } from 'react-native';

import { Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { radius } from '@/constants/radius';
import { createThemedStyles } from '@/providers/ThemeProvider';

import { GALLERY_ASPECT_RATIO } from './ListingGallery';
import { ListingTopBar } from './ListingTopBar';

/** Has the layout of the loaded screen, so that nothing moves when the listing arrives. */
export function ListingSkeleton() {
  const styles = useStyles();
  return (
    <Screen>
      <View style={styles.gallery} />
      <View style={styles.panel}>
        <SkeletonGroup>
          <Skeleton width="75%" height={28} />
          <Skeleton width="50%" height={16} />
          <Skeleton height={90} radius={radius.card} />
          <Skeleton height={130} radius={radius.card} />
        </SkeletonGroup>
      </View>
      <ListingTopBar isSolid={false} />
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gallery: { aspectRatio: GALLERY_ASPECT_RATIO, backgroundColor: colors.skeleton },
  panel: {
    flex: 1,
    marginTop: -radius.sheet,
    borderRadius: radius.sheet,
    backgroundColor: colors.page,
  },
}));
