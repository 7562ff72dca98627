import {
  buildSearchParameters,
  countActiveFilters,
  formatMatchCount,
  listPriceStops,
  type SearchCriteria,
} from './searchCriteria';

const criteria: SearchCriteria = {
  place: null,
  dates: null,
  kind: 'all',
  filters: { transmission: 'manual', minLengthFt: 20, maxLengthFt: 40 },
};

test('a search for boats leaves out the transmission', () => {
  expect(buildSearchParameters({ ...criteria, kind: 'boat' })).toEqual({
    kind: 'boat',
    minLengthFt: 20,
    maxLengthFt: 40,
  });
});

test('a search for vehicles leaves out the length', () => {
  expect(buildSearchParameters({ ...criteria, kind: 'vehicle' })).toEqual({
    kind: 'vehicle',
    transmission: 'manual',
  });
});

test('a range counts as one filter', () => {
  expect(countActiveFilters(criteria)).toBe(2);
});

test('a capped match count ends with a plus', () => {
  expect(formatMatchCount(100)).toBe('100+');
});

test('price stops are round amounts below the highest price', () => {
  expect(listPriceStops(16500)).toEqual([
    300, 400, 500, 600, 800, 1000, 1500, 2000, 2500, 3000, 4000, 5000, 6000, 8000, 10000, 15000,
  ]);
});
