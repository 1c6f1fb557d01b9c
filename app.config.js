const path = require('node:path');

const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

const BRAND_COLOR = '#0B2253';

/** Libraries merge these into the Android manifest for features that the app does not use. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // The launchers' icon badges, from expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications asks for remote push, which local notifications do not need. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager adds the fetch mode, and the reminder task runs in the processing mode. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const { modResults } = modConfig;
    modResults.UIBackgroundModes = modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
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
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    extra: { hasAndroidMapsKey: Boolean(googleMapsApiKey) },
    plugins: [
      // First in the list, so that they run last.
      withoutPushEntitlement,
      withoutBackgroundFetch,
      '@react-native-community/datetimepicker',
      'expo-background-task',
      // The text is English only, so a right-to-left system language must not mirror the layout.
      ['expo-localization', { supportsRTL: false }],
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
