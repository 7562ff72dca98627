import { useState } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { AlertCard } from '@/components/explore/AlertCard';
import { ListingResultCard } from '@/components/listing/ListingResultCard';
import {
  BackHeader,
  EmptyState,
  ListSkeleton,
  PagedList,
  Screen,
  SegmentedControl,
  type Action,
  type Option,
} from '@/components/ui';
import { savedStrings } from '@/constants/strings/explore';
import {
  useListAlertPagesInfiniteQuery,
  useListSavedListingPagesInfiniteQuery,
} from '@/services/api/search';

type Segment = keyof typeof savedStrings.segments;

const SEGMENT_OPTIONS: Option<Segment>[] = [
  { value: 'listings', label: savedStrings.segments.listings },
  { value: 'alerts', label: savedStrings.segments.alerts },
];

export function SavedListingsScreen({ navigation }: RootScreenProps<'SavedListings'>) {
  const [segment, setSegment] = useState<Segment>('listings');
  const emptyAction = {
    label: savedStrings.explore,
    onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
  };
  const header = (
    <BackHeader title={savedStrings.title}>
      <SegmentedControl options={SEGMENT_OPTIONS} value={segment} onChange={setSegment} />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      {segment === 'listings' ? (
        <SavedList emptyAction={emptyAction} />
      ) : (
        <AlertList emptyAction={emptyAction} />
      )}
    </Screen>
  );
}

function SavedList({ emptyAction }: { emptyAction: Action }) {
  const query = useListSavedListingPagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      renderItem={(listing) => <ListingResultCard listing={listing} />}
      skeleton={<ListSkeleton variant="photo" />}
      empty={
        <EmptyState
          icon="heart-outline"
          title={savedStrings.emptyTitle}
          message={savedStrings.emptyMessage}
          action={emptyAction}
        />
      }
    />
  );
}

function AlertList({ emptyAction }: { emptyAction: Action }) {
  const query = useListAlertPagesInfiniteQuery();
  return (
    <PagedList
      query={query}
      renderItem={(alert) => <AlertCard alert={alert} />}
      empty={
        <EmptyState
          icon="bell-ring-outline"
          title={savedStrings.noAlertsTitle}
          message={savedStrings.noAlertsMessage}
          action={emptyAction}
        />
      }
    />
  );
}
