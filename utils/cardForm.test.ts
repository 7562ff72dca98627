import { cardSchema, formatCardNumber, formatExpiry } from './cardForm';

test.each([
  ['4242-4242-4242-4242', '4242 4242 4242 4242'],
  ['378282246310005', '3782 822463 10005'],
  ['4242 ', '4242'],
])('formatCardNumber groups %p by brand', (text, expected) => {
  expect(formatCardNumber(text)).toBe(expected);
});

test.each([
  ['1', '1'],
  ['4', '04'],
  ['1/', '01'],
  ['123', '12 / 3'],
  ['12 / ', '12'],
  ['4/35', '04 / 35'],
  ['04/2035', '04 / 35'],
])('formatExpiry turns %p into %p', (text, expected) => {
  expect(formatExpiry(text)).toBe(expected);
});

test('cardSchema gives the fields of the API', () => {
  const card = cardSchema.parse({ number: '4242 4242 4242 4242', expiry: '04 / 35', cvc: '123' });

  expect(card).toEqual({
    number: '4242424242424242',
    expiryMonth: 4,
    expiryYear: 2035,
    cvc: '123',
  });
});

test('cardSchema refuses a wrong check digit, a past date and a short code', () => {
  const result = cardSchema.safeParse({
    number: '4242 4242 4242 4241',
    expiry: '04 / 20',
    cvc: '1',
  });

  expect(result.error?.issues.map((issue) => issue.path[0])).toEqual(['number', 'expiry', 'cvc']);
});
