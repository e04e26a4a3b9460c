const { version } = require('./package.json');

const { API_URL, GOOGLE_SERVICES_JSON, GOOGLE_SERVICES_PLIST } = process.env;
const { GOOGLE_WEB_CLIENT_ID, GOOGLE_IOS_CLIENT_ID } = process.env;

const APPLICATION_ID = 'ng.ojaiki.app';
const BRAND_COLOR = '#14532D';
const LINK_PATH_PREFIXES = ['/products/', '/jobs/', '/profiles/', '/invite/'];

const linkHost = API_URL && new URL(API_URL).host;
// These plugins fail without the Google configuration files.
const googlePlugins =
  GOOGLE_SERVICES_JSON && GOOGLE_SERVICES_PLIST
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics', '@react-native-google-signin/google-signin']
    : [];

module.exports = {
  name: 'Ojaiki',
  slug: 'ojaiki',
  scheme: 'ojaiki',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { apiUrl: API_URL, googleWebClientId: GOOGLE_WEB_CLIENT_ID, googleIosClientId: GOOGLE_IOS_CLIENT_ID },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A backup would copy the cached wallet and the drafts off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // The storage permissions stay, because the camera needs them on Android 9 and earlier.
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host: linkHost, pathPrefix })),
      },
    ],
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Ojaiki uses the photos you choose as task proof, listing photos or identity documents.',
        cameraPermission: 'Ojaiki uses the camera to photograph items, your work or your identity document.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Ojaiki uses your location only to fill in your state and city.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      {
        android: { enableMinifyInReleaseBuilds: true, enableShrinkResourcesInReleaseBuilds: true },
        ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
      },
    ],
    '@react-native-community/datetimepicker',
    ...googlePlugins,
  ],
};
