import {
  addCalendarDays,
  countDaysBetween,
  formatDateRange,
  formatFullDate,
  formatTimeOfDay,
  getDateInZone,
  listDatesInRange,
  toCalendarDate,
} from './calendarDates';

test('a date picked just after local midnight keeps its day', () => {
  expect(toCalendarDate(new Date(1990, 7, 27, 0, 15))).toBe('1990-08-27');
});

test.each([
  ['America/Los_Angeles', '2027-07-09'],
  ['Europe/Zagreb', '2027-07-10'],
])('the date of an instant in %s is %s', (timeZone, expected) => {
  expect(getDateInZone('2027-07-10T03:00:00Z', timeZone)).toBe(expected);
});

test('adding days crosses the end of a leap February', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('days are counted by date across the end of daylight saving time', () => {
  expect(countDaysBetween('2027-10-30', '2027-11-01')).toBe(2);
});

test('a range lists both of its ends', () => {
  expect(listDatesInRange('2027-12-31', '2028-01-02')).toEqual([
    '2027-12-31',
    '2028-01-01',
    '2028-01-02',
  ]);
});

test('a full date names its weekday', () => {
  expect(formatFullDate('2027-03-12')).toBe('Friday, March 12, 2027');
});

test.each([
  ['2027-03-12', '2027-03-15', 'en-US', 'Mar 12 – 15'],
  ['2027-03-12', '2027-03-15', 'en-GB', '12 – 15 Mar'],
  ['2027-03-12', '2027-03-15', 'ja-JP', '3月12日 – 15日'],
  ['2027-03-30', '2027-04-02', 'en-US', 'Mar 30 – Apr 2'],
  ['2027-03-12', '2027-03-12', 'en-US', 'Mar 12'],
])('the range from %s to %s reads in %s as "%s"', (startDate, endDate, locale, expected) => {
  expect(formatDateRange(startDate, endDate, locale)).toBe(expected);
});

test.each(['14:30', '14:30:00'])('the time of day %s is formatted without a zone shift', (time) => {
  expect(formatTimeOfDay(time)).toMatch(/^2:30\sPM$/);
});
