import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet, IconButton, MenuRow, Sheet } from '@/components/ui';
import { chatStrings } from '@/constants/strings/chat';
import { useArchiveConversation } from '@/hooks/useArchiveConversation';
import { getErrorMessage } from '@/services/api/errors';
import { useBlockUserMutation, type ConversationSummary } from '@/services/api/generated';

import { getArchiveAction } from './SwipeToArchive';

export function ChatMenu({ conversation }: { conversation: ConversationSummary }) {
  const navigation = useNavigation();
  const toggleArchived = useArchiveConversation();
  const [blockUser, blockRequest] = useBlockUserMutation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'block' | null>(null);
  const { id: userId, firstName } = conversation.otherUser;

  function closeSheet() {
    setOpenSheet(null);
    blockRequest.reset();
  }

  function closeAndRun(action: () => unknown) {
    closeSheet();
    action();
  }

  async function confirmBlock() {
    const { error } = await blockUser({ userId });
    if (!error) closeSheet();
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="headerPlain"
        label={chatStrings.menuLabel}
        onPress={() => setOpenSheet('menu')}
      />
      <Sheet isOpen={openSheet === 'menu'} onClose={closeSheet} title={firstName}>
        <View>
          <MenuRow
            icon="account-outline"
            label={chatStrings.viewProfile}
            onPress={() => closeAndRun(() => navigation.navigate('UserProfile', { userId }))}
          />
          <MenuRow
            {...getArchiveAction(conversation.isArchived)}
            onPress={() => closeAndRun(() => toggleArchived(conversation))}
          />
          {conversation.restriction !== 'blocked_by_you' && (
            <MenuRow
              isDestructive
              icon="account-cancel-outline"
              label={chatStrings.block(firstName)}
              onPress={() => setOpenSheet('block')}
            />
          )}
          <MenuRow
            isDestructive
            icon="flag-outline"
            label={chatStrings.report(firstName)}
            onPress={() => closeAndRun(() => navigation.navigate('Report', { userId }))}
          />
        </View>
      </Sheet>
      <ConfirmSheet
        isDestructive
        isOpen={openSheet === 'block'}
        onClose={closeSheet}
        title={chatStrings.blockTitle(firstName)}
        message={chatStrings.blockMessage}
        confirmLabel={chatStrings.blockConfirm}
        onConfirm={confirmBlock}
        loading={blockRequest.isLoading}
        error={blockRequest.error && getErrorMessage(blockRequest.error)}
      />
    </>
  );
}
