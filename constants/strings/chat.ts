import { pluralize } from '@/utils/text';

export const chatStrings = {
  offlineBanner: 'You’re offline. Messages will send later.',

  inboxTitle: 'Inbox',
  inboxSubtitle: (unreadCount: number) =>
    unreadCount > 0 ? pluralize(unreadCount, 'unread message') : 'You’re all caught up',
  active: 'Active',
  archived: 'Archived',
  emptyTitle: 'No messages',
  emptyMessage: {
    renter: 'Ask an owner about a car or boat, and your chat will show here.',
    owner: 'When someone asks about one of your listings, the chat will show here.',
  },
  emptyAction: { renter: 'Explore', owner: 'Go to my listings' },
  emptyArchiveTitle: 'No archived messages',
  emptyArchiveMessage: 'Swipe a chat to the left to archive it. It stays here for you.',
  emptyArchiveAction: 'Show active chats',
  ownPreview: (text: string) => `You: ${text}`,
  failedPreview: (text: string) => `Not sent: ${text}`,
  sendingPreview: (text: string) => `Sending: ${text}`,
  unreadCount: (count: number) => `${count} unread`,

  archive: 'Archive',
  unarchive: 'Unarchive',
  archivedToast: (name: string) => `Chat with ${name} archived`,
  unarchivedToast: (name: string) => `Chat with ${name} moved to Active`,
  undo: 'Undo',

  chatTitle: 'Chat',
  dailyPrice: (price: string) => `${price} / day`,
  listingUnavailable: 'Not available right now',
  bookingStates: {
    requested: 'Requested',
    confirmed: 'Confirmed',
    active: 'Under way',
    disputed: 'In dispute',
  },
  book: 'Book',
  viewTrip: 'Trip',
  viewTripLabel: 'View trip',
  firstMessageTitle: (name: string) => `Say hello to ${name}`,
  firstMessageHint: 'Ask about pick-up, what’s included or anything else about the trip.',
  maskingNote: 'Contact details are hidden until a booking is confirmed.',
  olderMessagesFailed: 'We couldn’t load earlier messages.',
  scrollToLatest: 'Go to the latest message',

  photo: 'Photo',
  photoFrom: (name: string) => `Photo from ${name}`,
  you: 'You',
  erasedMessage: 'Message removed',
  deliveryStatuses: { sending: 'Sending', sent: 'Sent', read: 'Read', failed: 'Not sent' },
  discard: 'Delete',

  composerLabel: 'Message',
  send: 'Send',
  addPhoto: 'Add a photo',
  takePhoto: 'Take a photo',
  tooLong: (excessCount: number) =>
    `This message is ${pluralize(excessCount, 'character')} too long.`,
  photoNotAdded: 'We couldn’t add that photo. Try again.',
  blockedByYou: (name: string) => `You blocked ${name}.`,
  unavailable: (name: string) => `${name} can’t receive messages.`,

  menuLabel: 'Chat options',
  viewProfile: 'View profile',
  block: (name: string) => `Block ${name}`,
  unblock: 'Unblock',
  report: (name: string) => `Report ${name}`,
  blockTitle: (name: string) => `Block ${name}?`,
  blockMessage:
    'You won’t be able to message or book with each other. Trips that are already booked go ahead.',
  blockConfirm: 'Block',
};
