const englishSystemTexts = require('./assets/locales/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = 'app.haulnote';
const BRAND_COLOR = '#213EA7';
const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER || 1);
const NOTIFICATION_ICON_PATH = './assets/notification-icon.png';

module.exports = {
  name: 'Haulnote',
  slug: 'haulnote',
  scheme: 'haulnote',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', hi: './assets/locales/hi.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    // The share sheet's "Save Image" crashes without NSPhotoLibraryAddUsageDescription. The App Store requires
    // NSMotionUsageDescription because expo-location links Core Motion.
    infoPlist: englishSystemTexts.ios,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
    // A backup would copy jobs and documents off the phone.
    allowBackup: false,
    // expo-task-manager schedules persisted tasks, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker requires it for the camera before Android 10.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    'expo-background-task',
    // Otherwise a phone set to Urdu or Arabic mirrors the layout around English text.
    ['expo-localization', { supportsRTL: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysPermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON_PATH,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON_PATH, color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 112, backgroundColor: BRAND_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    '@react-native-community/datetimepicker',
    ['./scripts/withAndroidAccentColor', { light: '#2F58EE', dark: '#9DB2FF' }],
  ],
};
