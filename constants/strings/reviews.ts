export const reviewStrings = {
  title: 'Reviews',
  seeAll: (count: number) => `See all ${count} reviews`,
  starsLabel: (stars: number) => `${stars} out of 5 stars`,
  starShare: (stars: string, reviews: string) => `${stars}: ${reviews}`,
  viewProfile: (name: string) => `View ${name}’s profile`,
  emptyTitle: 'No reviews yet',
  emptyListing: 'It’s new here. Reviews come only from people who have rented it.',
  emptyUser: (name: string) => `Reviews of ${name} show up here after their trips.`,
  loadFailed: 'We couldn’t load the reviews.',
} as const;

export const reviewFormStrings = {
  title: 'Write a review',
  question: {
    renter: (name: string) => `How was your trip with ${name}?`,
    owner: (name: string) => `How was ${name} as a renter?`,
  },
  rating: 'Rating',
  starNames: ['Terrible', 'Poor', 'Okay', 'Good', 'Excellent'],
  chooseStars: 'Tap a star',
  starsRequired: 'Choose from 1 to 5 stars.',
  text: 'Your review (optional)',
  placeholder: {
    renter: 'What should the next renter know?',
    owner: 'What should the next owner know?',
  },
  publicationTitle: 'Reviews are published together',
  publishesLater: (name: string, deadline: string) =>
    `Yours is published once ${name} has written one too, or on ${deadline}. You can’t change it afterwards.`,
  publishesNow: (name: string) =>
    `${name} has already written one, so both are published when you send yours. You can’t change it afterwards.`,
  submit: 'Send review',
  sent: 'Thanks for your review',
  closedTitle: 'You can’t review this trip',
  closedMessage: 'Each of you can write one review, in the 14 days after the trip ends.',
} as const;

export const tripReviewStrings = {
  you: 'You',
  hiddenUntil: (name: string, deadline: string) =>
    `Only you can see this until ${name} writes a review, or until ${deadline}.`,
  waitingForYou: (name: string) => `${name} has reviewed you. Write yours to read it now.`,
} as const;

export const userProfileStrings = {
  title: 'Profile',
  roles: { owner: 'As an owner', renter: 'As a renter' },
  verified: 'Licence verified',
  unverified: 'Licence not verified yet',
  closed: 'This account is closed',
  rating: 'Rating',
  trips: 'Trips',
  reviews: 'Reviews',
  answers: 'Answered',
  reportOrBlock: (name: string) => `Report or block ${name}`,
} as const;
