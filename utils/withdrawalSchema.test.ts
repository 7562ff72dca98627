import { createWithdrawalSchema } from './withdrawalSchema';

const LIMITS = { currency: 'EUR', available: 30000, minimumWithdrawal: 2000 };

function parseOnBelgianDevice(amount: string) {
  return createWithdrawalSchema(LIMITS, 'nl-BE').safeParse({ amount });
}

test.each([
  ['120,50', 12050],
  ['20', 2000],
  [' 300,00 ', 30000],
])('reads %p as %i minor units', (text, expected) => {
  expect(parseOnBelgianDevice(text).data).toEqual({ amount: expected });
});

test.each([
  ['12,345', 'Enter an amount like 20,00.'],
  ['', 'Enter an amount like 20,00.'],
  ['19,99', 'The smallest withdrawal is €\u00a020,00.'],
  ['300,01', 'You can withdraw up to €\u00a0300,00.'],
])('refuses %p', (text, expected) => {
  expect(parseOnBelgianDevice(text).error?.issues[0]?.message).toBe(expected);
});
