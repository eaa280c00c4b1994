// Lets this file import TypeScript modules.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { ConfigPlugin } from 'expo/config-plugins';
import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
} from 'expo/config-plugins';

import { version } from './package.json';
import { darkColors, fixedColors, lightColors } from './src/theme/colors';

const APPLICATION_ID = 'com.traymark.app';
const ASYNC_STORAGE_SIZE_MB = 256;

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'Traymark uses the camera to scan pack labels and to add photos and videos to records.',
    NSMicrophoneUsageDescription:
      'Traymark uses the microphone to add voice notes and videos with sound to records.',
    NSLocalNetworkUsageDescription: 'Traymark connects to your center’s server on this network.',
  },
  'zh-Hans': {
    NSCameraUsageDescription: 'Traymark 使用相机扫描器械包标签，并为记录添加照片和视频。',
    NSMicrophoneUsageDescription: 'Traymark 使用麦克风为记录添加录音和有声视频。',
    NSLocalNetworkUsageDescription: 'Traymark 需要通过本地网络连接消毒供应中心的服务器。',
  },
};

/** Requested by Expo's template or by a library, for features that the app does not have. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** The default of 6 MB cannot hold the working set and a long offline queue. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return mod;
  });

/** Connecting a scanner can change the `navigation` configuration, which restarts the activity. */
const withScannerConfigChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults).$;
    const changes = new Set(attributes['android:configChanges']?.split('|')).add('navigation');
    attributes['android:configChanges'] = [...changes].join('|');
    return mod;
  });

/** expo-notifications always adds the entitlement. The app's notifications are local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** expo-task-manager always adds `fetch`. The sync task runs in the `processing` mode. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const modes = mod.modResults.UIBackgroundModes as string[];
    mod.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return mod;
  });

const appConfig: ExpoConfig = {
  name: 'Traymark',
  slug: 'traymark',
  version,
  platforms: ['android', 'ios'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: fixedColors.brand,
  locales: {
    en: { ios: PERMISSION_TEXTS.en },
    'zh-Hans': { ios: PERMISSION_TEXTS['zh-Hans'] },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: { ...PERMISSION_TEXTS.en },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A restored backup would bring back a stale session and queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: fixedColors.brand,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    '@react-native-community/datetimepicker',
    ['expo-audio', { enableBackgroundPlayback: false }],
    'expo-background-task',
    'expo-camera',
    [
      'expo-localization',
      { supportedLocales: { ios: ['en', 'zh-Hans'], android: ['en', 'zh-CN'] } },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: fixedColors.brand }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: lightColors.page,
        dark: { image: './assets/splash-icon.png', backgroundColor: darkColors.page },
      },
    ],
  ],
};

// Mods run in reverse order of registration, so these see the output of the plugins above.
export default withAsyncStorageSize(
  withScannerConfigChanges(withoutPushEntitlement(withoutBackgroundFetch(appConfig))),
);
