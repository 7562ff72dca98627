import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '@/app/navigation/types';
import { ChatFooter } from '@/components/chat/ChatFooter';
import { ChatListingBar } from '@/components/chat/ChatListingBar';
import { ChatMenu } from '@/components/chat/ChatMenu';
import { ChatSkeleton } from '@/components/chat/ChatSkeletons';
import { MaskingNote } from '@/components/chat/MaskingNote';
import { MessageList } from '@/components/chat/MessageList';
import { BackHeader, EmptyState, QueryView, Screen, ScrollBody } from '@/components/ui';
import { chatStrings } from '@/constants/strings/chat';
import { useChat } from '@/hooks/chat/useChat';
import type { ConversationSummary } from '@/services/api/generated';

function EmptyChat({ conversation }: { conversation: ConversationSummary }) {
  return (
    <ScrollBody>
      <EmptyState
        icon="message-outline"
        title={chatStrings.firstMessageTitle(conversation.otherUser.firstName)}
        message={chatStrings.firstMessageHint}
      />
      {conversation.masksContacts && <MaskingNote />}
    </ScrollBody>
  );
}

export function ChatScreen({ route }: RootScreenProps<'Chat'>) {
  const { conversationId } = route.params;
  // A notification for another chat changes the parameter of this screen. The route has no `getId`,
  // because that reorders the stack, which the native stack does not support.
  return <Chat key={conversationId} conversationId={conversationId} />;
}

function Chat({ conversationId }: { conversationId: string }) {
  const { conversation, query, olderMessages } = useChat(conversationId);
  const { bottom: bottomInset } = useSafeAreaInsets();

  const header = (
    <>
      <BackHeader
        title={conversation?.otherUser.firstName ?? chatStrings.chatTitle}
        right={conversation && <ChatMenu conversation={conversation} />}
      />
      {conversation && <ChatListingBar conversation={conversation} />}
    </>
  );

  return (
    <Screen header={header} offlineMessage={chatStrings.offlineBanner}>
      <QueryView query={query} skeleton={<ChatSkeleton />}>
        {(chat) => (
          // The keyboard covers the home indicator, which the footer is padded for.
          <KeyboardAvoidingView
            automaticOffset
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={styles.body}
          >
            {chat.entries.length === 0 ? (
              <EmptyChat conversation={chat.conversation} />
            ) : (
              <MessageList
                entries={chat.entries}
                otherName={chat.conversation.otherUser.firstName}
                olderMessages={olderMessages}
              />
            )}
            <ChatFooter conversation={chat.conversation} />
          </KeyboardAvoidingView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
