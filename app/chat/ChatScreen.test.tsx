import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/types';
import { ChatConnection } from '@/components/chat/ChatConnection';
import * as bubbleModule from '@/components/chat/MessageBubble';
import { buildConversation, buildMessage } from '@/dev/api-stand-in/chat';
import { addMessages } from '@/services/api/chat';
import type { ChatMessage, ConversationSummary } from '@/services/api/generated';
import { selectChatDraft } from '@/stores/chatDraftsSlice';
import { networkChanged } from '@/stores/connectivitySlice';
import { apiStandIn } from '@/test/apiStandIn';
import { startEchoServer } from '@/test/echoServer';
import { renderScreen } from '@/test/renderScreen';

import { ChatScreen } from './ChatScreen';

function ConnectedChatScreen(props: RootScreenProps<'Chat'>) {
  return (
    <>
      <ChatConnection />
      <ChatScreen {...props} />
    </>
  );
}

async function openChat(messages: ChatMessage[] = [], changes: Partial<ConversationSummary> = {}) {
  apiStandIn.state.chat.conversations.push(buildConversation(changes));
  apiStandIn.state.chat.messages.push(...messages);
  const server = await startEchoServer();
  const context = await renderScreen(ConnectedChatScreen, {
    params: { conversationId: 'conversation-1' },
    device: { createWebSocket: server.createWebSocket },
  });
  await waitFor(() => expect(server.connectionCount).toBe(1));
  await screen.findByText('Belmar 38 with skipper');
  return { ...context, server };
}

async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

test('replaces a sent phone number with the masked text and its explanation', async () => {
  await openChat();

  await sendText('Call 305-555-0142');

  expect(await screen.findByText('Call •••••••')).toBeOnTheScreen();
  expect(screen.getByText(/Contact details are hidden/)).toBeOnTheScreen();
  expect(screen.queryByText('Call 305-555-0142')).toBeNull();
});

test('shows a read tick when the other party reads', async () => {
  const { server } = await openChat([buildMessage({ senderId: 'user-1' })]);
  await screen.findByRole('img', { name: 'Sent' });
  apiStandIn.state.chat.conversations[0]!.otherReadSequence = 1;

  server.broadcast({
    type: 'message.read',
    conversationId: 'conversation-1',
    readerId: 'owner-1',
    sequence: 1,
    readAt: '2026-03-01T12:05:00Z',
  });

  expect(await screen.findByRole('img', { name: 'Read' })).toBeOnTheScreen();
});

test('marks unread messages as read', async () => {
  await openChat([buildMessage({ sequence: 1 }), buildMessage({ sequence: 2 })], {
    unreadCount: 2,
  });

  await waitFor(() =>
    expect(apiStandIn.getRequests('POST /conversations/:id/read')[0]?.body).toEqual({
      sequence: 2,
    }),
  );
});

test('sends texts and photos queued offline in order', async () => {
  const { server, store } = await openChat();
  await screen.findByLabelText('Message');
  await act(async () => void store.dispatch(networkChanged(false)));
  await sendText('First');
  await userEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  await sendText('Third');

  await act(async () => void store.dispatch(networkChanged(true)));

  await waitFor(() => expect(server.messages).toHaveLength(3));
  const contents = server.messages.map(({ body, imageUrl }) => body || imageUrl);
  expect(contents).toEqual(['First', '/images/image-1', 'Third']);
});

test('deletes the stored copy of a photo once it is sent', async () => {
  const { device } = await openChat();

  await userEvent.press(await screen.findByRole('button', { name: 'Add a photo' }));

  await screen.findByRole('img', { name: 'Sent' });
  expect(device.files.deleteDurableFile).toHaveBeenCalledWith(
    expect.objectContaining({ uri: 'file:///documents/photo.jpg' }),
  );
});

