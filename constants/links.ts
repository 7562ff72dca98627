/** The app's URL scheme, as app.config.ts registers it. */
export const LINK_PREFIX = 'roadstead://';
