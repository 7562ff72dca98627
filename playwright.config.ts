import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  APP_PORT,
  APP_URL,
  buildDatabaseUrl,
  findChromium,
  usesRunningServers,
} from './e2e/support/environment';

const DISABLED_CHROMIUM_FEATURES = [
  // The address bar's popups cost a second of CPU for each browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's own, of which these entries matter here.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'AimEnabled',
];

const webServer = [
  {
    command: 'npm run dev:server -- --reset',
    url: `${API_URL}/health`,
    env: { API_PORT: String(API_PORT), DATABASE_URL: buildDatabaseUrl('roadstead_e2e') },
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 } as const,
  },
  {
    command: `npm run export:dev && npm run serve:dev-export -- --listen tcp://127.0.0.1:${APP_PORT}`,
    url: APP_URL,
    env: { NO_UPDATE_CHECK: '1' },
    timeout: 600_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  webServer: usesRunningServers ? undefined : webServer,
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--no-first-run',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
      ],
    },
  },
  projects: [
    // The server has one clock, so the tests that move it run alone, after all others.
    { name: 'flows', testMatch: '*.spec.ts', grepInvert: /@clock/ },
    {
      name: 'clock',
      testMatch: '*.spec.ts',
      grep: /@clock/,
      workers: 1,
      dependencies: usesRunningServers ? [] : ['flows'],
    },
  ],
});
