import type { ExpoConfig } from 'expo/config';

const NIGHT = '#070B24';

/** Apple has to approve Screen Time for each publisher, so an iOS build leaves the bedtime lock out unless asked. */
const screenTime = process.env.DAYWON_SCREEN_TIME === '1';

const accessed = (category: string, ...reasons: string[]) => ({
  NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
  NSPrivacyAccessedAPITypeReasons: reasons,
});

const inter = (weight: string) => `./node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;

const noMicrophone = { microphonePermission: false, recordAudioAndroid: false };

const config: ExpoConfig = {
  name: 'Daywon',
  slug: 'daywon',
  scheme: 'daywon',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  primaryColor: '#0A84FF',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: 'app.daywon',
    buildNumber: '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.security.application-groups': ['group.app.daywon'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: [
        accessed('UserDefaults', 'CA92.1', '1C8F.1'),
        accessed('FileTimestamp', 'C617.1'),
        accessed('SystemBootTime', '35F9.1'),
        accessed('DiskSpace', 'E174.1'),
      ],
    },
  },
  android: {
    package: 'app.daywon',
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/monochrome.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_PHONE_STATE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 26 }, ios: { enableSceneSupport: true } }],
    ['expo-splash-screen', { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: NIGHT }],
    [
      'expo-camera',
      {
        ...noMicrophone,
        barcodeScannerEnabled: false,
        cameraPermission:
          'Daywon uses the camera to count your push-ups and squats and to check your sky photo. Nothing is saved, and nothing leaves this phone.',
      },
    ],
    ['expo-audio', { ...noMicrophone, enableBackgroundPlayback: false }],
    ['expo-font', { fonts: ['200ExtraLight', '400Regular', '600SemiBold', '700Bold'].map(inter) }],
    './plugins/withAndroidPrivacy',
    './plugins/withRoomForHistory',
    './plugins/withDirectBoot',
    './plugins/withFreshLinks',
    './plugins/withIosRing',
    './plugins/withSleep',
    ['./plugins/withAppLock', { screenTime }],
    './plugins/withWidgets',
    ['@bacons/apple-targets', { match: screenTime ? '*' : 'widgets' }],
  ],
};

export default config;
