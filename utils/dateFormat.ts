// Constructing a formatter is slow on Hermes, and a calendar formats every day that it shows.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats `date` in the device's locale, and in the device's zone unless `options` names one. */
export function formatWithOptions(
  date: Date,
  options: Intl.DateTimeFormatOptions,
  locale?: string,
): string {
  // A formatter keeps the zone that it was built in, which changes when the user travels.
  const key = JSON.stringify([locale, options, options.timeZone ?? new Date().getTimezoneOffset()]);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  dateFormats.set(key, format);
  return format.format(date);
}
