import { randomUUID } from 'node:crypto';

import type { BrowserContext, Page } from '@playwright/test';

import { DEV_STORAGE_PREFIX } from '@/dev/settings';

import { API_URL, APP_URL, usesRunningServers } from './environment';
import type { TestUser } from './users';

export interface OpenOptions {
  role?: 'renter' | 'owner';
}

export const AS_OWNER: OpenOptions = { role: 'owner' };

// Chromium itself logs every failed request, including those that a test provokes on purpose.
const NETWORK_FAILURE_PATTERN = /Failed to load resource|WebSocket (connection to|is closed)/;

// react-native-web logs this in development mode, for a prop that libraries pass to it.
const LIBRARY_NOTICE_PATTERN = /props\.pointerEvents is deprecated/;

/** Appends the console errors, warnings and uncaught exceptions of `context` to `problems`. */
export function collectConsoleProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (error) => problems.push(String(error.error().stack)));
  context.on('console', (message) => {
    const text = message.text();
    const isExpected = NETWORK_FAILURE_PATTERN.test(text) || LIBRARY_NOTICE_PATTERN.test(text);
    if (['error', 'warning'].includes(message.type()) && !isExpected) problems.push(text);
  });
}

export async function prepareContext(context: BrowserContext): Promise<void> {
  // Keeps a running Metro from reloading the page when a file is saved during a test.
  if (usesRunningServers) {
    await context.routeWebSocket(
      (url) => url.port === new URL(APP_URL).port,
      () => undefined,
    );
  }
}

function buildStorage(user: TestUser | null, { role = 'renter' }: OpenOptions) {
  const devSettings = {
    apiUrl: API_URL,
    isOverlayHidden: 'true',
    areBannersHidden: 'true',
    sessionToken: user?.token ?? '',
  };
  const account = { userId: user?.id ?? null, activeRole: role };
  return {
    ...Object.fromEntries(
      Object.entries(devSettings).map(([key, value]) => [DEV_STORAGE_PREFIX + key, value]),
    ),
    'persist:root': JSON.stringify({ account: JSON.stringify(account) }),
  };
}

/** Opens `path` as `user` would find it after a cold start. A reload keeps what the app stored. */
export async function openAs(
  page: Page,
  user: TestUser | null,
  path: string,
  options: OpenOptions = {},
): Promise<Page> {
  await page.addInitScript(
    ({ marker, storage }) => {
      if (location.protocol !== 'http:' || localStorage.getItem(marker)) return;
      Object.entries({ ...storage, [marker]: 'true' }).forEach(([key, value]) =>
        localStorage.setItem(key, value),
      );
    },
    { marker: randomUUID(), storage: buildStorage(user, options) },
  );
  await page.goto(path);
  return page;
}
