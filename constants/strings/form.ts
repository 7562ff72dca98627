export const formStrings = {
  discardTitle: 'Discard your changes?',
  discardMessage: 'What you changed here hasn’t been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  uploading: 'Uploading photos…',
} as const;
