/** Applies a listing's trip options, which the server derives from all of its availability rules. */
import { selectDay, type DateRange, type DateSelection } from './dateSelection';

interface TripOption {
  startDate: string;
  earliestEndDate: string;
  latestEndDate: string;
}

export type TripOptionsByStart = ReadonlyMap<string, TripOption>;

export function indexTripOptions(options: readonly TripOption[]): TripOptionsByStart {
  return new Map(options.map((option) => [option.startDate, option]));
}

export function isRangeBookable(
  options: TripOptionsByStart,
  { startDate, endDate }: DateRange,
): boolean {
  const option = options.get(startDate);
  return (
    option !== undefined && endDate >= option.earliestEndDate && endDate <= option.latestEndDate
  );
}

/** Returns the selection after a press on `date`, or null if that day cannot be pressed. */
export function selectTripDay(
  options: TripOptionsByStart,
  selection: DateSelection,
  date: string,
): DateSelection | null {
  const { startDate, endDate } = selectDay(selection, date);
  const option = startDate !== null && endDate !== null ? options.get(startDate) : undefined;
  if (option && isRangeBookable(options, { startDate: option.startDate, endDate: date }))
    return { startDate, endDate };

  const isTripTooShort =
    option !== undefined && date > option.startDate && date < option.earliestEndDate;
  return options.has(date) && !isTripTooShort ? { startDate: date, endDate: null } : null;
}
