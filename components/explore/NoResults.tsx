import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui';
import { exploreStrings } from '@/constants/strings/explore';
import { useAppDispatch } from '@/stores/hooks';
import { filtersChanged } from '@/stores/searchSlice';
import { countActiveFilters, type SearchCriteria } from '@/utils/searchCriteria';

/** Offers to relax the narrowest part of the search: the filters, then the dates, then the place. */
export function NoResults({ criteria }: { criteria: SearchCriteria }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();

  function getSuggestion() {
    if (countActiveFilters(criteria) > 0)
      return { ...exploreStrings.emptyWithFilters, onPress: () => dispatch(filtersChanged({})) };
    if (criteria.dates)
      return {
        ...exploreStrings.emptyWithDates,
        onPress: () => navigation.navigate('ChooseDates'),
      };
    return { ...exploreStrings.emptyPlace, onPress: () => navigation.navigate('PlaceSearch') };
  }
  const { message, action, onPress } = getSuggestion();

  return (
    <EmptyState
      icon="map-search-outline"
      title={exploreStrings.emptyTitle}
      message={message}
      action={{ label: action, onPress }}
    />
  );
}
