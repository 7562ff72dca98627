import { randomUUID } from 'expo-crypto';

import { toApiError } from '@/services/api/errors';
import { imagesApi } from '@/services/api/images';
import type { ChatSocket } from '@/services/chat/ChatSocket';
import type { LocalFile } from '@/services/device/types';

import { receiveMessage } from './chatCacheActions';
import { getServerTime } from './clockSlice';
import {
  messageDequeued,
  messageQueued,
  messageRefused,
  photoUploaded,
  selectQueuedMessage,
  sendAttemptFailed,
  type QueuedMessage,
} from './sendQueueSlice';
import type { AppThunk } from './store';

// An unreadable file fails like a lost connection, and must not block the queue for ever.
const MAX_UPLOAD_ATTEMPTS = 5;
const REFUSED_UPLOAD_STATUSES = [403, 413, 422];

export function queueMessage(
  conversationId: string,
  body: string,
  photo: LocalFile | null = null,
): AppThunk {
  return (dispatch, getState) => {
    const queuedAt = getServerTime(getState()).toISOString();
    dispatch(messageQueued({ clientId: randomUUID(), conversationId, body, photo, queuedAt }));
  };
}

export function queuePhoto(conversationId: string, photo: LocalFile): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    dispatch(queueMessage(conversationId, '', await device.files.copyToDurableStorage(photo)));
  };
}

export function retryMessage(clientId: string): AppThunk {
  return (dispatch, getState) => {
    const message = selectQueuedMessage(getState(), clientId);
    const queuedAt = getServerTime(getState()).toISOString();
    if (message) dispatch(messageQueued({ ...message, queuedAt }));
  };
}

export function dequeueMessage(clientId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const photo = selectQueuedMessage(getState(), clientId)?.photo;
    dispatch(messageDequeued(clientId));
    // A file that stays behind is removed at sign-out.
    if (photo) await device.files.deleteDurableFile(photo).catch(() => undefined);
  };
}

function uploadPhoto(
  { clientId, failureCount }: QueuedMessage,
  file: LocalFile,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const upload = imagesApi.endpoints.uploadPhoto.initiate(
      { file, purpose: 'chat' },
      { track: false },
    );
    const { data, error } = await dispatch(upload);
    if (data) {
      dispatch(photoUploaded({ clientId, imageUrl: data.url }));
      return;
    }
    const { status, message } = toApiError(error);
    const isFinal =
      REFUSED_UPLOAD_STATUSES.includes(status ?? 0) || failureCount + 1 >= MAX_UPLOAD_ATTEMPTS;
    dispatch(
      isFinal ? messageRefused({ clientId, errorMessage: message }) : sendAttemptFailed(clientId),
    );
  };
}

function transmitMessage(
  socket: ChatSocket,
  { clientId, conversationId, body, imageUrl }: QueuedMessage,
): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await socket.sendMessage({
      type: 'message.send',
      clientId,
      conversationId,
      body,
      imageUrl,
    });
    if (result?.type === 'message.ack') {
      const { type: _type, ...message } = result;
      dispatch(receiveMessage({ ...message, readAt: null }));
      await dispatch(dequeueMessage(clientId));
    } else if (result && !result.isRetryable) {
      dispatch(messageRefused({ clientId, errorMessage: result.message }));
    } else {
      dispatch(sendAttemptFailed(clientId));
    }
  };
}

/** Performs the message's next step. Each outcome changes or removes the queued message. */
export function advanceMessage(socket: ChatSocket, message: QueuedMessage) {
  return message.photo && !message.imageUrl
    ? uploadPhoto(message, message.photo)
    : transmitMessage(socket, message);
}
