import type { RootScreenProps } from '@/app/navigation/types';
import { SearchDatePicker } from '@/components/explore/SearchDatePicker';
import { TripDatePicker } from '@/components/explore/TripDatePicker';
import { useAppDispatch } from '@/stores/hooks';
import { datesChanged } from '@/stores/searchSlice';
import type { DateRange } from '@/utils/dateSelection';

export function ChooseDatesScreen({ navigation, route }: RootScreenProps<'ChooseDates'>) {
  const dispatch = useAppDispatch();
  const { listingId, startDate, isBooking = false } = route.params ?? {};

  function submitDates(dates: DateRange | null) {
    dispatch(datesChanged(dates));
    if (isBooking && listingId && dates) navigation.replace('Checkout', { listingId, ...dates });
    else navigation.goBack();
  }

  return listingId ? (
    <TripDatePicker
      listingId={listingId}
      startDate={startDate}
      isRequired={isBooking}
      onSubmit={submitDates}
    />
  ) : (
    <SearchDatePicker onSubmit={submitDates} />
  );
}
