import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import permissions from './locales/en/permissions.json';
import { languages } from './locales/languages';
import { version } from './package.json';

const IDENTIFIER = 'app.cubbyroll';
const BLACK = '#000000';
const supportedLocales = Object.keys(languages);

const config: ExpoConfig = {
    name: 'Cubbyroll',
    slug: 'cubbyroll',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BLACK,
    icon: './assets/icon.png',
    locales: Object.fromEntries(
        supportedLocales.map((language) => [language, `./locales/${language}/permissions.json`])
    ),
    ios: {
        bundleIdentifier: IDENTIFIER,
        buildNumber: '1',
        supportsTablet: false,
        config: { usesNonExemptEncryption: false },
    },
    android: {
        package: IDENTIFIER,
        versionCode: 1,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: BLACK,
        },
        blockedPermissions: [
            'READ_EXTERNAL_STORAGE',
            'READ_MEDIA_AUDIO',
            'READ_MEDIA_IMAGES',
            'READ_MEDIA_VIDEO',
            'READ_MEDIA_VISUAL_USER_SELECTED',
            'RECORD_AUDIO',
            'SYSTEM_ALERT_WINDOW',
        ].map((name) => `android.permission.${name}`),
    },
    plugins: [
        [
            'expo-camera',
            {
                cameraPermission: permissions.ios.NSCameraUsageDescription,
                microphonePermission: false,
                recordAudioAndroid: false,
                barcodeScannerEnabled: false,
            },
        ],
        [
            'expo-media-library',
            {
                savePhotosPermission: permissions.ios.NSPhotoLibraryAddUsageDescription,
                photosPermission: false,
                granularPermissions: [],
            },
        ],
        ['expo-localization', { supportedLocales, supportsRTL: false }],
        [
            'expo-splash-screen',
            { image: './assets/logo.png', imageWidth: 120, backgroundColor: BLACK },
        ],
        './plugins/forbid-device-transfer.ts',
    ],
};

export default config;
