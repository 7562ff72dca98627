const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const percentFormat = new Intl.NumberFormat(undefined, { style: 'percent' });
const ratingFormat = new Intl.NumberFormat(undefined, {
  minimumFractionDigits: 1,
  maximumFractionDigits: 2,
});

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatPercent(fraction: number): string {
  return percentFormat.format(fraction);
}

export function formatRating(average: number): string {
  return ratingFormat.format(average);
}

/** Public points are accurate to about 1 km, so a finer distance would be misleading. */
export function formatDistance(kilometers: number): string {
  return `${formatNumber(Math.max(1, Math.round(kilometers)))} km`;
}

export function getDecimalSeparator(locale?: string): ',' | '.' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** Converts Arabic-Indic digits and separators, which the keypads of some locales produce. */
function convertToLatinDigits(text: string): string {
  return text
    .replace(/[\u0660-\u0669\u06F0-\u06F9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066B', '.')
    .replaceAll('\u066C', ',');
}

/**
 * Parses typed `text`. Returns null unless it is a non-negative number with at most
 * `fractionDigitCount` fraction digits.
 *
 * The locale's grouping separator groups only in well-formed thousands ("1,200" in English).
 * Anywhere else, a comma and a point both mark the fraction, since keypads offer either.
 */
export function parseDecimal(
  text: string,
  fractionDigitCount: number,
  locale?: string,
): number | null {
  const groupSeparator = getDecimalSeparator(locale) === ',' ? '.' : ',';
  const groupedInteger = new RegExp(
    `^[1-9]\\d{0,2}([${groupSeparator}]\\d{3})+(?![\\d${groupSeparator}])`,
  );
  const ungrouped = convertToLatinDigits(text)
    .replace(/[\s'’]/g, '')
    .replace(groupedInteger, (integer) => integer.replaceAll(groupSeparator, ''));

  // 12 integer and 3 fraction digits are within the precision of a double.
  const [, integer = '', fraction = ''] = /^(\d{0,12})(?:[.,](\d*))?$/.exec(ungrouped) ?? [];
  if (integer + fraction === '' || fraction.length > fractionDigitCount) return null;
  return Number(`${integer}.${fraction}`);
}
