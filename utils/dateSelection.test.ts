import { EMPTY_SELECTION, selectDay } from './dateSelection';

const OPEN_SELECTION = { startDate: '2027-03-12', endDate: null };

test('the first press sets the start', () => {
  expect(selectDay(EMPTY_SELECTION, '2027-03-12')).toEqual(OPEN_SELECTION);
});

test('a later day completes the range', () => {
  expect(selectDay(OPEN_SELECTION, '2027-03-15')).toEqual({
    startDate: '2027-03-12',
    endDate: '2027-03-15',
  });
});

test('the same day completes a one-day range', () => {
  expect(selectDay(OPEN_SELECTION, '2027-03-12')).toEqual({
    startDate: '2027-03-12',
    endDate: '2027-03-12',
  });
});

test('an earlier day replaces the start', () => {
  expect(selectDay(OPEN_SELECTION, '2027-03-10')).toEqual({
    startDate: '2027-03-10',
    endDate: null,
  });
});

test('a press after a complete range starts a new one', () => {
  const range = { startDate: '2027-03-12', endDate: '2027-03-15' };

  expect(selectDay(range, '2027-03-20')).toEqual({ startDate: '2027-03-20', endDate: null });
});
