// Constructing a formatter is slow on Hermes, and a calendar formats every day that it shows.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/**
 * Hermes takes its zones from the system, and an older phone lacks newer names such as
 * Europe/Kyiv. The same instant is then shown in the device's zone.
 */
function createDateFormat(options: Intl.DateTimeFormatOptions, locale?: string) {
  try {
    return new Intl.DateTimeFormat(locale, options);
  } catch {
    return new Intl.DateTimeFormat(locale, { ...options, timeZone: undefined });
  }
}

/** Formats `date` in the device's locale, and in the device's zone unless `options` names one. */
export function formatWithOptions(
  date: Date,
  options: Intl.DateTimeFormatOptions,
  locale?: string,
): string {
  // A formatter keeps the zone that it was built in, which changes when the user travels.
  const key = JSON.stringify([locale, options, options.timeZone ?? new Date().getTimezoneOffset()]);
  const format = dateFormats.get(key) ?? createDateFormat(options, locale);
  dateFormats.set(key, format);
  return format.format(date);
}
