import { formatDistance, formatRating } from './numbers';

test.each([
  [5, '5.0'],
  [4.9, '4.9'],
  [4.956, '4.96'],
])('the rating %d reads "%s"', (average, expected) => {
  expect(formatRating(average)).toBe(expected);
});

test.each([
  [0.2, '1 km'],
  [12.6, '13 km'],
])('the distance %d reads "%s"', (kilometers, expected) => {
  expect(formatDistance(kilometers)).toBe(expected);
});
