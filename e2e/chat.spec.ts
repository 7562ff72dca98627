import { confirmBooking } from './support/bookings';
import {
  getInboxRow,
  listMessages,
  openConversation,
  sendMessages,
  swipeLeft,
  typeAndSend,
  waitUntilStored,
} from './support/chat';
import { choosePhotos, setOffline } from './support/device';
import { expect, test as base, type TestUser } from './support/fixtures';
import { createLiveListing } from './support/listings';

interface Parties {
  owner: TestUser;
  renter: TestUser;
  listingId: string;
}

const test = base.extend<{ parties: Parties }>({
  parties: async ({ createUser }, use) => {
    const [owner, renter] = await Promise.all([
      createUser({ fullName: 'Marta Reyes', isOwner: true }),
      createUser({ fullName: 'Sofia Lopez' }),
    ]);
    await use({ owner, renter, listingId: (await createLiveListing(owner)).id });
  },
});

test('Acceptance check 6: the owner receives a phone number masked, in real time', async ({
  parties: { owner, renter, listingId },
  openApp,
  openSecondApp,
}) => {
  const ownerPage = await openSecondApp(owner, '/inbox', { role: 'owner' });
  await expect(ownerPage.getByRole('heading', { name: 'No messages' })).toBeVisible();
  const page = await openApp(renter, `/listings/${listingId}`);

  await page.getByRole('button', { name: 'Message owner' }).click();
  await typeAndSend(page, 'Call me on 305-555-0142');

  await expect(getInboxRow(ownerPage, 'Sofia')).toContainText('Call me on •••••••');
  await getInboxRow(ownerPage, 'Sofia').click();
  await expect(ownerPage.getByText('Contact details are hidden')).toBeVisible();
  await expect(ownerPage.locator('body')).not.toContainText('555-0142');
  await expect(page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('Acceptance check 7: an archived chat stays archived and shows an unread badge', async ({
  parties: { owner, renter, listingId },
  openApp,
}) => {
  const conversationId = await openConversation(renter, listingId);
  await sendMessages(renter, conversationId, 'Is it free on Friday?');
  const page = await openApp(renter, '/inbox');

  await swipeLeft(getInboxRow(page, 'Marta'));
  await expect(page.getByText('Chat with Marta archived')).toBeVisible();
  await sendMessages(owner, conversationId, 'Yes, it is.');

  await expect(page.getByRole('tab', { name: 'Archived' })).toHaveText('Archived1');
  await expect(page.getByRole('heading', { name: 'No messages' })).toBeVisible();
  await page.getByRole('tab', { name: 'Archived' }).click();
  await expect(getInboxRow(page, 'Marta')).toHaveAccessibleName(/1 unread, Yes, it is\./);
});

test('a text and a photo queued offline survive a restart and are sent once', async ({
  parties: { owner, renter, listingId },
  openApp,
}) => {
  const conversationId = await openConversation(renter, listingId);
  await sendMessages(owner, conversationId, 'Where are you?');
  const page = await openApp(renter, `/chat/${conversationId}`);
  await waitUntilStored(page, 'listInboxPages');
  await expect(page.getByText('Where are you?')).toBeVisible();
  await setOffline(page, true);
  await choosePhotos(page, () => page.getByRole('button', { name: 'Add a photo' }).click());
  await expect(page.getByRole('button', { name: 'Photo from You' })).toBeVisible();
  await typeAndSend(page, 'At the fuel dock');
  await waitUntilStored(page, 'At the fuel dock');

  await page.reload();
  await expect(page.getByText('Sending', { exact: true })).toHaveCount(2);
  await setOffline(page, false);

  await expect(page.getByRole('img', { name: 'Sent' })).toHaveCount(2);
  expect(await listMessages(owner, conversationId)).toMatchObject([
    { body: 'Where are you?' },
    { body: '', imageUrl: expect.stringMatching(/^\/images\//) },
    { body: 'At the fuel dock' },
  ]);
});

test('results, an unopened chat and a trip’s address are readable after an offline cold start', async ({
  parties: { owner, renter, listingId },
  openApp,
  getServerDate,
}) => {
  await confirmBooking(owner, renter, listingId, await getServerDate(10), await getServerDate(12));
  const conversationId = await openConversation(renter, listingId);
  await sendMessages(owner, conversationId, 'The gate code is on the key tag.', 'Safe travels!');
  const page = await openApp(renter, '/explore');
  for (const text of ['searchListingPages', 'The gate code', '100 Biscayne Boulevard']) {
    await waitUntilStored(page, text);
  }

  await setOffline(page, true);
  await page.reload();

  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(page.getByRole('link', { name: /day/ }).first()).toBeVisible();
  await page.getByRole('tab', { name: /^Inbox/ }).click();
  await getInboxRow(page, 'Marta').click();
  await expect(page.getByText('The gate code is on the key tag.')).toBeVisible();
  await page.getByRole('button', { name: 'View trip' }).click();
  await expect(page.getByText('100 Biscayne Boulevard, Miami')).toBeVisible();
});

test('an open chat follows its booking without a refresh', async ({
  parties: { owner, renter, listingId },
  openApp,
  getServerDate,
}) => {
  const page = await openApp(renter, `/chat/${await openConversation(renter, listingId)}`);
  await expect(page.getByRole('button', { name: 'Book' })).toBeVisible();

  await confirmBooking(owner, renter, listingId, await getServerDate(10), await getServerDate(12));

  await expect(page.getByText('· Confirmed')).toBeVisible();
});

test('a long chat opens at its end and loads earlier pages on scrolling', async ({
  parties: { owner, renter, listingId },
  openApp,
}) => {
  const conversationId = await openConversation(renter, listingId);
  const bodies = Array.from({ length: 70 }, (_, index) => `Note ${index + 1}`);
  await sendMessages(owner, conversationId, ...bodies);
  const page = await openApp(renter, `/chat/${conversationId}`);
  await expect(page.getByText('Note 70')).toBeInViewport();

  await page.mouse.move(195, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();

  await expect(page.getByText('Note 70')).toHaveCount(0);
});
