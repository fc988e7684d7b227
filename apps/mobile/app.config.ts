import type { ExpoConfig } from 'expo/config';

/** An empty variable counts as unset. */
const VARIABLES: Partial<Record<string, string>> = Object.fromEntries(
  Object.entries(process.env).filter(([, value]) => value !== ''),
);

/** The defaults suit a dev build. The AdMob ids are Google's sample ids; its SDK crashes at launch without one. */
const {
  APPLICATION_ID = 'com.example.crochet',
  ADMOB_ANDROID_APP_ID = 'ca-app-pub-3940256099942544~3347511713',
  ADMOB_IOS_APP_ID = 'ca-app-pub-3940256099942544~1458002511',
  EAS_PROJECT_ID,
  EXPO_PUBLIC_API_URL = '',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  NODE_ENV,
  SENTRY_ORG,
  SENTRY_PROJECT,
} = VARIABLES;

/** Both platforms block cleartext HTTP in a release build. */
const RELEASE_API_URL = /^https:\/\/\S*[^\s/]$/;

// Expo sets NODE_ENV to `production` and loads this file whenever it bundles a release.
if (NODE_ENV === 'production' && !RELEASE_API_URL.test(EXPO_PUBLIC_API_URL)) {
  throw new Error(
    `A release build needs EXPO_PUBLIC_API_URL: the server's https:// URL without a trailing slash, received "${EXPO_PUBLIC_API_URL}". See docs/releasing.md.`,
  );
}

/** A mailed sign-in link opens the app directly only from an HTTPS host. */
const SIGN_IN_LINK_HOSTS = EXPO_PUBLIC_API_URL.startsWith('https://') ? [new URL(EXPO_PUBLIC_API_URL).hostname] : [];

/** Google returns to the iOS app through a scheme that is the reversed client id. */
const GOOGLE_URL_SCHEME = EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
const GOOGLE_SIGN_IN_PLUGINS: [string, object][] = GOOGLE_URL_SCHEME
  ? [['@react-native-google-signin/google-signin', { iosUrlScheme: GOOGLE_URL_SCHEME }]]
  : [];

/** The plugin uploads source maps, which fails a release build that has no Sentry project. */
const SENTRY_PLUGINS: [string, object][] = SENTRY_PROJECT
  ? [['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT }]]
  : [];

/** Google's consent SDK fails when its classes are obfuscated. */
const CONSENT_SDK_KEEP_RULE = '-keep class com.google.android.gms.internal.consent_sdk.** { *; }';
const GOOGLE_AD_NETWORK_ID = 'cstr6suwn9.skadnetwork';

const PERMISSION_TEXTS = {
  camera: 'Take progress photos, and photograph a pattern or a piece of crochet.',
  microphone: 'Count hands-free, and ask a crochet question with your voice.',
  photos: 'Choose photos of your projects and patterns.',
  savingToPhotos: 'Save the time-lapse of a project to your photos.',
  speechRecognition: 'Say "next", "back" or "repeat" while your hands are busy. Speech is recognised on this device.',
  tracking: 'Show more relevant ads in the free pattern library.',
};

const config: ExpoConfig = {
  name: 'Crochet Companion',
  slug: 'crochet',
  scheme: 'crochet',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    // The share sheet's "Save Video" needs this key.
    infoPlist: { NSPhotoLibraryAddUsageDescription: PERMISSION_TEXTS.savingToPhotos },
    associatedDomains: SIGN_IN_LINK_HOSTS.map((host) => `applinks:${host}`),
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#A84A32',
    },
    intentFilters: SIGN_IN_LINK_HOSTS.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/auth/open' },
    })),
    permissions: ['android.permission.CAMERA'],
    // Expo's template declares these. The system's photo and document pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ...GOOGLE_SIGN_IN_PLUGINS,
    ...SENTRY_PLUGINS,
    'expo-apple-authentication',
    'expo-dev-client',
    'expo-font',
    'expo-iap',
    'expo-video',
    ['expo-audio', { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: false }],
    // Without scene support, an app that Xcode 27 builds crashes at launch.
    [
      'expo-build-properties',
      { android: { extraProguardRules: CONSENT_SDK_KEEP_RULE }, ios: { enableSceneSupport: true } },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.camera,
        microphonePermission: PERMISSION_TEXTS.microphone,
        photosPermission: PERMISSION_TEXTS.photos,
      },
    ],
    // The app is in English, so its layout must not be mirrored on a phone with a right-to-left language.
    ['expo-localization', { supportsRTL: false }],
    // The plugin's rules would leave every project out of Android's backup and of a transfer to a new phone.
    // A restored token cannot be decrypted there, and SecureStore discards it.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: PERMISSION_TEXTS.microphone,
        speechRecognitionPermission: PERMISSION_TEXTS.speechRecognition,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#FAF6F0',
        dark: { backgroundColor: '#1C1917' },
      },
    ],
    ['expo-tracking-transparency', { userTrackingPermission: PERMISSION_TEXTS.tracking }],
    [
      'react-native-google-mobile-ads',
      {
        androidAppId: ADMOB_ANDROID_APP_ID,
        iosAppId: ADMOB_IOS_APP_ID,
        delayAppMeasurementInit: true,
        skAdNetworkItems: [GOOGLE_AD_NETWORK_ID],
      },
    ],
  ],
};

export default config;
