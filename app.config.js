import manifest from './package.json' with { type: 'json' };

const { env } = process;
const APP_ID = env.APP_ID || 'com.porchglow.app';

export default {
  name: 'Porchglow',
  slug: 'porchglow',
  scheme: 'porchglow',
  version: manifest.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  plugins: [
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY,
      },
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
