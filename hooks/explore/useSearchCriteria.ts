import { useToday } from '@/hooks/useToday';
import { useAppSelector } from '@/stores/hooks';
import { selectSearch } from '@/stores/searchSlice';
import { addCalendarDays } from '@/utils/calendarDates';

/** Returns the stored search, without dates that have passed since it was stored. */
export function useSearchCriteria() {
  const search = useAppSelector(selectSearch);
  const today = useToday();
  // Yesterday on the device can still be today at a listing further west.
  const hasExpired = search.dates !== null && search.dates.startDate < addCalendarDays(today, -1);
  return hasExpired ? { ...search, dates: null } : search;
}
