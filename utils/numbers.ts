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
