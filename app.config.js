// The native project's configuration. docs/releasing.md lists the environment variables.
const BRAND_NAVY = '#22345C';
const CAMERA_PURPOSE = 'Lanyard uses the camera to identify your pins and to photograph your listings.';

const applicationId = process.env.LANYARD_APPLICATION_ID ?? 'app.lanyard.pins';

module.exports = {
  name: 'Lanyard',
  slug: 'lanyard',
  scheme: 'lanyard',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_NAVY },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  extra: {
    apiUrl: process.env.LANYARD_API_URL,
    contactEmail: process.env.LANYARD_CONTACT_EMAIL,
    sentryDsn: process.env.SENTRY_DSN,
  },
  plugins: [
    [
      'expo-camera',
      { cameraPermission: CAMERA_PURPOSE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PURPOSE,
        photosPermission: 'Lanyard uses the photos that you choose for scans, listings and your profile.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Lanyard uses your location to show trading spots near you. It never leaves your phone.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_NAVY }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: BRAND_NAVY },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
    [
      '@sentry/react-native/expo',
      { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT },
    ],
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-web-browser',
  ],
};
