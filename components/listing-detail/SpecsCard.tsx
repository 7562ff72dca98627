import { FigureCard, type Figure } from '@/components/ui';
import {
  listingDetailStrings as strings,
  listingFactStrings,
} from '@/constants/strings/listingDetail';
import type { ListingDetail } from '@/services/api/generated';
import { formatLength } from '@/utils/listingFacts';

function listSpecs({
  kind,
  make,
  seats,
  year,
  transmission,
  lengthFt,
  needsSkipper,
}: ListingDetail): Figure[] {
  const seatsSpec: Figure = { icon: 'account-group', label: strings.specs.seats, value: seats };
  const yearSpec: Figure = { icon: 'calendar-outline', label: strings.specs.year, value: year };
  if (kind === 'vehicle') {
    return [
      { icon: 'car-outline', label: strings.specs.make, value: make },
      seatsSpec,
      {
        icon: 'car-shift-pattern',
        label: strings.specs.transmission,
        value: transmission && listingFactStrings.transmissions[transmission],
      },
      yearSpec,
    ];
  }
  return [
    { icon: 'ruler', label: strings.specs.length, value: lengthFt && formatLength(lengthFt) },
    seatsSpec,
    {
      icon: 'ship-wheel',
      label: strings.specs.skipper,
      value: needsSkipper ? strings.skipperIncluded : strings.skipperNone,
    },
    yearSpec,
  ];
}

export function SpecsCard({ listing }: { listing: ListingDetail }) {
  return <FigureCard figures={listSpecs(listing)} />;
}
