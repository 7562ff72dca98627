import { getServerTime } from '@/stores/clockSlice';
import { useAppSelector } from '@/stores/hooks';
import { toCalendarDate } from '@/utils/calendarDates';

/** The date in the device's zone by the server's clock. It is read again at each store change. */
export function useToday(): string {
  return useAppSelector((state) => toCalendarDate(getServerTime(state)));
}
