import {
  getInboxRow,
  openConversation,
  sendMessages,
  startSwipe,
  typeAndSend,
} from '../support/chat';
import { setOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createLiveListing } from '../support/listings';
import { captureRequestStates, captureScreen } from '../support/screenshots';

const LONG_TITLE =
  'Aldren Meridian executive sedan with panoramic roof, child seat and airport pickup';

test('inbox', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('renter@example.com'), '/inbox');
  await getInboxRow(page, 'Marta').waitFor();
  await captureScreen(page, 'chat/inbox');

  await page.getByRole('tab', { name: 'Archived' }).click();
  await getInboxRow(page, 'Andre').waitFor();
  await captureScreen(page, 'chat/inbox-archived');

  await page.getByRole('tab', { name: 'Active' }).click();
  const liftFinger = await startSwipe(getInboxRow(page, 'Daniel'));
  await captureScreen(page, 'chat/inbox-swipe');
  await liftFinger();
  await page.getByText('Undo').waitFor();
  await page.screenshot({ path: 'screenshots/chat/inbox-undo.light-390.png' });
  await page.getByText('Undo').click();
  await getInboxRow(page, 'Daniel').waitFor();

  await captureRequestStates(page, 'chat/inbox', '/conversations');
});

test('empty inbox', async ({ createUser, openApp }) => {
  const page = await openApp(await createUser(), '/inbox');
  await page.getByRole('heading', { name: 'No messages' }).waitFor();
  await captureScreen(page, 'chat/inbox-empty');

  await page.getByRole('tab', { name: 'Archived' }).click();
  await page.getByRole('heading', { name: 'No archived messages' }).waitFor();
  await captureScreen(page, 'chat/inbox-archived-empty');
});

test('chat', async ({ signInAs, openApp }) => {
  const page = await openApp(await signInAs('renter@example.com'), '/inbox');
  await getInboxRow(page, 'Marta').click();
  await page.getByText('Great, call me on').waitFor();
  await captureScreen(page, 'chat/chat');

  await page.getByRole('button', { name: 'Photo from Marta' }).click();
  await captureScreen(page, 'chat/photo');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Chat options' }).click();
  await captureScreen(page, 'chat/menu');
  await page.getByRole('button', { name: 'Block Marta' }).click();
  await captureScreen(page, 'chat/block');
  await page.getByRole('button', { name: 'Cancel' }).click();

  const conversationId = page.url().split('/').at(-1);
  await captureRequestStates(page, 'chat/chat', `/conversations/${conversationId}/messages`);
});

test('new, long, queued, failed and blocked chat', async ({ createUser, openApp }) => {
  const owner = await createUser({ fullName: 'Maximiliana-Alexandrina Reyes', isOwner: true });
  const renter = await createUser();
  const listing = await createLiveListing(owner, { title: LONG_TITLE.slice(0, 80) });
  const conversationId = await openConversation(renter, listing.id);
  const page = await openApp(renter, `/chat/${conversationId}`);
  await page.getByRole('heading', { name: 'Say hello' }).waitFor();
  await captureScreen(page, 'chat/chat-empty');

  await sendMessages(owner, conversationId, `https://example.com/${'directions'.repeat(9)}`);
  await page.getByRole('textbox', { name: 'Message' }).fill('A very long question. '.repeat(92));
  await captureScreen(page, 'chat/chat-too-long');

  await setOffline(page, true);
  await typeAndSend(page, 'Could we stop for a swim?');
  await captureScreen(page, 'chat/chat-queued');

  await renter.api.put(`/me/blocks/${owner.id}`);
  await setOffline(page, false);
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'chat/chat-blocked');
});
