export const signInStrings = {
  title: 'Sign in or join',
  methodLabel: 'Sign in with',
  methods: { email: 'E-mail', phone: 'Phone' },
  fieldLabels: { email: 'E-mail address', phone: 'Phone number' },
  placeholders: { email: 'you@example.com', phone: '+1 305 555 0123' },
  sendCode: 'Send me a code',
  sessionExpired: 'You’ve been signed out. Sign in again to carry on.',
  consent: ['By continuing you accept the ', ' and ', '.'],

  verifyTitle: 'Enter your code',
  verifyHeadings: { email: 'Check your inbox', phone: 'Check your messages' },
  codeSentTo: 'We sent a 6-digit code to',
  codeLifetime: 'The code works for 10 minutes.',
  codeLabel: '6-digit code',
  verify: 'Continue',
  resend: 'Send a new code',
  resendCountdown: (seconds: number) => `You can ask for a new code in ${seconds} s`,
  codeResent: 'We sent a new code.',
} as const;

export const validationStrings = {
  email: 'Enter an e-mail address like you@example.com.',
  phone: 'Enter your number with its country code, like +1 305 555 0123.',
  code: 'Enter all 6 digits.',
  fullName: 'Enter your name as it is on your licence.',
  birthDate: 'Choose your date of birth.',
} as const;

export const profileFormStrings = {
  setupTitle: 'Set up your profile',
  setupSubtitle: 'One step before your first trip',
  setupReason:
    'Owners hand their keys to people they can trust. Only our team sees your licence and date of birth.',
  finishSetup: 'Finish and explore',
  checkFields: 'Check the marked details above.',
  licenceRequired: 'Add a photo of your driver’s licence.',
  uploadsUnfinished: 'Wait for your photos to upload, or remove the one that failed.',

  editTitle: 'Edit profile',
  fullName: 'Full name',
  fullNameHint: 'Others see only your first name until a trip is confirmed.',
  phone: 'Phone number',
  phoneHint: 'With your country code. Shared once a trip is confirmed.',
  birthDate: 'Date of birth',
  birthDatePlaceholder: 'Choose a date',
  birthDateHint: 'You must be 18 or older.',
  identityChange: 'A new name or date of birth means we check your licence again.',
  signsInWith: (address: string) => `You sign in with ${address}.`,
  save: 'Save changes',
  saved: 'Profile saved',
  addAvatar: 'Add a photo',
  changeAvatar: 'Change photo',
  removeAvatar: 'Remove photo',
} as const;

export const licenceStrings = {
  title: 'Licences',
  privacy: 'Only you and our review team can see these photos.',
  names: { driving: 'Driver’s licence', boating: 'Boating licence' },
  optionalBoating: 'Boating licence (optional)',
  add: { driving: 'Add driver’s licence', boating: 'Add boating licence' },
  hints: {
    driving: 'The front, with all four corners in view',
    boating: 'Needed for boats without a skipper',
  },
  takePhoto: 'Take a photo',
  replace: 'Pick a photo',
  statuses: {
    missing: 'Not added',
    pending: 'In review',
    approved: 'Verified',
    rejected: 'Not accepted',
  },
  pendingExplanation: 'You can book while we check it.',
  rejectedTitle: 'Add a new photo to book again',
  remove: 'Remove licence',
  removeTitle: 'Remove your boating licence?',
  removeMessage: 'You won’t be able to book a boat without a skipper until you add it again.',
} as const;

export const profileStrings = {
  edit: 'Edit profile',
  verifiedSince: (year: number) => `Verified · member since ${year}`,
  memberSince: (year: number) => `Member since ${year}`,
  roleLabel: 'Use Roadstead for',
  roles: { renter: 'Renting', owner: 'Owning' },
  suspendedTitle: 'Your account is suspended',
  suspendedMessage: 'You can still reach your open trips, your earnings and your data.',
  licenceRejected: 'We couldn’t accept your driver’s licence, so you can’t book yet.',
  addNewLicence: 'Add a new photo',
  deletionRequested:
    'You asked us to delete your data. Your account closes within 30 days of that request.',
  reviewDeletion: 'Review or withdraw',
  publicProfile: 'Public profile and reviews',
  savedListings: 'Saved listings',
  notificationSettings: 'Notification settings',
  blockedUsers: 'Blocked people',
  downloadData: 'Download my data',
  deleteData: 'Delete my data',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage:
    'This removes your saved chats and trips from this phone, along with any messages that haven’t been sent yet.',
} as const;
