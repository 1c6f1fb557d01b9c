const path = require('node:path');

const { withEntitlementsPlist } = require('expo/config-plugins');

const BRAND_COLOR = '#0B2253';

/** expo-notifications asks for remote push, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** @param rootPath The path from the Expo project to this directory, for the dev entries. */
function buildConfig(rootPath) {
  const googleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
  return {
    name: 'Perkbell',
    slug: 'perkbell',
    scheme: 'perkbell',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${rootPath}/assets/icon.png`,
    ios: {
      bundleIdentifier: 'app.perkbell',
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: 'app.perkbell',
      // The session token is in AsyncStorage, which must not leave the phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${rootPath}/assets/adaptive-icon.png`,
        monochromeImage: `${rootPath}/assets/adaptive-icon.png`,
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    extra: { hasAndroidMapsKey: Boolean(googleMapsApiKey) },
    plugins: [
      // First in the list, so that it runs last.
      withoutPushEntitlement,
      '@react-native-community/datetimepicker',
      'expo-background-task',
      'expo-localization',
      [
        'expo-image-picker',
        {
          photosPermission: 'Catalog editors choose an organization’s logo from their photos.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Perkbell shows where you can use your benefits near you. Your location is used only while Nearby is open, and is never stored.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: `${rootPath}/assets/notification-icon.png`, color: BRAND_COLOR },
      ],
      [
        'expo-splash-screen',
        {
          image: `${rootPath}/assets/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: BRAND_COLOR,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ],
  };
}

module.exports = ({ projectRoot }) => buildConfig(path.relative(projectRoot, __dirname) || '.');
