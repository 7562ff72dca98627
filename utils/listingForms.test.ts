import { createPriceSchema, detailsSchema, locationSchema } from './listingForms';

const DETAILS = {
  title: '',
  make: '',
  model: '',
  year: '',
  seats: '',
  transmission: null,
  lengthFt: '',
  needsSkipper: null,
  description: '',
};
const PRICE = { depositAmount: '', handoverTime: '10:00', instantBook: false, rules: '' };

test('empty numbers are sent as null', () => {
  expect(detailsSchema.parse(DETAILS)).toMatchObject({ year: null, seats: null, lengthFt: null });
});

test('a length accepts a decimal comma and spaces', () => {
  expect(detailsSchema.parse({ ...DETAILS, lengthFt: ' 24,5 ' }).lengthFt).toBe(24.5);
});

test('a two-digit year is invalid', () => {
  const { error } = detailsSchema.safeParse({ ...DETAILS, year: '22' });

  expect(error?.issues[0]?.message).toBe('Enter a year, such as 2022.');
});

test('a location without a pin sends only the address', () => {
  const changes = locationSchema.parse({ lat: null, lng: null, addressText: 'Riva 1' });

  expect(changes).toEqual({ addressText: 'Riva 1' });
});

test.each([
  ['EUR', '120,50', 12050],
  ['JPY', '10000', 10000],
])('a price in %s typed as %s is %i minor units', (currency, dailyPrice, expected) => {
  expect(createPriceSchema(currency).parse({ ...PRICE, dailyPrice }).dailyPrice).toBe(expected);
});

test('a price with too many decimals is invalid', () => {
  const { error } = createPriceSchema('USD').safeParse({ ...PRICE, dailyPrice: '12.345' });

  expect(error?.issues[0]?.message).toBe('Enter an amount, such as 50.00.');
});
