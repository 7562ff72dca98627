// ISO 4217 exponents other than 2. `Intl` is not used for these, because it gives the digits in
// everyday use (0 for RSD), which differ from the minor units of the API.
const ZERO_EXPONENT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_EXPONENT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

// Constructing a formatter is slow on Hermes, and a list formats an amount for every row.
const currencyFormats = new Map<string, Intl.NumberFormat>();

export function getCurrencyExponent(currency: string): number {
  if (ZERO_EXPONENT_CURRENCIES.includes(currency)) return 0;
  return THREE_EXPONENT_CURRENCIES.includes(currency) ? 3 : 2;
}

export function getMinorUnitsPerUnit(currency: string): number {
  return 10 ** getCurrencyExponent(currency);
}

function formatCurrency(
  amount: number,
  currency: string,
  fractionDigits: number,
  locale?: string,
): string {
  const key = `${locale} ${currency} ${fractionDigits}`;
  const format =
    currencyFormats.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  currencyFormats.set(key, format);
  return format.format(amount / getMinorUnitsPerUnit(currency));
}

/** Formats minor units with all of the currency's digits: "$165.00". */
export function formatMoney(amount: number, currency: string, locale?: string): string {
  return formatCurrency(amount, currency, getCurrencyExponent(currency), locale);
}

/** Like `formatMoney`, but omits a fraction of zero: "$640". */
export function formatPrice(amount: number, currency: string, locale?: string): string {
  const isWhole = amount % getMinorUnitsPerUnit(currency) === 0;
  return isWhole
    ? formatCurrency(amount, currency, 0, locale)
    : formatMoney(amount, currency, locale);
}

/** Hermes on iOS has no `formatToParts`, so the symbol is what remains of a formatted zero. */
export function getCurrencySymbol(currency: string, locale?: string): string {
  const zero = (0).toLocaleString(locale);
  return formatCurrency(0, currency, 0, locale).replace(zero, '').trim();
}

function getDecimalSeparator(locale?: string): ',' | '.' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** Formats minor units as the editable text of an amount field, without symbol or grouping. */
export function formatAmountInput(amount: number, currency: string, locale?: string): string {
  return (amount / getMinorUnitsPerUnit(currency))
    .toFixed(getCurrencyExponent(currency))
    .replace('.', getDecimalSeparator(locale));
}

/** Converts Arabic-Indic digits and separators, which the keypads of some locales produce. */
function convertToLatinDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066B', '.')
    .replaceAll('\u066C', ',');
}

/**
 * Parses typed `text` to minor units. Returns null unless it is a non-negative amount with no more
 * fraction digits than `currency` has.
 *
 * The locale's grouping separator groups only in well-formed thousands ("1,200" in English).
 * Anywhere else, a comma and a point both mark the fraction, since keypads offer either.
 */
export function parseAmount(text: string, currency: string, locale?: string): number | null {
  const groupSeparator = getDecimalSeparator(locale) === ',' ? '.' : ',';
  const groupedInteger = new RegExp(
    `^[1-9]\\d{0,2}([${groupSeparator}]\\d{3})+(?![\\d${groupSeparator}])`,
  );
  const ungrouped = convertToLatinDigits(text)
    .replace(getCurrencySymbol(currency, locale), '')
    .replace(/[\s'’]/g, '')
    .replace(groupedInteger, (integer) => integer.replaceAll(groupSeparator, ''));

  const [, integer = '', fraction = ''] = /^(\d*)(?:[.,](\d*))?$/.exec(ungrouped) ?? [];
  const exponent = getCurrencyExponent(currency);
  if (integer + fraction === '' || fraction.length > exponent) return null;

  const amount = Number(integer + fraction.padEnd(exponent, '0'));
  return Number.isSafeInteger(amount) ? amount : null;
}
