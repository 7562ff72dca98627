export const appStrings = {
  name: 'Roadstead',
  tagline: 'Cars and boats, from people nearby',
  tabs: {
    Explore: 'Explore',
    Trips: 'Trips',
    MyListings: 'My Listings',
    Requests: 'Requests',
    Inbox: 'Inbox',
    Earnings: 'Earnings',
    Profile: 'Profile',
  },
  withUnreadCount: (label: string, count: number) => `${label}, ${count} unread`,
  unknownLink: 'Update Roadstead to open this.',
  unavailableWhileSuspended: 'This isn’t available while your account is suspended.',
} as const;
