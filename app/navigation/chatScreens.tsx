import { Stack } from './stack';
import type { LinkPaths } from './types';

export type ChatParamList = {
  Chat: { conversationId: string };
};

export const chatLinks: LinkPaths<ChatParamList> = {
  Chat: 'chat/:conversationId',
};

export const chatScreens = <Stack.Group>{null}</Stack.Group>;
