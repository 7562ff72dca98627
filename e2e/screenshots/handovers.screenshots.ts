import type { Page } from '@playwright/test';

import type { BookingDetail, BookingPage } from '@/services/api/generated';

import { decideDispute } from '../support/admin';
import { AS_OWNER } from '../support/app';
import { pressButton } from '../support/buttons';
import { choosePhotos, pickDateTime, setDeviceSetting, setOffline } from '../support/device';
import { expect, test, type TestUser } from '../support/fixtures';
import {
  createCompletedTrip,
  createImminentTrip,
  getMiamiTime,
  noteDamage,
  photographSides,
} from '../support/handovers';
import { captureRequestStates, captureScreen, failApiPath } from '../support/screenshots';

/** Waits for `text`, scrolls it to the middle of the screen, and captures the screen. */
async function captureAt(page: Page, text: string | RegExp, name: string): Promise<void> {
  const element = page.getByText(text).filter({ visible: true }).last();
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await captureScreen(page, `handovers/${name}`);
}

async function findSeedTrip(owner: TestUser, title: string, renterName: string) {
  const { items } = await owner.api.get<BookingPage>('/bookings', {
    role: 'owner',
    segment: 'past',
    limit: 100,
  });
  const trip = items.find(
    ({ listing, otherParty }) => listing.title === title && otherParty.firstName === renterName,
  );
  return owner.api.get<BookingDetail>(`/bookings/${trip?.id}`);
}

test('check-in and check-out', async ({ createUser, openApp }) => {
  const { renter, bookingId } = await createImminentTrip(createUser);
  const page = await openApp(renter, `/trips/${bookingId}/handover/checkout`);
  await captureAt(page, 'Check-out isn’t open', 'closed');
  await page.goto(`/trips/${bookingId}/comparison`);
  await captureAt(page, 'No photos yet', 'comparison-empty');

  await pressButton(page, 'View trip');
  await pressButton(page, 'Start check-in');
  await captureAt(page, 'Photograph every side', 'check-in');
  await setDeviceSetting(page, 'isCameraDenied', true);
  await pressButton(page, 'Open camera');
  await captureAt(page, 'Open Settings', 'camera-denied');
  await setDeviceSetting(page, 'isCameraDenied', false);
  await photographSides(page);
  await expect(page.getByRole('button', { name: 'Confirm check-in' })).toBeEnabled();
  await pressButton(page, 'Interior');
  await captureScreen(page, 'handovers/camera');
  await setOffline(page, true);
  await pressButton(page, 'Take photo');
  await expect(page.getByRole('radio', { name: 'Interior, taken' })).toBeVisible();
  await pressButton(page, 'Done');
  await pressButton(page, 'Confirm check-in');
  await captureAt(page, 'Upload failed', 'check-in-upload-failed');
  await setOffline(page, false);
  await pressButton(page, 'Retry Interior photo');
  await page.getByRole('tab', { name: 'Full' }).click();
  await page.getByLabel('Odometer').fill('48210');
  await captureAt(page, 'Odometer', 'check-in-readings');
  await noteDamage(page, 'Rear', 'Scuff on the bumper, right corner');
  await captureAt(page, 'Where is it?', 'check-in-damage');
  await pressButton(page, 'Confirm check-in');
  await captureAt(page, 'Handover photos', 'trip-checked-in');

  await pressButton(page, 'Start check-out');
  await captureAt(page, 'Take the same photos again', 'check-out');
  await pressButton(page, 'Left side');
  await captureScreen(page, 'handovers/camera-overlay');
});

test('boat check-in', async ({ createUser, openApp }) => {
  const { renter, bookingId } = await createImminentTrip(createUser, { kind: 'boat' });
  const page = await openApp(renter, `/trips/${bookingId}/handover/checkin`);
  await captureAt(page, 'Photograph every side', 'check-in-boat');
  await captureRequestStates(page, 'handovers/check-in', `/bookings/${bookingId}/handovers`);
});