test('shows one message when its ack is lost and it is sent again', async () => {
  const { server } = await openChat();
  server.nextAnswers.push('drop');

  await sendText('Hello');

  await screen.findByRole('img', { name: 'Sent' });
  expect(server.receivedFrames).toHaveLength(2);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('sends the messages behind a refused one', async () => {
  const { server } = await openChat();
  server.nextAnswers.push({ message: 'That didn’t work.', isRetryable: false });

  await sendText('Refused');
  await sendText('Accepted');

  await screen.findByRole('img', { name: 'Sent' });
  expect(screen.getByText('That didn’t work.')).toBeOnTheScreen();
  expect(server.messages.map(({ body }) => body)).toEqual(['Accepted']);
});

test('sends a refused message on Retry', async () => {
  const { server } = await openChat();
  server.nextAnswers.push({ message: 'That didn’t work.', isRetryable: false });
  await sendText('Hello');

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen();
});

test('repeats a rate-limited send by itself', async () => {
  const { server } = await openChat();
  server.nextAnswers.push({ message: 'Too many attempts.', isRetryable: true });

  await sendText('Hello');

  expect(await screen.findByRole('img', { name: 'Sent' })).toBeOnTheScreen();
});

test('marks a photo that the server refuses as not sent', async () => {
  await openChat();
  apiStandIn.fail('POST /images', 422, { message: 'That file is not a photo.' });

  await userEvent.press(await screen.findByRole('button', { name: 'Add a photo' }));

  expect(await screen.findByText('That file is not a photo.')).toBeOnTheScreen();
});

test('catches up on messages missed while the socket was down', async () => {
  const { server } = await openChat([buildMessage({ sequence: 1 })]);
  await screen.findByText('Message 1');

  server.dropConnections();
  apiStandIn.state.chat.messages.push(buildMessage({ sequence: 2 }), buildMessage({ sequence: 3 }));

  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
  expect(screen.getByText('Message 2')).toBeOnTheScreen();
});

test('reconnects when the app returns to the foreground', async () => {
  const { server } = await openChat();
  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);

  await act(async () => {
    listeners.forEach((listener) => listener('background'));
    listeners.forEach((listener) => listener('active'));
  });

  await waitFor(() => expect(server.connectionCount).toBe(2));
});

test.each([
  [2000, true],
  [2001, false],
])('counts %i emoji as sendable: %s', async (emojiCount, isSendable) => {
  await openChat();

  fireEvent.changeText(await screen.findByLabelText('Message'), '🚤'.repeat(emojiCount));

  expect(screen.getByRole('button', { name: 'Send', disabled: !isSendable })).toBeOnTheScreen();
});

test('keeps unsent text as a draft when the chat closes', async () => {
  const { store } = await openChat();
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Half a thought');

  await screen.unmountAsync();

  expect(selectChatDraft(store.getState(), 'conversation-1')).toBe('Half a thought');
});

test('renders no message again while the user types', async () => {
  const renderBubble = jest.spyOn(bubbleModule, 'MessageBubble');
  await openChat([buildMessage()]);
  await screen.findByText('Message 1');
  const renderCount = renderBubble.mock.calls.length;

  await userEvent.type(screen.getByLabelText('Message'), 'Hello');

  expect(renderCount).toBeGreaterThan(0);
  expect(renderBubble).toHaveBeenCalledTimes(renderCount);
});

test('mounts only a screenful of 5,000 messages', async () => {
  const { store } = await openChat([buildMessage()]);
  await screen.findByText('Message 1');
  const messages = Array.from({ length: 5000 }, (_, index) =>
    buildMessage({ sequence: index + 1 }),
  );

  await act(async () => void store.dispatch(addMessages('conversation-1', messages)));

  const mountedCount = screen.getAllByText(/^Message \d+$/).length;
  expect(mountedCount).toBeGreaterThan(1);
  expect(mountedCount).toBeLessThan(60);
});

test('replaces the composer with a notice after a block', async () => {
  await openChat();
  apiStandIn.override('PUT /me/blocks/owner-1', () => {
    apiStandIn.state.chat.conversations[0]!.restriction = 'blocked_by_you';
  });

  await userEvent.press(screen.getByRole('button', { name: 'Chat options' }));
  await userEvent.press(screen.getByRole('button', { name: 'Block Marta' }));
  await userEvent.press(screen.getByRole('button', { name: 'Block' }));

  expect(await screen.findByText('You blocked Marta.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('opens the trip from the header of a booked chat', async () => {
  const booking = { state: 'confirmed', startDate: '2027-03-12', endDate: '2027-03-15' } as const;
  const { navigate } = await openChat([], { bookingId: 'booking-1', booking });

  await userEvent.press(screen.getByRole('button', { name: 'View trip' }));

  expect(navigate).toHaveBeenCalledWith('TripDetail', { bookingId: 'booking-1' });
});
