import { useCallback } from 'react';
import { toast } from 'sonner-native';

import { chatStrings } from '@/constants/strings/chat';
import { showErrorToast } from '@/hooks/toasts';
import { chatApi } from '@/services/api/chat';
import type { ConversationSummary } from '@/services/api/generated';
import { useAppDispatch } from '@/stores/hooks';

const UNDO_DURATION_MS = 6000;

/** Returns a function that archives or unarchives a conversation and offers to undo it. */
export function useArchiveConversation() {
  const dispatch = useAppDispatch();

  return useCallback(
    async ({ id, isArchived: wasArchived, otherUser }: ConversationSummary): Promise<void> => {
      // Not a mutation hook, because Undo outlives the screen that showed the toast.
      async function setArchived(isArchived: boolean): Promise<boolean> {
        const args = { conversationId: id, conversationUpdate: { isArchived } };
        const request = chatApi.endpoints.updateConversation.initiate(args, { track: false });
        const { error } = await dispatch(request);
        if (error) showErrorToast(error);
        return !error;
      }

      if (!(await setArchived(!wasArchived))) return;
      const describeResult = wasArchived ? chatStrings.unarchivedToast : chatStrings.archivedToast;
      const toastId = toast(describeResult(otherUser.firstName), {
        duration: UNDO_DURATION_MS,
        action: {
          label: chatStrings.undo,
          onClick() {
            toast.dismiss(toastId);
            void setArchived(wasArchived);
          },
        },
      });
    },
    [dispatch],
  );
}