test('dispute', async ({ createUser, openApp, openSecondApp }) => {
  const { owner, renter, bookingId } = await createCompletedTrip(createUser);
  const page = await openApp(owner, `/trips/${bookingId}/report`, AS_OWNER);
  await captureAt(page, 'What kind of problem?', 'report');
  await pressButton(page, 'Send report');
  await captureAt(page, 'Choose the kind of problem.', 'report-invalid');
  await page.getByRole('radio', { name: 'Damage' }).click();
  await page
    .getByLabel('What happened?')
    .fill('The rear bumper has a deep scratch that needs a respray.');
  await choosePhotos(page, () => pressButton(page, 'Library'), 2);
  await page.getByRole('button', { name: 'Remove Photo 2' }).waitFor();
  await page.getByLabel('Amount you’re asking for').fill('150');
  await captureAt(page, 'What happens next', 'report-filled');
  await pressButton(page, 'Send report');
  await captureAt(page, 'Waiting for Sofia', 'dispute-waiting');

  const renterPage = await openSecondApp(renter, `/trips/${bookingId}`);
  await captureAt(renterPage, 'Your answer is needed', 'trip-disputed');
  await pressButton(renterPage, 'Give your side');
  await captureAt(renterPage, 'Daniel reported a problem', 'dispute-answer-needed');
  await renterPage.getByLabel('What happened?').fill('I noted it myself. A polish will remove it.');
  await captureAt(renterPage, 'What happened?', 'dispute-answer');
  await pressButton(renterPage, 'Send your answer');
  await expect(renterPage.getByText('You answered')).toBeVisible();
  const note =
    'The scratch is new, but the photos show that it is shallow. We award the cost of a polish.';
  await decideDispute(bookingId, { depositAward: '80', note });
  await captureAt(page, 'Our decision', 'dispute-decided');
  await captureRequestStates(page, 'handovers/dispute', `/bookings/${bookingId}/dispute`);
});

test('writing a review', async ({ createUser, openApp }) => {
  const { owner, renter, listingId, bookingId } = await createCompletedTrip(createUser);
  const page = await openApp(renter, `/listings/${listingId}/reviews`);
  await captureAt(page, 'No reviews yet', 'listing-reviews-empty');
  await page.goto(`/trips/${bookingId}/review`);
  await captureAt(page, 'Tap a star', 'review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review').fill('Clean, quiet and easy to pick up.');
  await captureAt(page, 'Good', 'review-filled');
  await pressButton(page, 'Send review');
  await captureAt(page, /Only you can see this/, 'trip-review-hidden');
  await owner.api.post(`/bookings/${bookingId}/reviews`, {
    stars: 5,
    text: 'Welcome back any time.',
  });
  await captureAt(page, 'Welcome back any time.', 'trip-reviews-published');
});

test('profile with a long name and no reviews', async ({ createUser, openApp }) => {
  const owner = await createUser({ fullName: 'Maximiliana-Alexandrina Reyes', isOwner: true });
  const page = await openApp(await createUser(), `/users/${owner.id}`);
  await captureAt(page, 'No reviews yet', 'profile-empty');
});

test('records of a listing', async ({ signInAs, openApp }) => {
  const owner = await signInAs('owner@example.com');
  const { id, listingId, checkedInAt, otherParty } = await findSeedTrip(
    owner,
    'Aldren Meridian sedan',
    'Hannah',
  );
  const page = await openApp(owner, `/trips/${id}/comparison`, AS_OWNER);
  await captureAt(page, 'Distance driven', 'comparison');
  await captureAt(page, 'Left side', 'comparison-pairs');

  await page.goto(`/my-listings/${listingId}/damage`);
  await captureAt(page, 'Mark repaired', 'damage-records');
  await page.getByRole('tab', { name: 'Repaired' }).click();
  await captureAt(page, 'No repairs yet', 'damage-records-empty');

  await page.goto(`/my-listings/${listingId}/lookup`);
  await captureAt(page, 'Got a toll or a fine?', 'lookup');
  await pickDateTime(page, 'Date', getMiamiTime(checkedInAt ?? '').date);
  await pickDateTime(page, 'Time', '17:42');
  await pressButton(page, 'Look it up');
  await captureAt(page, 'Hannah had it', 'lookup-match');
  await pickDateTime(page, 'Time', '06:15');
  await pressButton(page, 'Look it up');
  await captureAt(page, 'Nobody had it', 'lookup-nobody');
  await failApiPath(page, `/listings/${listingId}/booking-at-time`);
  await pickDateTime(page, 'Time', '07:15');
  await pressButton(page, 'Look it up');
  await captureAt(page, 'Something went wrong', 'lookup-error');

  await page.goto(`/listings/${listingId}`);
  await captureAt(page, /Exactly like the photos/, 'listing-reviews-section');
  await page.goto(`/listings/${listingId}/reviews`);
  await captureAt(page, /Exactly like the photos/, 'listing-reviews');
  await page.goto(`/users/${otherParty.id}`);
  await captureAt(page, 'Licence verified', 'profile-renter');
  await page.getByRole('button', { name: 'View Marta’s profile' }).first().click();
  await captureAt(page, 'As an owner', 'profile-owner');
});
