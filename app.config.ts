// How the phone app is built. Its settings come from the environment: see .env.example.
import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.miftah.inbox';
const DARK_PAGE = '#242424';
const ORANGE = '#EFA04E';

const english = {
  CFBundleDisplayName: 'Miftah',
  NSCameraUsageDescription: 'Miftah uses the camera so that you can send a customer a photo.',
  NSPhotoLibraryUsageDescription:
    'Miftah opens your photos so that you can send one to a customer.',
};

const arabic: typeof english = {
  CFBundleDisplayName: 'مفتاح',
  NSCameraUsageDescription: 'يستخدم مفتاح الكاميرا لتتمكن من إرسال صورة إلى العميل.',
  NSPhotoLibraryUsageDescription: 'يفتح مفتاح صورك لتتمكن من إرسال إحداها إلى العميل.',
};

/** `assets` is the way to the assets folder from the project that is being built. */
export function appConfig(assets: string): ExpoConfig {
  return {
    name: 'Miftah',
    slug: 'miftah',
    version: '1.0.1',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assets}/icon.png`,
    locales: {
      en: { ios: english, android: { app_name: english.CFBundleDisplayName } },
      ar: { ios: arabic, android: { app_name: arabic.CFBundleDisplayName } },
    },
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APP_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
      // Saved chats must not travel to another phone in a backup.
      allowBackup: false,
      // Expo's template asks to draw over other apps, which Miftah never does.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        foregroundImage: `${assets}/key.png`,
        monochromeImage: `${assets}/key.png`,
        backgroundColor: DARK_PAGE,
      },
    },
    plugins: [
      'expo-font',
      ['expo-secure-store', { faceIDPermission: false }],
      // Without this, Android ignores the direction that the app gives its views.
      ['expo-localization', { supportsRTL: true }],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: english.NSCameraUsageDescription,
          photosPermission: english.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      ['expo-notifications', { icon: `${assets}/notification.png`, color: ORANGE }],
      [
        'expo-splash-screen',
        {
          image: `${assets}/key.png`,
          imageWidth: 200,
          backgroundColor: '#FFFFFF',
          dark: { backgroundColor: DARK_PAGE },
        },
      ],
    ],
  };
}

export default appConfig('./assets');
