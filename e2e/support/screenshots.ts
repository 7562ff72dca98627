import AxeBuilder from '@axe-core/playwright';
import { expect, type CDPSession, type Page, type Route } from '@playwright/test';

import { setOffline } from './device';
import { API_URL } from './environment';
import { setFontScale } from './fontScale';

// The areas that a phone's status bar and home indicator cover.
const NOTCHED_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  width: number;
  height: number;
  insets: typeof NOTCHED_INSETS;
  fontScale: number;
}

const STANDARD_VARIANT: Variant = {
  name: 'light-390',
  colorScheme: 'light',
  width: 390,
  height: 844,
  insets: NOTCHED_INSETS,
  fontScale: 1,
};
const DARK_VARIANT: Variant = { ...STANDARD_VARIANT, name: 'dark-390', colorScheme: 'dark' };
const ALL_VARIANTS: Variant[] = [
  STANDARD_VARIANT,
  DARK_VARIANT,
  { ...STANDARD_VARIANT, name: 'light-320', width: 320, height: 568, insets: SMALL_PHONE_INSETS },
  { ...STANDARD_VARIANT, name: 'light-430', width: 430, height: 932 },
  { ...STANDARD_VARIANT, name: 'large-text', fontScale: 2 },
];

const isQuickRun = process.env.SCREENSHOTS === 'quick';

/** Sheets and image fades are animated in JavaScript, which Playwright cannot fast-forward. */
const ANIMATION_DURATION_MS = 450;
const AXE_TIMEOUT_MS = 30_000;

async function listSeriousAxeViolations(page: Page): Promise<string[]> {
  // The pages have no frames, so legacy mode gives the same result without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 240)}`));
}

/** Polls, because axe reports a toast that is fading in or out as text with low contrast. */
export async function expectNoSeriousAxeViolations(page: Page): Promise<void> {
  await expect
    .configure({ soft: true })
    .poll(() => listSeriousAxeViolations(page), {
      message: `axe violations on ${page.url()}`,
      timeout: AXE_TIMEOUT_MS,
    })
    .toEqual([]);
}

// An override lasts as long as its session, so each page keeps one.
const devToolsSessions = new WeakMap<Page, CDPSession>();

async function getDevToolsSession(page: Page): Promise<CDPSession> {
  const session = devToolsSessions.get(page) ?? (await page.context().newCDPSession(page));
  devToolsSessions.set(page, session);
  return session;
}

async function waitUntilSettled(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

async function applyVariant(
  page: Page,
  { colorScheme, width, height, insets, fontScale }: Variant,
): Promise<void> {
  const session = await getDevToolsSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await setFontScale(page, fontScale);
  await waitUntilSettled(page);
}

/** Saves `screenshots/<name>.<variant>.png` for each variant, and runs axe in both schemes. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // An image starts to fade in once it has loaded, which the first variant then waits for.
  await waitUntilSettled(page);
  for (const variant of isQuickRun ? [STANDARD_VARIANT] : ALL_VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({ path: `screenshots/${name}.${variant.name}.png` });
    if (!isQuickRun && [STANDARD_VARIANT, DARK_VARIANT].includes(variant))
      await expectNoSeriousAxeViolations(page);
  }
  if (!isQuickRun) await applyVariant(page, STANDARD_VARIANT);
}

/** Reloads without the cached responses, which would otherwise hide the loading and error states. */
async function reloadWithoutCache(page: Page): Promise<void> {
  await page.evaluate(() => sessionStorage.setItem('dropsApiCache', 'true'));
  await page.reload();
}

function dropApiCacheOnRequest(): void {
  if (location.protocol !== 'http:' || !sessionStorage.getItem('dropsApiCache')) return;
  sessionStorage.removeItem('dropsApiCache');
  const persistedState = JSON.parse(localStorage.getItem('persist:root') ?? '{}');
  localStorage.setItem('persist:root', JSON.stringify({ account: persistedState.account }));
}

function failRequest(route: Route): Promise<void> {
  return route.fulfill({
    status: 500,
    headers: { 'Access-Control-Allow-Origin': '*' },
    json: {
      code: 'internal_error',
      message: 'Something went wrong on our side. Please try again.',
    },
  });
}

function matchApiPath(apiPath: string): (url: URL) => boolean {
  return (url) => url.origin === API_URL && url.pathname === apiPath;
}

/** Answers every later request to `apiPath` with a server error. */
export async function failApiPath(page: Page, apiPath: string): Promise<void> {
  await page.route(matchApiPath(apiPath), failRequest);
}

/** Captures the open screen offline, then while `apiPath` is pending and after it has failed. */
export async function captureRequestStates(
  page: Page,
  name: string,
  apiPath: string,
): Promise<void> {
  await setOffline(page, true);
  await captureScreen(page, `${name}-offline`);
  await setOffline(page, false);

  const matchesPath = matchApiPath(apiPath);
  await page.addInitScript(dropApiCacheOnRequest);

  await page.route(matchesPath, () => undefined);
  await reloadWithoutCache(page);
  await page.getByLabel('Loading').first().waitFor();
  await captureScreen(page, `${name}-loading`);

  await page.route(matchesPath, failRequest);
  await reloadWithoutCache(page);
  await page.getByRole('button', { name: 'Retry' }).first().waitFor();
  await captureScreen(page, `${name}-error`);

  await page.unroute(matchesPath);
  await page.reload();
}
