import type { Page } from '@playwright/test';

import { LICENCE_PATH, type ApiClient } from './api';
import { chooseFiles, pickDateTime } from './device';
import { readSignInCode } from './users';

export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('6-digit code').waitFor();
}

export async function signInWithCode(page: Page, api: ApiClient, email: string): Promise<void> {
  await requestCode(page, email);
  await page.getByLabel('6-digit code').fill(await readSignInCode(api, email));
}

export async function addLicencePhoto(page: Page, buttonName: string): Promise<void> {
  const upload = page.waitForResponse(
    (response) => response.url().endsWith('/images') && response.request().method() === 'POST',
  );
  await chooseFiles(page, () => page.getByRole('button', { name: buttonName }).click(), [
    LICENCE_PATH,
  ]);
  await upload;
  await page.getByRole('progressbar', { name: /^Uploading/ }).waitFor({ state: 'detached' });
}

export async function completeProfileSetup(page: Page, birthDate: string): Promise<void> {
  await page.getByLabel('Full name').fill('Alex Morgan');
  await page.getByLabel('Phone number').fill('+1 305 555 0123');
  await pickDateTime(page, 'Date of birth', birthDate);
  await addLicencePhoto(page, 'Add driver’s licence');
  await page.getByRole('button', { name: 'Finish and explore' }).click();
}
