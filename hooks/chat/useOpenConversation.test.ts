import { act } from '@testing-library/react-native';

import { buildConversation } from '@/dev/api-stand-in/chat';
import { chatApi } from '@/services/api/chat';
import { networkChanged } from '@/stores/connectivitySlice';
import { apiStandIn } from '@/test/apiStandIn';
import { renderHookWithProviders } from '@/test/renderScreen';

import { useOpenConversation } from './useOpenConversation';

test('opens a new conversation about a listing', async () => {
  const { result, navigate } = await renderHookWithProviders(useOpenConversation);

  await act(() => result.current.openConversation({ listingId: 'listing-1' }));

  expect(navigate).toHaveBeenCalledWith('Chat', { conversationId: 'conversation-1' });
});

test('opens the cached conversation of a trip while offline', async () => {
  apiStandIn.state.chat.conversations.push(buildConversation({ bookingId: 'booking-1' }));
  const { result, navigate, store } = await renderHookWithProviders(useOpenConversation);
  await store.dispatch(chatApi.endpoints.listInboxPages.initiate({ archived: false }));
  store.dispatch(networkChanged(false));

  await act(() => result.current.openConversation({ bookingId: 'booking-1' }));

  expect(navigate).toHaveBeenCalledWith('Chat', { conversationId: 'conversation-1' });
});
