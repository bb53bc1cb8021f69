import manifest from './package.json' with { type: 'json' };

// Settings come from the environment: see .env.example.
const { env } = process;
const APP_ID = env.APP_ID || 'com.porchglow.app';
const BUILD_NUMBER = env.BUILD_NUMBER || '1';
const NIGHT_SKY = '#3A2470';

const collected = (type) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

const accessed = (category, reasons) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

export default {
  name: 'Porchglow',
  slug: 'porchglow',
  scheme: 'porchglow',
  version: manifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: ['EmailAddress', 'UserID', 'OtherUserContent'].map(collected),
      // What React Native, Expo and AsyncStorage declare in their own manifests.
      NSPrivacyAccessedAPITypes: [
        accessed('UserDefaults', ['CA92.1']),
        accessed('FileTimestamp', ['C617.1', '0A2A.1', '3B52.1']),
        accessed('DiskSpace', ['E174.1', '85F4.1']),
        accessed('SystemBootTime', ['35F9.1']),
      ],
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NIGHT_SKY },
    // The order of a family's night must stay on the phone.
    allowBackup: false,
    // Asked for by libraries, for features that Porchglow does not use.
    blockedPermissions: [
      'ACCESS_FINE_LOCATION',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          "Porchglow uses your location only on this phone, to center the map and show what's nearby.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Porchglow adds the events you choose to your calendar. It never reads it.',
        remindersPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: NIGHT_SKY },
    ],
  ],
  extra: {
    firebase: {
      apiKey: env.FIREBASE_API_KEY,
      projectId: env.FIREBASE_PROJECT_ID,
      appId: env.FIREBASE_APP_ID,
    },
    contactEmail: env.CONTACT_EMAIL,
    hasMapsKey: {
      ios: Boolean(env.GOOGLE_MAPS_IOS_KEY),
      android: Boolean(env.GOOGLE_MAPS_ANDROID_KEY),
    },
  },
};
