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

test.each([
  ['a wrong check digit', 'number', '4242 4242 4242 4241'],
  ['a past date', 'expiry', '04 / 20'],
  ['a short code', 'cvc', '1'],
])('cardSchema refuses %s', (_case, field, text) => {
  const result = cardSchema.safeParse({
    number: '4242 4242 4242 4242',
    expiry: '12 / 40',
    cvc: '123',
    [field]: text,
  });

  expect(result.error?.issues.map((issue) => issue.path[0])).toEqual([field]);
});
