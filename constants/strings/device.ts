export const deviceStrings = {
  notificationChannel: 'Trips and messages',
  openSettings: 'Settings',
  unreadablePhoto: 'We couldn’t open that photo. Try another one.',
  permissionDenied: {
    camera: 'Roadstead needs the camera to take photos. You can allow it in Settings.',
    location: 'Roadstead can’t see where you are. Type a place, or allow location in Settings.',
  },
} as const;
