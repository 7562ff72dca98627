import { useState } from 'react';

import {
  Button,
  ChipGroup,
  Column,
  Divider,
  RangeSlider,
  Row,
  Sheet,
  SwitchRow,
  Text,
  type Option,
} from '@/components/ui';
import { filterStrings } from '@/constants/strings/explore';
import { listingFactStrings } from '@/constants/strings/listingDetail';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSearchListingsQuery } from '@/services/api/search';
import { useAppDispatch } from '@/stores/hooks';
import { filtersChanged } from '@/stores/searchSlice';
import { formatLength } from '@/utils/listingFacts';
import {
  buildSearchParameters,
  formatMatchCount,
  type ListingFilters,
  type SearchCriteria,
} from '@/utils/searchCriteria';

import { PriceFilter } from './PriceFilter';

const ANY_OPTION = { value: undefined, label: filterStrings.any };
const SEAT_OPTIONS: Option<number | undefined>[] = [
  ANY_OPTION,
  ...[2, 4, 5, 7, 10].map((value) => ({ value, label: `${value}+` })),
];
const TRANSMISSION_OPTIONS: Option<ListingFilters['transmission']>[] = [
  ANY_OPTION,
  { value: 'auto', label: listingFactStrings.transmissions.auto },
  { value: 'manual', label: listingFactStrings.transmissions.manual },
];
const LENGTH_STOPS_FT = [15, 20, 25, 30, 35, 40, 45, 50, 60, 80];

interface FilterSheetProps {
  criteria: SearchCriteria;
  onClose: () => void;
}

/** Edits a draft of the filters, which applies as a whole or is discarded when the sheet closes. */
export function FilterSheet({ criteria, onClose }: FilterSheetProps) {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(criteria.filters);
  const preview = useSearchListingsQuery(
    buildSearchParameters({ ...criteria, filters: useDebouncedValue(draft) }),
  );
  const matchCount = preview.isError ? null : preview.data?.matchCount;
  const updateDraft = (changes: ListingFilters) => setDraft({ ...draft, ...changes });

  function applyDraft() {
    dispatch(filtersChanged(draft));
    onClose();
  }

  const footer = (
    <Row gap="md">
      <Button variant="outline" label={filterStrings.clearAll} onPress={() => setDraft({})} />
      <Button
        fill
        haptic
        label={
          typeof matchCount === 'number'
            ? filterStrings.applyWithCount(formatMatchCount(matchCount))
            : filterStrings.apply
        }
        onPress={applyDraft}
      />
    </Row>
  );

  return (
    <Sheet isOpen title={filterStrings.title} footer={footer} onClose={onClose}>
      <PriceFilter place={criteria.place} filters={draft} onChange={updateDraft} />
      <Column gap="xs">
        <Text variant="cardTitle">{filterStrings.seats}</Text>
        <ChipGroup
          label={filterStrings.seats}
          options={SEAT_OPTIONS}
          value={draft.minSeats}
          onChange={(minSeats) => updateDraft({ minSeats })}
        />
      </Column>
      {criteria.kind !== 'boat' && (
        <Column gap="xs">
          <Text variant="cardTitle">{filterStrings.transmission}</Text>
          <ChipGroup
            label={filterStrings.transmission}
            options={TRANSMISSION_OPTIONS}
            value={draft.transmission}
            onChange={(transmission) => updateDraft({ transmission })}
          />
        </Column>
      )}
      {criteria.kind !== 'vehicle' && (
        <RangeSlider
          label={filterStrings.length}
          stops={LENGTH_STOPS_FT}
          min={draft.minLengthFt}
          max={draft.maxLengthFt}
          formatValue={formatLength}
          onChange={({ min, max }) => updateDraft({ minLengthFt: min, maxLengthFt: max })}
        />
      )}
      <Divider />
      <SwitchRow
        label={filterStrings.instantBook}
        description={filterStrings.instantBookDescription}
        value={draft.instantBook ?? false}
        onChange={(instantBook) => updateDraft({ instantBook })}
      />
    </Sheet>
  );
}
