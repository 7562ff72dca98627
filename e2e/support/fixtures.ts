import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { ApiClient, getServerTime } from './api';
import { collectConsoleProblems, openAs, prepareContext, type OpenOptions } from './app';
import { createUser, signInAs, type TestUser, type UserOptions } from './users';

export { expect };
export type { ApiClient, TestUser };

const DAY_MS = 86_400_000;
const CLOCK_TOLERANCE_MS = 60_000;

type OpenApp = (user: TestUser | null, path?: string, options?: OpenOptions) => Promise<Page>;

interface Fixtures {
  /** Fails the test if the app logs an error or a warning. */
  consoleProblems: string[];
  devApi: ApiClient;
  createUser: (options?: UserOptions) => Promise<TestUser>;
  signInAs: (email: string) => Promise<TestUser>;
  openApp: OpenApp;
  /** Opens the app on another phone. */
  openSecondApp: OpenApp;
  /** Moves the clocks of the server and of every open page. Tag the test `@clock`. */
  advanceClock: (duration: { days?: number; hours?: number; minutes?: number }) => Promise<void>;
  /** The UTC date `dayOffset` days from the server's present, as `YYYY-MM-DD`. */
  getServerDate: (dayOffset?: number) => Promise<string>;
}

async function followServerClock(context: BrowserContext, api: ApiClient): Promise<void> {
  const serverTime = await getServerTime(api);
  if (Math.abs(serverTime.getTime() - Date.now()) > CLOCK_TOLERANCE_MS) {
    await context.clock.setSystemTime(serverTime);
  }
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from it.
  consoleProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems, 'console errors and warnings').toEqual([]);
  },

  devApi: ({ request }, use) => use(new ApiClient(request)),
  createUser: ({ request }, use) => use((options) => createUser(request, options)),
  signInAs: ({ request }, use) => use((email) => signInAs(request, email)),

  openApp: async ({ page, context, devApi, consoleProblems }, use) => {
    collectConsoleProblems(context, consoleProblems);
    await prepareContext(context);
    await use(async (user, path = '/', options) => {
      await followServerClock(context, devApi);
      return openAs(page, user, path, options);
    });
  },

  openSecondApp: async ({ browser, devApi, consoleProblems }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, path = '/', options) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      await prepareContext(context);
      await followServerClock(context, devApi);
      return openAs(await context.newPage(), user, path, options);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  advanceClock: async ({ browser, devApi }, use, testInfo) => {
    if (!testInfo.tags.includes('@clock')) throw new Error('advanceClock needs the tag @clock');
    await use(async ({ days = 0, hours = 0, minutes = 0 }) => {
      await devApi.post('/dev/clock', {
        advanceSeconds: ((days * 24 + hours) * 60 + minutes) * 60,
      });
      await Promise.all(browser.contexts().map((context) => followServerClock(context, devApi)));
    });
  },

  getServerDate: ({ devApi }, use) =>
    use(async (dayOffset = 0) => {
      const serverTime = await getServerTime(devApi);
      return new Date(serverTime.getTime() + dayOffset * DAY_MS).toISOString().slice(0, 10);
    }),
});
