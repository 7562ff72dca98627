import { useEffect, useRef, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/types';
import { AlternativeDatesCard } from '@/components/listing-detail/AlternativeDatesCard';
import { BookingBar } from '@/components/listing-detail/BookingBar';
import { ListingGallery } from '@/components/listing-detail/ListingGallery';
import { ListingPlaceholder } from '@/components/listing-detail/ListingPlaceholder';
import { ListingSections } from '@/components/listing-detail/ListingSections';
import { ListingTopBar } from '@/components/listing-detail/ListingTopBar';
import { Screen } from '@/components/ui';
import { useListingDetail } from '@/hooks/listing/useListingDetail';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { toApiError } from '@/services/api/errors';

const SOLID_BAR_SCROLL_OFFSET = 160;

export function ListingDetailScreen({ route }: RootScreenProps<'ListingDetail'>) {
  const { query, refetchAll, dates, total, alternatives } = useListingDetail(route.params);
  const { isRefreshing, refresh } = usePullToRefresh(refetchAll);

  const [isPastGallery, setIsPastGallery] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const isUnavailable = alternatives !== undefined;

  // The alternative dates are at the top, and the user may have chosen the dates further down.
  useEffect(() => {
    if (isUnavailable) scrollRef.current?.scrollTo({ y: 0 });
  }, [isUnavailable]);

  const listing = query.currentData;
  const isGone = query.isError && toApiError(query.error).status === 404;
  if (!listing || isGone) return <ListingPlaceholder query={query} isGone={isGone} />;

  return (
    <Screen
      footer={
        <BookingBar listing={listing} dates={dates} total={total} isUnavailable={isUnavailable} />
      }
    >
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsPastGallery(nativeEvent.contentOffset.y > SOLID_BAR_SCROLL_OFFSET)
        }
        refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
      >
        <ListingGallery photos={listing.photos} title={listing.title} />
        <ListingSections listing={listing}>
          {dates && alternatives && (
            <AlternativeDatesCard
              listingId={listing.id}
              dates={dates}
              alternatives={alternatives}
            />
          )}
        </ListingSections>
      </ScrollView>
      <ListingTopBar listing={listing} isSolid={isPastGallery} />
    </Screen>
  );
}
