const path = require('node:path');

const APPLICATION_ID = 'app.rendita.mobile';

// Absolute, because dev/ is a second project root that shares this configuration.
const getBrandAssetPath = (fileName) => path.join(__dirname, 'assets/brand', fileName);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Rendita',
  slug: 'rendita',
  version: require('./package.json').version,
  // Google's sign-in redirect uses the application identifier as its scheme.
  scheme: ['rendita', APPLICATION_ID],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getBrandAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getBrandAssetPath('adaptive-icon.png'),
      backgroundColor: '#6D28D9',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    'expo-router',
    require('./plugins/withIosBackupExclusion'),
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: getBrandAssetPath('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: '#F1F2F6',
        dark: { backgroundColor: '#0A0A0A' },
      },
    ],
  ],
};
