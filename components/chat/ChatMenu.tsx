import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Confirmation, IconButton, MenuRow, Sheet } from '@/components/ui';
import { chatStrings } from '@/constants/strings/chat';
import { useArchiveConversation } from '@/hooks/chat/useArchiveConversation';
import { useConfirmation } from '@/hooks/form/useConfirmation';
import type { ConversationSummary } from '@/services/api/generated';
import { useBlockUserMutation } from '@/services/api/privacy';

import { getArchiveAction } from './SwipeToArchive';

export function ChatMenu({ conversation }: { conversation: ConversationSummary }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="headerPlain"
        label={chatStrings.menuLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChatMenuSheet conversation={conversation} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface ChatMenuSheetProps {
  conversation: ConversationSummary;
  onClose: () => void;
}

function ChatMenuSheet({ conversation, onClose }: ChatMenuSheetProps) {
  const navigation = useNavigation();
  const toggleArchived = useArchiveConversation();
  const { id: userId, firstName } = conversation.otherUser;
  const [blockUser] = useBlockUserMutation();
  const block = useConfirmation(() => blockUser({ userId }).unwrap().then(onClose));
  const { isOpen: isBlocking, ...confirmationProps } = block.sheetProps;

  function closeAndRun(action: () => unknown) {
    onClose();
    action();
  }

  return (
    <Sheet
      isOpen
      title={isBlocking ? chatStrings.blockTitle(firstName) : firstName}
      onClose={onClose}
    >
      {isBlocking ? (
        <Confirmation
          {...confirmationProps}
          isDestructive
          message={chatStrings.blockMessage}
          confirmLabel={chatStrings.blockConfirm}
          onClose={onClose}
        />
      ) : (
        <View>
          <MenuRow
            hasChevron={false}
            icon="account-outline"
            label={chatStrings.viewProfile}
            onPress={() => closeAndRun(() => navigation.navigate('UserProfile', { userId }))}
          />
          <MenuRow
            hasChevron={false}
            {...getArchiveAction(conversation.isArchived)}
            onPress={() => closeAndRun(() => toggleArchived(conversation))}
          />
          {conversation.restriction !== 'blocked_by_you' && (
            <MenuRow
              hasChevron={false}
              isDestructive
              icon="account-cancel-outline"
              label={chatStrings.block(firstName)}
              onPress={block.open}
            />
          )}
          <MenuRow
            hasChevron={false}
            isDestructive
            icon="flag-outline"
            label={chatStrings.report(firstName)}
            onPress={() => closeAndRun(() => navigation.navigate('Report', { userId }))}
          />
        </View>
      )}
    </Sheet>
  );
}
