import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Column,
  Icon,
  Notice,
  OptionList,
  Row,
  Sheet,
  Text,
  Touchable,
  type Option,
} from '@/components/ui';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/spacing';
import { exploreStrings } from '@/constants/strings/explore';
import type { SearchPage, SearchSort } from '@/services/api/generated';
import { useAppDispatch } from '@/stores/hooks';
import { sortChanged } from '@/stores/searchSlice';
import { formatMatchCount, type SearchPlace } from '@/utils/searchCriteria';

const SORTS: SearchSort[] = ['nearest', 'price_low', 'price_high', 'rating'];
const SORT_OPTIONS: Option<SearchSort>[] = SORTS.map((value) => ({
  value,
  label: exploreStrings.sorts[value],
}));

interface ResultSummaryProps {
  firstPage: SearchPage;
  place: SearchPlace | null;
}

export function ResultSummary({ firstPage, place }: ResultSummaryProps) {
  const { items, matchCount, sort, priceCurrency, hidesOtherCurrencies } = firstPage;
  return (
    <Column>
      {items.length > 0 && (
        <Row justify="between">
          <Text role="heading" variant="bodyStrong">
            {place
              ? exploreStrings.matchesNear(formatMatchCount(matchCount ?? 0), place.name)
              : exploreStrings.bestRatedAnywhere}
          </Text>
          {place && <SortButton sort={sort} />}
        </Row>
      )}
      {hidesOtherCurrencies && priceCurrency !== null && (
        <Notice tone="info" message={exploreStrings.otherCurrenciesHidden(priceCurrency)} />
      )}
    </Column>
  );
}

function SortButton({ sort }: { sort: SearchSort }) {
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const label = exploreStrings.sorts[sort];

  function changeSort(nextSort: SearchSort) {
    setIsOpen(false);
    dispatch(sortChanged(nextSort));
  }

  return (
    <>
      <Touchable
        aria-label={exploreStrings.sortButton(label)}
        onPress={() => setIsOpen(true)}
        style={styles.sortButton}
      >
        <Text variant="small" color="textSecondary">
          {label}
        </Text>
        <Icon name="chevron-down" size={18} color="textSecondary" />
      </Touchable>
      <Sheet isOpen={isOpen} title={exploreStrings.sortTitle} onClose={() => setIsOpen(false)}>
        <OptionList variant="rows" options={SORT_OPTIONS} value={sort} onChange={changeSort} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  sortButton: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginVertical: -spacing.md,
  },
});
