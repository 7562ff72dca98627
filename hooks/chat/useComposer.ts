import { useEffect, useEffectEvent, useState } from 'react';

import { chatStrings } from '@/constants/strings/chat';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useDeviceErrorToast } from '@/hooks/useDeviceErrorToast';
import { useDeviceServices } from '@/providers/DeviceServicesProvider';
import type { PhotoSource } from '@/services/device/types';
import { saveChatDraft, selectChatDraft } from '@/stores/chatDraftsSlice';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import { queueMessage, queuePhoto } from '@/stores/sendQueueActions';

const MAX_MESSAGE_LENGTH = 2000;
const MAX_PHOTOS_PER_PICK = 5;

/** The text is local state, so that a keystroke renders the composer and nothing else. */
export function useComposer(conversationId: string) {
  const dispatch = useAppDispatch();
  const device = useDeviceServices();
  const showDeviceError = useDeviceErrorToast();
  const draft = useAppSelector((state) => selectChatDraft(state, conversationId));
  const [text, setText] = useState(draft);
  const body = text.trim();
  // The server counts code points, whereas `length` and `maxLength` count an emoji twice.
  const excessCount = [...body].length - MAX_MESSAGE_LENGTH;
  const canSend = body !== '' && excessCount <= 0;

  const saveText = () => dispatch(saveChatDraft(conversationId, text));
  // The system may end the app at any time after it leaves the foreground.
  useAppStateChange(saveText);
  const handleUnmount = useEffectEvent(saveText);
  useEffect(() => () => handleUnmount(), []);

  function sendText() {
    if (!canSend) return;
    dispatch(queueMessage(conversationId, body));
    dispatch(saveChatDraft(conversationId, ''));
    setText('');
  }

  async function sendPhotos(source: PhotoSource) {
    try {
      const photos = await device.photos.pickPhotos({ source, limit: MAX_PHOTOS_PER_PICK });
      for (const photo of photos) await dispatch(queuePhoto(conversationId, photo));
    } catch (error) {
      showDeviceError(error, chatStrings.photoNotAdded);
    }
  }

  const errorMessage = excessCount > 0 ? chatStrings.tooLong(excessCount) : undefined;
  return { text, setText, canSend, errorMessage, sendText, sendPhotos };
}
