import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import type { Locator, Page } from '@playwright/test';
import { WebSocket } from 'ws';

import type {
  ChatMessagePage,
  ConversationSummary,
  SendMessageFrame,
  SocketFrames,
} from '@/services/api/generated';

import { API_URL } from './environment';
import type { TestUser } from './users';

const SWIPE_STEP_COUNT = 8;

export async function openConversation(renter: TestUser, listingId: string): Promise<string> {
  return (await renter.api.post<ConversationSummary>('/conversations', { listingId })).id;
}

/** Sends each text over a socket of its own user, and waits for the acks. */
export async function sendMessages(sender: TestUser, conversationId: string, ...bodies: string[]) {
  const socket = new WebSocket(`${API_URL.replace('http', 'ws')}/ws`, {
    headers: { Authorization: `Bearer ${sender.token}` },
  });
  const frames = on(socket, 'message');
  await once(socket, 'open');
  for (const body of bodies) {
    const frame = { type: 'message.send', clientId: randomUUID(), conversationId, body } as const;
    socket.send(JSON.stringify(frame satisfies SendMessageFrame));
  }
  let ackCount = 0;
  for await (const [data] of frames) {
    const frame = JSON.parse(String(data)) as SocketFrames['server'];
    if (frame.type === 'error') throw new Error(`message.send was refused: ${frame.code}`);
    if (frame.type === 'message.ack' && ++ackCount === bodies.length) break;
  }
  socket.close();
}

/** Lists the stored messages, oldest first. */
export async function listMessages(user: TestUser, conversationId: string) {
  const url = `/conversations/${conversationId}/messages`;
  return (await user.api.get<ChatMessagePage>(url, { afterSequence: 0 })).items;
}

export async function typeAndSend(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export function getInboxRow(page: Page, firstName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${firstName},`) });
}

/** Drags `row` to the left with a finger, and returns the function that lifts the finger. */
export async function startSwipe(row: Locator, distance = 160): Promise<() => Promise<unknown>> {
  await row.waitFor();
  const box = (await row.boundingBox())!;
  const session = await row.page().context().newCDPSession(row.page());
  for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
    const x = box.x + box.width - 40 - (distance * step) / SWIPE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y: box.y + box.height / 2 }],
    });
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function swipeLeft(row: Locator): Promise<void> {
  const liftFinger = await startSwipe(row);
  await liftFinger();
}

/** Waits until the app has written `text` to its storage, from where a cold start reads it. */
export async function waitUntilStored(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (value) => localStorage.getItem('persist:root')?.includes(value),
    text,
  );
}
