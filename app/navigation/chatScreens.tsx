import { ChatScreen } from '@/app/chat/ChatScreen';

import { Stack } from './stack';
import type { LinkPaths } from './types';

export type ChatParamList = {
  Chat: { conversationId: string };
};

export const chatLinks: LinkPaths<ChatParamList> = {
  Chat: 'chat/:conversationId',
};

export const chatScreens = (
  <Stack.Group>
    <Stack.Screen name="Chat" component={ChatScreen} />
  </Stack.Group>
);
