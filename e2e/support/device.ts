/** Drives the dev entry's device stand-ins. */
import type { Page } from '@playwright/test';

import { DEV_STORAGE_PREFIX, FLAG_CHANGE_EVENT, type DevFlag } from '@/dev/settings';

import { PHOTO_PATHS } from './api';

/** Call after the app is open. The setting survives a reload. */
export async function setDeviceSetting(page: Page, flag: DevFlag, value: boolean): Promise<void> {
  await page.evaluate(
    ({ key, text, eventName }) => {
      localStorage.setItem(key, text);
      window.dispatchEvent(new Event(eventName));
    },
    { key: DEV_STORAGE_PREFIX + flag, text: String(value), eventName: FLAG_CHANGE_EVENT },
  );
}

/** Cuts the app off from the API while its bundle can still load, so a reload is a cold start. */
export function setOffline(page: Page, isOffline: boolean): Promise<void> {
  return setDeviceSetting(page, 'isOffline', isOffline);
}

/** A phone keeps a photo's cached file, but a reload loses one that is not copied to storage yet. */
export async function waitForStoredPhotos(page: Page, count: number): Promise<void> {
  await page.waitForFunction(
    (expectedCount) =>
      localStorage.getItem('persist:root')?.match(/data:image/g)?.length === expectedCount,
    count,
  );
}

export async function chooseFiles(
  page: Page,
  openPicker: () => Promise<unknown>,
  paths: string[],
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(paths);
}

export function choosePhotos(
  page: Page,
  openPicker: () => Promise<unknown>,
  count = 1,
): Promise<void> {
  const paths = Array.from(
    { length: count },
    (_, index) => PHOTO_PATHS[index % PHOTO_PATHS.length]!,
  );
  return chooseFiles(page, openPicker, paths);
}

/** Sets a `DateTimeField` to `YYYY-MM-DD` or `HH:mm`, and closes its picker. */
export async function pickDateTime(page: Page, label: string, value: string): Promise<void> {
  const field = page.getByRole('button', { name: label });
  await field.click();
  await page.getByLabel(`${label} picker`).fill(value);
  await field.click();
}
