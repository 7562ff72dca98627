import { skipToken } from '@reduxjs/toolkit/query';

import { Column, RangeSlider, Skeleton, Text } from '@/components/ui';
import { filterStrings } from '@/constants/strings/explore';
import { useSearchListingsQuery } from '@/services/api/search';
import { formatPrice } from '@/utils/money';
import { listPriceStops, type ListingFilters, type SearchPlace } from '@/utils/searchCriteria';

interface PriceFilterProps {
  place: SearchPlace | null;
  filters: ListingFilters;
  onChange: (changes: ListingFilters) => void;
}

/** The slider's scale ends at the highest price near `place`. */
export function PriceFilter({ place, filters, onChange }: PriceFilterProps) {
  const { currentData, isLoading } = useSearchListingsQuery(
    place ? { lat: place.lat, lng: place.lng, sort: 'price_high' } : skipToken,
  );
  const highestPrice = currentData?.items[0]?.dailyPrice;

  if (place && highestPrice !== undefined) {
    return (
      <RangeSlider
        label={filterStrings.price}
        stops={listPriceStops(highestPrice)}
        min={filters.minPrice}
        max={filters.maxPrice}
        formatValue={(price) => formatPrice(price, place.currency)}
        onChange={({ min, max }) => onChange({ minPrice: min, maxPrice: max })}
      />
    );
  }
  return (
    <Column gap="sm">
      <Text variant="cardTitle">{filterStrings.price}</Text>
      {isLoading ? (
        <Skeleton height={36} />
      ) : (
        <Text variant="small" color="textSecondary">
          {filterStrings.priceNeedsPlace}
        </Text>
      )}
    </Column>
  );
}
