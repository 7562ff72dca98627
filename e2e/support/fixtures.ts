import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { ApiClient, getServerTime } from './api';
import { collectConsoleProblems, openAs, prepareContext, type OpenOptions } from './app';
import { createUser, signInAs, type TestUser, type UserOptions } from './users';

export { expect };
export type { ApiClient, TestUser };

const DAY_MS = 86_400_000;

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
  /** Moves the server's clock, which a page follows from its next response. Tag the test `@clock`. */
  advanceClock: (duration: { days?: number; hours?: number; minutes?: number }) => Promise<void>;
  /** The UTC date `dayOffset` days from the server's present, as `YYYY-MM-DD`. */
  getServerDate: (dayOffset?: number) => Promise<string>;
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

  openApp: async ({ page, context, consoleProblems }, use) => {
    collectConsoleProblems(context, consoleProblems);
    await prepareContext(context);
    await use((user, path = '/', options) => openAs(page, user, path, options));
  },

  openSecondApp: async ({ browser, consoleProblems }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (user, path = '/', options) => {
      const context = await browser.newContext();
      contexts.push(context);
      collectConsoleProblems(context, consoleProblems);
      await prepareContext(context);
      return openAs(await context.newPage(), user, path, options);
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  advanceClock: async ({ devApi }, use, testInfo) => {
    if (!testInfo.tags.includes('@clock')) throw new Error('advanceClock needs the tag @clock');
    await use(async ({ days = 0, hours = 0, minutes = 0 }) => {
      await devApi.post('/dev/clock', {
        advanceSeconds: ((days * 24 + hours) * 60 + minutes) * 60,
      });
    });
  },

  getServerDate: ({ devApi }, use) =>
    use(async (dayOffset = 0) => {
      const serverTime = await getServerTime(devApi);
      return new Date(serverTime.getTime() + dayOffset * DAY_MS).toISOString().slice(0, 10);
    }),
});
