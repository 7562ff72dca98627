export const errorStrings = {
  timeout: 'This is taking too long. Check your connection and try again.',
  unreachable: 'We can’t reach Roadstead. Check your connection and try again.',
  unexpected: 'Something went wrong on our side. Please try again.',
  crashTitle: 'Something went wrong',
  crashMessage: 'Your bookings and messages are safe. Try again to carry on.',
  crashAction: 'Try again',
} as const;
