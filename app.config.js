const { version } = require('./package.json');

const APPLICATION_ID = 'app.haulnote';
const BRAND_COLOR = '#213EA7';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const LOCATION_PERMISSION_TEXT =
  'Haulnote shares your location with your office while you are on a job, and at no other time.';

module.exports = {
  name: 'Haulnote',
  slug: 'haulnote',
  scheme: 'haulnote',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
    // A backup would copy jobs and documents off the phone.
    allowBackup: false,
    // expo-task-manager schedules persisted tasks, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    'expo-background-task',
    'expo-localization',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Haulnote uses the camera to photograph weighbridge bills, receipts and problems.',
        photosPermission: 'Haulnote lets you attach a photo that you have already taken.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
        locationAlwaysAndWhenInUsePermission: LOCATION_PERMISSION_TEXT,
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 112, backgroundColor: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
  ],
};
