import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import {
  Column,
  CountBadge,
  HeaderSurface,
  Icon,
  IconButton,
  Row,
  SegmentedControl,
  Text,
  Touchable,
  type Option,
} from '@/components/ui';
import { radius } from '@/constants/radius';
import { spacing } from '@/constants/spacing';
import { exploreStrings, filterStrings } from '@/constants/strings/explore';
import { useWindowSize } from '@/hooks/useWindowSize';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { useAppDispatch } from '@/stores/hooks';
import { kindChanged } from '@/stores/searchSlice';
import { formatTripDates } from '@/utils/dateSelection';
import { LISTING_KIND_ICONS } from '@/utils/listingFacts';
import { countActiveFilters, type SearchCriteria } from '@/utils/searchCriteria';
import { joinFacts } from '@/utils/text';

const CONTROL_HEIGHT = 56;

const KIND_OPTIONS: Option<SearchCriteria['kind']>[] = [
  { value: 'all', label: exploreStrings.kinds.all },
  { value: 'vehicle', label: exploreStrings.kinds.vehicle, icon: LISTING_KIND_ICONS.vehicle },
  { value: 'boat', label: exploreStrings.kinds.boat, icon: LISTING_KIND_ICONS.boat },
];

interface ExploreHeaderProps {
  criteria: SearchCriteria;
  onOpenFilters: () => void;
}

export function ExploreHeader({ criteria, onOpenFilters }: ExploreHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isNarrow } = useWindowSize();
  const placeLabel = criteria.place?.label ?? exploreStrings.anywhere;
  const datesLabel = criteria.dates ? formatTripDates(criteria.dates) : exploreStrings.anyDates;
  const activeFilterCount = countActiveFilters(criteria);

  return (
    <HeaderSurface>
      <Row>
        <Row fill gap="none" style={styles.searchBar}>
          <Touchable
            aria-label={exploreStrings.changePlace(placeLabel)}
            onPress={() => navigation.navigate('PlaceSearch')}
            style={styles.placeButton}
          >
            {!isNarrow && <Icon name="magnify" size={24} color="accentIcon" />}
            <Column fill gap="none">
              <Text variant="cardTitle" numberOfLines={1}>
                {placeLabel}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.dates}>
                {datesLabel}
              </Text>
            </Column>
          </Touchable>
          <View style={styles.separator} />
          <IconButton
            icon="calendar-month-outline"
            color="accentIcon"
            label={joinFacts(exploreStrings.changeDates, datesLabel)}
            onPress={() => navigation.navigate('ChooseDates')}
          />
        </Row>
        <Touchable
          aria-label={filterStrings.button(activeFilterCount)}
          onPress={onOpenFilters}
          style={styles.filterButton}
        >
          <Icon name="tune-variant" color="onHeader" />
          <View style={styles.filterCount}>
            <CountBadge count={activeFilterCount} />
          </View>
        </Touchable>
      </Row>
      <SegmentedControl
        label={exploreStrings.kindLabel}
        options={KIND_OPTIONS}
        value={criteria.kind}
        onChange={(kind) => dispatch(kindChanged(kind))}
      />
    </HeaderSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  searchBar: { paddingRight: 2, borderRadius: radius.button, backgroundColor: colors.surface },
  placeButton: {
    flex: 1,
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  dates: { fontSize: 13, lineHeight: 18 },
  separator: { width: 1, height: 28, marginRight: 2, backgroundColor: colors.divider },
  filterButton: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.headerControl,
  },
  filterCount: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
}));
