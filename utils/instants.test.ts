import {
  formatDateTime,
  formatListTimestamp,
  formatRelativeDay,
  formatTimeLeft,
  formatWeekdayDateTime,
} from './instants';

const NOW = new Date(2027, 2, 10, 12, 0);

test('an instant is shown in the zone of the listing', () => {
  expect(formatWeekdayDateTime('2027-03-12T13:00:00Z', 'America/Argentina/Mendoza')).toMatch(
    /^Fri, Mar 12, 10:00\sAM$/,
  );
});

test('the date of an instant follows the zone across midnight', () => {
  expect(formatDateTime('2027-03-12T23:30:00Z', 'Europe/Zagreb')).toMatch(/^Mar 13, 12:30\sAM$/);
});

test.each([
  ['2027-03-13T12:00:00Z', '3 days left'],
  ['2027-03-11T09:59:00Z', '21 h left'],
  ['2027-03-10T12:35:30Z', '35 min left'],
  ['2027-03-10T12:00:10Z', '1 min left'],
  ['2027-03-10T12:00:00Z', 'Time’s up'],
])('the deadline %s reads "%s"', (deadline, expected) => {
  expect(formatTimeLeft(deadline, '2027-03-10T12:00:00Z')).toBe(expected);
});

test.each([
  [new Date(2027, 2, 10, 0, 1), 'Today'],
  [new Date(2027, 2, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 2, 8), 'Mon'],
  [new Date(2027, 1, 21), 'Feb 21'],
  [new Date(2026, 11, 24), 'Dec 24, 2026'],
])('the relative day of %s is "%s"', (instant, expected) => {
  expect(formatRelativeDay(instant, NOW)).toBe(expected);
});

test('a list timestamp of today is its time', () => {
  expect(formatListTimestamp(new Date(2027, 2, 10, 9, 41), NOW)).toMatch(/^9:41\sAM$/);
});

test('an instant in a zone that the phone does not know is shown in the zone of the device', () => {
  expect(formatDateTime('2027-07-12T13:00:00Z', 'Europe/Unknown')).toMatch(/^Jul 12, 2:00\sPM$/);
});
