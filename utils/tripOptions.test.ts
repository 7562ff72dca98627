import { EMPTY_SELECTION } from './dateSelection';
import { indexTripOptions, isRangeBookable, selectTripDay } from './tripOptions';

// A two-day minimum, with 10–12 July taken and a return allowed on the 9th.
const options = indexTripOptions([
  { startDate: '2027-07-05', earliestEndDate: '2027-07-07', latestEndDate: '2027-07-09' },
  { startDate: '2027-07-06', earliestEndDate: '2027-07-08', latestEndDate: '2027-07-09' },
  { startDate: '2027-07-13', earliestEndDate: '2027-07-15', latestEndDate: '2027-08-12' },
]);
const fromFifth = { startDate: '2027-07-05', endDate: null };

test('a day without a trip option cannot start a trip', () => {
  expect(selectTripDay(options, EMPTY_SELECTION, '2027-07-09')).toBeNull();
});

test('a day that cannot start a trip can still end one', () => {
  expect(selectTripDay(options, fromFifth, '2027-07-09')).toEqual({
    startDate: '2027-07-05',
    endDate: '2027-07-09',
  });
});

test('a day before the earliest end cannot be pressed', () => {
  expect(selectTripDay(options, fromFifth, '2027-07-06')).toBeNull();
});

test('a free day beyond taken dates starts a new trip', () => {
  expect(selectTripDay(options, fromFifth, '2027-07-13')).toEqual({
    startDate: '2027-07-13',
    endDate: null,
  });
});

test('a range across taken dates is not bookable', () => {
  expect(isRangeBookable(options, { startDate: '2027-07-06', endDate: '2027-07-13' })).toBe(false);
});
