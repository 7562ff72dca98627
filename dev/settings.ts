/** The dev entry's switches. They live in localStorage, where Playwright sets them too. */
export const DEV_STORAGE_PREFIX = 'roadstead.dev.';

export type DevFlag =
  | 'isOffline'
  | 'isLocationDenied'
  | 'isCameraDenied'
  | 'isPushDenied'
  | 'isOverlayHidden'
  | 'areBannersHidden';

export const FLAG_CHANGE_EVENT = 'roadstead-flag-change';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';

export function getApiUrl(): string {
  return (
    localStorage.getItem(`${DEV_STORAGE_PREFIX}apiUrl`) ??
    process.env.EXPO_PUBLIC_API_URL ??
    DEFAULT_API_URL
  );
}

export function getFlag(flag: DevFlag): boolean {
  return localStorage.getItem(DEV_STORAGE_PREFIX + flag) === 'true';
}

export function setFlag(flag: DevFlag, value: boolean): void {
  localStorage.setItem(DEV_STORAGE_PREFIX + flag, String(value));
  window.dispatchEvent(new Event(FLAG_CHANGE_EVENT));
}

export function subscribeToFlags(listener: () => void): () => void {
  window.addEventListener(FLAG_CHANGE_EVENT, listener);
  return () => window.removeEventListener(FLAG_CHANGE_EVENT, listener);
}
