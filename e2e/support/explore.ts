import type { Locator, Page } from '@playwright/test';

import type { SearchPage } from '@/services/api/generated';
import { formatCalendarDate } from '@/utils/calendarDates';

import type { TestUser } from './users';

export const SPLIT = { lat: 43.5089, lng: 16.4392 };
export const MIAMI = { lat: 25.7743, lng: -80.1937 };

/** Searches from Explore for `query`, and picks the match that is described by `description`. */
export async function searchPlace(page: Page, query: string, description: string): Promise<void> {
  await page.getByRole('button', { name: 'Change place' }).click();
  await page.getByRole('textbox', { name: 'Town or address' }).fill(query);
  await page.getByRole('button', { name: description }).first().click();
}

export function getCalendarDay(page: Page, date: string): Locator {
  const options = { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' } as const;
  return page.getByRole('button', { name: formatCalendarDate(date, options, 'en-US') });
}

/** Picks a range on the open Choose dates screen and confirms it. */
export async function chooseDates(page: Page, startDate: string, endDate: string): Promise<void> {
  await page.getByRole('heading', { name: 'Choose dates' }).waitFor();
  await getCalendarDay(page, startDate).click();
  await getCalendarDay(page, endDate).click();
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Returns the text part of a result card, which opens the listing. */
export function getResultCard(page: Page, title: string): Locator {
  return page.getByRole('link', { name: title });
}

export async function findListingId(
  user: TestUser,
  point: typeof SPLIT,
  title: string,
): Promise<string> {
  const { items } = await user.api.get<SearchPage>('/listings', { ...point, sort: 'rating' });
  const listing = items.find((item) => item.title === title);
  if (!listing) throw new Error(`No listing titled "${title}" near ${point.lat}, ${point.lng}`);
  return listing.id;
}
