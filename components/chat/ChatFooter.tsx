import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/ui';
import { spacing } from '@/constants/spacing';
import { chatStrings } from '@/constants/strings/chat';
import { showErrorToast } from '@/hooks/toasts';
import { createThemedStyles } from '@/providers/ThemeProvider';
import { useUnblockUserMutation, type ConversationSummary } from '@/services/api/generated';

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
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
      {conversation.restriction ? (
        <RestrictionNotice conversation={conversation} />
      ) : (
        <Composer key={conversation.id} conversationId={conversation.id} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
