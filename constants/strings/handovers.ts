export const stageNames = { checkin: 'Check-in', checkout: 'Check-out' } as const;

export const angleStrings = {
  front: { label: 'Front', hint: 'Step back until the whole front and the number plate fit.' },
  left: { label: 'Left side', hint: 'Get both wheels and the full length in the picture.' },
  rear: { label: 'Rear', hint: 'Include the bumper, the lights and the number plate.' },
  right: { label: 'Right side', hint: 'Get both wheels and the full length in the picture.' },
  interior: { label: 'Interior', hint: 'Open a door, and show the seats and the floor.' },
  dashboard: { label: 'Dashboard', hint: 'Switch on, so that the odometer and fuel gauge show.' },
  bow: { label: 'Bow', hint: 'Show the front of the hull, the rail and the anchor.' },
  port: { label: 'Port side', hint: 'The left side as you face forward, down to the waterline.' },
  stern: { label: 'Stern', hint: 'Include the engines or the platform, and the ladder.' },
  starboard: {
    label: 'Starboard',
    hint: 'The right side as you face forward, down to the waterline.',
  },
  deck: { label: 'Deck', hint: 'Show the seats, the cushions and the safety gear.' },
  helm: { label: 'Helm', hint: 'Switch on, so that the engine hours and fuel gauge show.' },
  other: { label: 'Other', hint: 'Anything else that you want on record.' },
} as const;

export const handoverStrings = {
  heading: { checkin: 'Photograph every side', checkout: 'Take the same photos again' },
  introduction: (minCount: number, name: string) =>
    `Take at least ${minCount} photos. They protect both you and ${name}, and can’t be changed afterwards.`,
  additionHeading: 'Add your own photos',
  additionIntroduction: (name: string) =>
    `They join the ones on record, and ${name} is told. They can’t be changed afterwards.`,
  openCamera: 'Open camera',
  addAnother: 'Add another',
  retakeHint: 'Tap a photo to take it again.',
  photoLabel: (angle: string) => `${angle} photo`,
  confirm: { checkin: 'Confirm check-in', checkout: 'Confirm check-out' },
  confirmAddition: 'Add to the record',
  confirmed: { checkin: 'You’re checked in', checkout: 'You’re checked out' },
  added: 'Your photos are on record',
  tooFewPhotos: (minCount: number, count: number) =>
    `Take at least ${minCount} photos. You have ${count} so far.`,
  uploadFailed: 'A photo didn’t upload. Tap it to retry, or remove it.',
  offline: 'You’re offline. Take the photos now, and retry them once you have a signal.',
  closedTitle: (stage: string) => `${stage} isn’t open`,
  closedMessage: 'Your trip shows what comes next, and by when.',
  viewTrip: 'View trip',
} as const;

export const cameraStrings = {
  title: 'Camera',
  takePhoto: 'Take photo',
  skip: 'Skip',
  overlay: 'Overlay',
  overlayLabel: 'Show the check-in photo',
  overlayPhoto: 'Check-in photo',
  overlayHint: 'Line up with the check-in photo',
  damageTitle: 'Damage',
  damageHint: 'Get close, and keep a corner or an edge in view to show where it is.',
  taken: (angle: string) => `${angle}, taken`,
  captureFailed: 'That photo didn’t work. Try again.',
} as const;

export const readingStrings = {
  title: 'Readings',
  optional: 'Optional, but they settle most questions about fuel and use.',
  fuel: (level: string) => `Fuel: ${level}`,
  fuelLevel: 'Fuel or charge level',
  fuelLevels: { 0: 'Empty', 25: '¼', 50: '½', 75: '¾', 100: 'Full' } as Record<number, string>,
  meter: { vehicle: 'Odometer', boat: 'Engine hours' },
  unit: 'Unit',
  atCheckIn: (reading: string) => `At check-in: ${reading}`,
  invalidMeter: 'Enter the number on the dial, such as 48210.',
  usage: { vehicle: 'Distance driven', boat: 'Engine time used' },
} as const;

export const damageStrings = {
  knownTitle: 'Known damage',
  knownMessage: 'Already on record, so it isn’t down to this trip.',
  newTitle: { checkin: 'Spot any damage?', checkout: 'Any new damage?' },
  newMessage: {
    checkin: 'Note a scratch or a dent now, so that nobody has to argue about it later.',
    checkout: 'Noting damage charges nobody. To ask for money, report a problem from the trip.',
  },
  add: 'Note damage',
  photoLabel: (position: number) => `Damage photo ${position}`,
  location: 'Where is it?',
  locationRequired: 'Choose where the damage is.',
  note: 'What is it?',
  notePlaceholder: 'A 5 cm scratch above the wheel',
  noteRequired: 'Describe the damage in a few words.',
  incomplete: 'Say where and what the damage is.',
  onRecord: 'Damage on record',
  predatesTrip: 'Before this trip',
  notedAt: { checkin: 'Noted at check-in', checkout: 'Noted at check-out' },
  viewPhoto: (note: string) => `View photo: ${note}`,

  title: 'Damage records',
  unrepaired: 'To repair',
  repaired: 'Repaired',
  repairedOn: (date: string) => `Repaired ${date}`,
  visibleToRenters: 'Shown at check-in',
  markRepaired: 'Mark repaired',
  markUnrepaired: 'Not repaired',
  markedRepaired: 'Marked as repaired',
  markedUnrepaired: 'Moved back to your repairs',
  emptyTitle: 'No damage on record',
  emptyMessage: 'Damage that you or a renter note at check-in or check-out shows up here.',
  emptyRepairedTitle: 'No repairs yet',
  emptyRepairedMessage: 'Once you mark damage as repaired, it moves here.',
} as const;

export const comparisonStrings = {
  title: 'Handover photos',
  you: 'you',
  notYet: 'Not yet',
  notRecorded: 'Not recorded',
  noPhoto: (stage: string) => `No ${stage.toLowerCase()} photo`,
  photoLabel: (angle: string, stage: string) => `${angle} at ${stage.toLowerCase()}`,
  takenBy: (name: string, time: string) => `${time} · ${name}`,
  view: 'View all',
  compare: 'Compare',
  loadFailed: 'We couldn’t load the handover photos.',
  addPhotos: 'Add photos',
  emptyTitle: 'No photos yet',
  emptyMessage: 'The check-in and check-out photos show up here, side by side.',
} as const;

export const lookupStrings = {
  title: 'Who had it then?',
  heading: 'Got a toll or a fine?',
  introduction:
    'Enter the local date and time on the notice. We go by the actual check-ins and check-outs.',
  date: 'Date',
  time: 'Time',

  timePlaceholder: 'Choose the time',

  timeRequired: 'Choose the time on the notice.',
  submit: 'Look it up',
  matchTitle: (name: string) => `${name} had it`,
  checkedIn: 'Checked in',
  checkedOut: 'Checked out',
  notCheckedOut: 'Not checked out',
  noCheckOut: 'Without a check-out, we can’t be sure when it came back.',
  nobodyTitle: 'Nobody had it',
  nobodyMessage: (time: string) => `No renter was checked in on ${time}.`,
} as const;
