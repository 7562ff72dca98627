import { getInitials, joinFacts, pluralize } from './text';

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [1200, '1,200 days'],
])('pluralize turns %d into "%s"', (count, expected) => {
  expect(pluralize(count, 'day')).toBe(expected);
});

test('joinFacts skips absent facts', () => {
  expect(joinFacts('38 ft', null, false, '10 seats')).toBe('38 ft · 10 seats');
});

test.each([
  [' marta  de la ruiz ', 'MR'],
  ['Željko', 'Ž'],
  ['𠮷田', '𠮷'],
  ['', ''],
])('the initials of "%s" are "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
