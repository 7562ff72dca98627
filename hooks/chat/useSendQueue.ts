import { useEffect, useState } from 'react';

import { calculateBackoffDelay } from '@/services/chat/backoff';
import type { ChatSocket } from '@/services/chat/ChatSocket';
import { useAppDispatch, useAppSelector } from '@/stores/hooks';
import { advanceMessage } from '@/stores/sendQueueActions';
import { selectNextMessage } from '@/stores/sendQueueSlice';

/** Sends the queued messages one at a time, so that they arrive in the order written. */
export function useSendQueue(openSocket: ChatSocket | null): void {
  const dispatch = useAppDispatch();
  const nextMessage = useAppSelector(selectNextMessage);
  // An upload outlasts a reconnection, which must not start it a second time.
  const [isSending, setIsSending] = useState(false);

  useEffect(() => {
    if (!openSocket || !nextMessage || isSending) return;
    const timer = setTimeout(async () => {
      setIsSending(true);
      await dispatch(advanceMessage(openSocket, nextMessage));
      setIsSending(false);
    }, calculateBackoffDelay(nextMessage.failureCount));
    return () => clearTimeout(timer);
  }, [dispatch, isSending, nextMessage, openSocket]);
}
