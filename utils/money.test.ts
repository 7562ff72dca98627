import {
  formatAmountInput,
  formatMoney,
  formatPrice,
  getCurrencySymbol,
  parseAmount,
} from './money';

describe('formatMoney', () => {
  test.each([
    [16500, 'USD', 'en-US', '$165.00'],
    [-4250, 'USD', 'en-US', '-$42.50'],
    [11000, 'JPY', 'en-US', '¥11,000'],
    [12345, 'KWD', 'en-US', 'KWD\u00A012.345'],
    [12345, 'RSD', 'en-US', 'RSD\u00A0123.45'],
    [120050, 'EUR', 'de-DE', '1.200,50\u00A0€'],
  ])('formats %d %s in %s as %s', (amount, currency, locale, expected) => {
    expect(formatMoney(amount, currency, locale)).toBe(expected);
  });
});

describe('formatPrice', () => {
  test('omits a fraction of zero', () => {
    expect(formatPrice(64000, 'USD', 'en-US')).toBe('$640');
  });

  test('keeps any other fraction', () => {
    expect(formatPrice(6450, 'USD', 'en-US')).toBe('$64.50');
  });
});

test('getCurrencySymbol finds a symbol that follows the amount', () => {
  expect(getCurrencySymbol('EUR', 'fr-BE')).toBe('€');
});

test('formatAmountInput uses the decimal separator of the locale and no grouping', () => {
  expect(formatAmountInput(120050, 'EUR', 'nl-BE')).toBe('1200,50');
});

describe('parseAmount', () => {
  test.each([
    ['120,50', 'EUR', 'nl-BE', 12050],
    ['120.50', 'EUR', 'nl-BE', 12050],
    ['1.200,5', 'EUR', 'nl-BE', 120050],
    ['1 200,50 €', 'EUR', 'fr-BE', 120050],
    ['120,50', 'USD', 'en-US', 12050],
    [' $1,200.50 ', 'USD', 'en-US', 120050],
    ['1,200,000', 'USD', 'en-US', 120000000],
    ['19.99', 'USD', 'en-US', 1999],
    ['.5', 'USD', 'en-US', 50],
    ['120.', 'USD', 'en-US', 12000],
    ['10,000', 'JPY', 'en-US', 10000],
    ['12.345', 'KWD', 'en-US', 12345],
    ['١٢٫٥', 'KWD', 'ar-KW', 12500],
  ])('reads "%s" in %s on a %s device as %d', (text, currency, locale, expected) => {
    expect(parseAmount(text, currency, locale)).toBe(expected);
  });

  test.each([
    ['12,345', 'EUR', 'nl-BE'],
    ['12.345', 'USD', 'en-US'],
    ['100.5', 'JPY', 'en-US'],
    ['1,2,3', 'USD', 'en-US'],
    ['1,2000', 'USD', 'en-US'],
    ['-5', 'USD', 'en-US'],
    ['1e3', 'USD', 'en-US'],
    ['.', 'USD', 'en-US'],
    ['', 'USD', 'en-US'],
    ['99999999999999999', 'USD', 'en-US'],
  ])('rejects "%s" in %s on a %s device', (text, currency, locale) => {
    expect(parseAmount(text, currency, locale)).toBeNull();
  });
});
