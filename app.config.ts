import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.roadstead.app';
const HEADER_NAVY = '#0E2538';
const CAMERA_PURPOSE =
  'Roadstead uses the camera for photos of your licence, your listings, check-ins and check-outs, and for photos in messages.';

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;

const config: ExpoConfig = {
  name: 'Roadstead',
  slug: 'roadstead',
  version: '1.1.0',
  scheme: 'roadstead',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: HEADER_NAVY },
    // Cached chats and pickup addresses must not leave the phone in a cloud backup.
    allowBackup: false,
    // Installed modules declare these although the app never uses them. WRITE_EXTERNAL_STORAGE
    // stays, because the photo picker's camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: HEADER_NAVY },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Roadstead uses the photos you choose for your profile, licences, listings and messages.',
        cameraPermission: CAMERA_PURPOSE,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roadstead uses your location to find cars and boats near you, or to place your listing.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      // Notifee ships its Android core as a local Maven repository.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    '@react-native-community/datetimepicker',
    'expo-localization',
  ],
  extra: {
    apiUrl: process.env.API_URL,
    mapboxToken: process.env.MAPBOX_TOKEN,
    hasGoogleMapsApiKey: Boolean(googleMapsApiKey),
  },
};

export default config;
