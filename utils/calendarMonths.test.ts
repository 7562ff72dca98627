import { getCalendars } from 'expo-localization';

import { countWeeksInMonth, listMonths, listWeekdayInitials, listWeeks } from './calendarMonths';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const SUNDAY = 1;
const MONDAY = 2;

function setFirstWeekday(firstWeekday: number) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ firstWeekday, calendar: null, timeZone: null, uses24hourClock: null }]);
}

test('weekday initials start on the first weekday of the device', () => {
  setFirstWeekday(MONDAY);

  expect(listWeekdayInitials()).toEqual(['M', 'T', 'W', 'T', 'F', 'S', 'S']);
});

test.each([
  [SUNDAY, 5],
  [MONDAY, 4],
])('with first weekday %d, February 2027 has %d rows', (firstWeekday, expected) => {
  setFirstWeekday(firstWeekday);

  expect(countWeeksInMonth('2027-02-01')).toBe(expected);
});

test('months are listed through the month of the end date', () => {
  expect(listMonths('2027-11-30', '2028-01-01')).toEqual([
    '2027-11-01',
    '2027-12-01',
    '2028-01-01',
  ]);
});

test('the first week of a month is padded up to its first day', () => {
  setFirstWeekday(MONDAY);

  expect(listWeeks('2027-01-15')[0]).toEqual([
    null,
    null,
    null,
    null,
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
  ]);
});
