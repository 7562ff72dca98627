import { BottomBar, Notice } from '@/components/ui';
import { chatStrings } from '@/constants/strings/chat';
import { showErrorToast } from '@/hooks/toasts';
import type { ConversationSummary } from '@/services/api/generated';
import { useUnblockUserMutation } from '@/services/api/privacy';

import { Composer } from './Composer';

function RestrictionNotice({ conversation }: { conversation: ConversationSummary }) {
  const [unblockUser] = useUnblockUserMutation();
  const { id: userId, firstName } = conversation.otherUser;
  if (conversation.restriction === 'unavailable') {
    return <Notice tone="neutral" message={chatStrings.unavailable(firstName)} />;
  }
  return (
    <Notice
      tone="neutral"
      icon="account-cancel-outline"
      message={chatStrings.blockedByYou(firstName)}
      action={{
        label: chatStrings.unblock,
        onPress: () => unblockUser({ userId }).unwrap().catch(showErrorToast),
      }}
    />
  );
}

export function ChatFooter({ conversation }: { conversation: ConversationSummary }) {
  return (
    <BottomBar>
      {conversation.restriction ? (
        <RestrictionNotice conversation={conversation} />
      ) : (
        <Composer conversationId={conversation.id} />
      )}
    </BottomBar>
  );
}
