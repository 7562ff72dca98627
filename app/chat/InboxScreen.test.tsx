import { act, fireEvent, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { toast } from 'sonner-native';

import { buildConversation, buildMessage } from '@/dev/api-stand-in/chat';
import type { ConversationSummary } from '@/services/api/generated';
import { selectConversations } from '@/stores/chatSelectors';
import { receiveSocketEvent } from '@/stores/socketEventActions';
import { apiStandIn } from '@/test/apiStandIn';
import { renderScreen } from '@/test/renderScreen';

import { InboxScreen } from './InboxScreen';

function addConversation(changes: Partial<ConversationSummary> = {}, body = 'See you at ten') {
  const conversation = buildConversation(changes);
  apiStandIn.state.chat.conversations.push(conversation);
  apiStandIn.state.chat.messages.push(buildMessage({ conversationId: conversation.id, body }));
}

async function runArchiveAction() {
  const row = await screen.findByRole('button', { name: /^Marta/ });
  await act(async () => {
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'toggleArchived' } });
  });
}

test('says that there are no messages', async () => {
  await renderScreen(InboxScreen);

  expect(await screen.findByRole('heading', { name: 'No messages' })).toBeOnTheScreen();
});

test('opens the chat of a row', async () => {
  addConversation();
  const { navigate } = await renderScreen(InboxScreen);

  await userEvent.press(await screen.findByRole('button', { name: /^Marta.*See you at ten/ }));

  expect(navigate).toHaveBeenCalledWith('Chat', { conversationId: 'conversation-1' });
});

test('badges the Archived toggle with unread archived messages', async () => {
  addConversation({ isArchived: true, unreadCount: 3 });

  await renderScreen(InboxScreen);

  const toggle = screen.getByRole('tab', { name: 'Archived' });
  expect(await within(toggle).findByText('3')).toBeOnTheScreen();
});

test('archives a chat with the screen-reader action', async () => {
  addConversation();
  await renderScreen(InboxScreen);

  await runArchiveAction();
  await userEvent.press(screen.getByRole('tab', { name: 'Archived' }));

  expect(await screen.findByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
});

test('brings an archived chat back on Undo', async () => {
  addConversation();
  await renderScreen(InboxScreen);
  await runArchiveAction();
  await waitFor(() => expect(toast).toHaveBeenCalled());
  const undoAction = jest.mocked(toast).mock.calls[0]?.[1]?.action as { onClick: () => void };

  await act(async () => undoAction.onClick());

  expect(await screen.findByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
});

test('keeps a chat whose archiving fails', async () => {
  addConversation();
  apiStandIn.fail('PATCH /conversations/:id', 500, { message: 'Try again.' });
  await renderScreen(InboxScreen);

  await runArchiveAction();

  await waitFor(() => expect(toast.error).toHaveBeenCalledWith('Try again.'));
  expect(await screen.findByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
});

describe('a new message', () => {
  async function receiveMessageInOlderChat() {
    addConversation({ id: 'conversation-1' }, 'Newer');
    addConversation({ id: 'conversation-2' }, 'Older');
    const { store } = await renderScreen(InboxScreen);
    await screen.findByText('Older');
    const message = buildMessage({ conversationId: 'conversation-2', sequence: 2, body: 'Newest' });

    await act(async () => store.dispatch(receiveSocketEvent({ type: 'message.new', ...message })));
    return store;
  }

  test('shows as unread in its row', async () => {
    await receiveMessageInOlderChat();

    expect(await screen.findByRole('button', { name: /1 unread, Newest/ })).toBeOnTheScreen();
  });

  test('moves its chat to the top', async () => {
    const store = await receiveMessageInOlderChat();

    expect(selectConversations(store.getState())[0]?.id).toBe('conversation-2');
  });

  test('does not refetch the inbox', async () => {
    await receiveMessageInOlderChat();

    await screen.findByText('Newest');
    expect(apiStandIn.getRequests('GET /conversations')).toHaveLength(1);
  });
});
