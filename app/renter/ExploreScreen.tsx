import { useState } from 'react';

import { ExploreHeader } from '@/components/explore/ExploreHeader';
import { FilterSheet } from '@/components/explore/FilterSheet';
import { ListingMap } from '@/components/explore/ListingMap';
import { NoResults } from '@/components/explore/NoResults';
import { ResultSummary } from '@/components/explore/ResultSummary';
import { ListingResultCard } from '@/components/listing/ListingResultCard';
import { FloatingButton, ListSkeleton, PagedList, Screen } from '@/components/ui';
import { exploreStrings } from '@/constants/strings/explore';
import { useSearchCriteria } from '@/hooks/explore/useSearchCriteria';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useSearchListingPagesInfiniteQuery } from '@/services/api/search';
import { createRegion, WORLD_REGION } from '@/utils/mapRegion';
import { buildSearchParameters } from '@/utils/searchCriteria';

const MAP_SPAN_KM = 24;

export function ExploreScreen() {
  const criteria = useSearchCriteria();
  const [isMapShown, setIsMapShown] = useState(false);
  useAndroidBack(isMapShown, () => setIsMapShown(false));
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const parameters = { ...buildSearchParameters(criteria), sort: criteria.sort };
  const query = useSearchListingPagesInfiniteQuery(parameters);
  const firstPage = query.currentData?.pages[0];
  const { lat, lng } = criteria.place ?? firstPage?.items[0] ?? {};

  return (
    <Screen
      header={
        <ExploreHeader criteria={criteria} onOpenFilters={() => setIsFilterSheetOpen(true)} />
      }
      offlineMessage={firstPage && exploreStrings.offline}
    >
      {/* The keys move the map to a new place, and the list to the top of new results. */}
      {isMapShown ? (
        <ListingMap
          key={JSON.stringify(criteria.place)}
          criteria={criteria}
          initialRegion={
            typeof lat === 'number' && typeof lng === 'number'
              ? createRegion({ lat, lng }, MAP_SPAN_KM)
              : WORLD_REGION
          }
        />
      ) : (
        <PagedList
          key={JSON.stringify(parameters)}
          query={query}
          hasFloatingButton
          header={firstPage && <ResultSummary firstPage={firstPage} place={criteria.place} />}
          renderItem={(listing) => <ListingResultCard listing={listing} />}
          skeleton={<ListSkeleton variant="photo" />}
          empty={<NoResults criteria={criteria} />}
        />
      )}
      <FloatingButton
        variant="dark"
        icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
        label={isMapShown ? exploreStrings.showList : exploreStrings.showMap}
        onPress={() => setIsMapShown(!isMapShown)}
      />
      {isFilterSheetOpen && (
        <FilterSheet criteria={criteria} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  );
}
