const path = require('node:path');
const { version } = require('./package.json');
const { PALETTES } = require('./src/constants/theme');

const APP_ID = 'app.layertally';
const CAMERA_REASON = 'Layertally uses the camera to read your slicer’s screen and the barcodes on spools.';
const NOTIFEE_LIBRARIES = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

// The dev entry shares this config from another folder, so paths are worked out from whichever is the project.
module.exports = ({ projectRoot }) => {
  const file = (name) => `./${path.relative(projectRoot, path.join(__dirname, name))}`;
  return {
    name: 'Layertally',
    slug: 'layertally',
    description: 'What you really kept on each 3D print that you sold.',
    version,
    scheme: 'layertally',
    platforms: ['ios', 'android', 'web'],
    userInterfaceStyle: 'automatic',
    orientation: 'portrait',
    icon: file('assets/icon.png'),
    extra: { relayUrl: process.env.LAYERTALLY_RELAY_URL?.replace(/\/$/, '') },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // AsyncStorage keeps its files out of the phone's backup unless told otherwise.
      infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: file('assets/adaptive-icon.png'),
        monochromeImage: file('assets/adaptive-icon.png'),
        backgroundColor: PALETTES.light.brand,
      },
      permissions: ['android.permission.POST_NOTIFICATIONS'],
      // The template and libraries ask for these, and the app uses none of them.
      blockedPermissions: [
        'SYSTEM_ALERT_WINDOW',
        'SCHEDULE_EXACT_ALARM',
        'ACCESS_NOTIFICATION_POLICY',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
        'VIBRATE',
      ].map((name) => `android.permission.${name}`),
    },
    web: { output: 'single', favicon: file('assets/favicon.png'), themeColor: PALETTES.light.brand },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: file('assets/splash.png'),
          imageWidth: 72,
          backgroundColor: PALETTES.light.page,
          dark: { backgroundColor: PALETTES.dark.page },
        },
      ],
      ['expo-camera', { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_REASON,
          photosPermission: 'Layertally reads the slicer screenshot that you choose.',
          microphonePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
      ['expo-mlkit-ocr', { iosEngine: 'vision' }],
      // Before Android 10, taking a photo also needs the storage permission.
      ['expo-build-properties', { android: { minSdkVersion: 29, extraMavenRepos: [NOTIFEE_LIBRARIES] } }],
      'expo-background-task',
      'expo-localization',
      file('plugins/withAndroidSetup.js'),
    ],
  };
};
