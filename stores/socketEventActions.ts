import { chatApi } from '@/services/api/chat';
import type { addTagTypes } from '@/services/api/generated';
import type { SocketEvent } from '@/services/chat/ChatSocket';

import { receiveMessage, receiveReadMark } from './chatCacheActions';
import { announceNotification } from './notificationActions';
import type { AppThunk } from './store';

type Tag = (typeof addTagTypes)[number];

const TAGS_BY_EVENT_TYPE = {
  'booking.changed': ['Bookings', 'Handovers', 'Disputes', 'Reviews', 'Availability'],
  'listing.changed': ['Listings', 'Availability'],
  'earnings.changed': ['Earnings', 'SuperOwner'],
  'conversation.changed': ['Chat'],
} satisfies Partial<Record<SocketEvent['type'], Tag[]>>;

export function receiveSocketEvent(event: SocketEvent): AppThunk {
  return (dispatch) => {
    switch (event.type) {
      case 'message.new': {
        const { type: _type, ...message } = event;
        return dispatch(receiveMessage(message));
      }
      case 'message.read':
        return dispatch(receiveReadMark(event));
      case 'notification.created':
        return dispatch(announceNotification(event.notificationId));
      default:
        // A newer server may send types that this version does not know.
        return dispatch(chatApi.util.invalidateTags(TAGS_BY_EVENT_TYPE[event.type] ?? []));
    }
  };
}

/** Refetches whatever an event could have changed while the socket was closed. */
export function refreshAfterConnect() {
  return chatApi.util.invalidateTags([
    ...Object.values(TAGS_BY_EVENT_TYPE).flat(),
    'Notifications',
  ]);
}
