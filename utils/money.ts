import { getDecimalSeparator, parseDecimal } from './numbers';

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

/** Formats minor units as the editable text of an amount field, without symbol or grouping. */
export function formatAmountInput(amount: number, currency: string, locale?: string): string {
  return (amount / getMinorUnitsPerUnit(currency))
    .toFixed(getCurrencyExponent(currency))
    .replace('.', getDecimalSeparator(locale));
}

/** Parses typed `text` to minor units, by the rules of `parseDecimal`. */
export function parseAmount(text: string, currency: string, locale?: string): number | null {
  const digits = text.replace(getCurrencySymbol(currency, locale), '');
  const majorUnits = parseDecimal(digits, getCurrencyExponent(currency), locale);
  return majorUnits === null ? null : Math.round(majorUnits * getMinorUnitsPerUnit(currency));
}
