export const commonStrings = {
  back: 'Back',
  cancel: 'Cancel',
  clear: 'Clear',
  close: 'Close',
  done: 'Done',
  next: 'Next',
  openSettings: 'Open Settings',
  retry: 'Retry',
  save: 'Save',

  loading: 'Loading',
  loadFailedTitle: 'We couldn’t load this',
  loadMoreFailed: 'We couldn’t load more.',
  offlineBanner: 'You’re offline. Some things may be out of date.',
  offlineTitle: 'You’re offline',
  offlineMessage: 'Check your connection, then try again.',

  today: 'Today',
  yesterday: 'Yesterday',
  timeLeft: (duration: string) => `${duration} left`,
  noTimeLeft: 'Time’s up',

  superOwner: 'Super owner',
  unrated: 'New',
  ratingLabel: (average: string, reviews: string) => `Rated ${average} out of 5, ${reviews}`,
  decrease: (label: string) => `Decrease ${label}`,
  increase: (label: string) => `Increase ${label}`,
  stepPosition: (step: number, stepCount: number) => `Step ${step} of ${stepCount}`,
  stepDone: 'Done',

  photo: 'Photo',
  photoPosition: (label: string, position: number, photoCount: number) =>
    `${label}, photo ${position} of ${photoCount}`,
  removePhoto: (label: string) => `Remove ${label}`,
  retryUpload: (label: string) => `Retry ${label}`,
  uploading: (label: string) => `Uploading ${label}`,
  uploadFailed: 'Upload failed',
  tapToRetry: 'Tap to retry',

  mapUnavailableTitle: 'The map isn’t available',
};
