import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';
import ar from './src/i18n/locales/ar.json';
import de from './src/i18n/locales/de.json';
import en from './src/i18n/locales/en.json';
import es from './src/i18n/locales/es.json';
import fr from './src/i18n/locales/fr.json';
import pl from './src/i18n/locales/pl.json';

const APPLICATION_ID = 'app.tarnway';
const PETROL = '#264653';
const GPX_TYPE_ID = 'com.topografix.gpx';
/** Apps label GPX with any of these; the importer judges by content. */
const GPX_MIME_TYPES = [
    'application/gpx+xml',
    'application/xml',
    'text/xml',
    'application/octet-stream',
];
const TRANSLATIONS = { en, de, fr, es, pl, ar };

function getPermissionTexts({ systemPrompt }: Pick<typeof en, 'systemPrompt'>) {
    return {
        NSLocationWhenInUseUsageDescription: systemPrompt.whileInUse,
        NSLocationAlwaysAndWhenInUseUsageDescription: systemPrompt.always,
    };
}

const config: ExpoConfig = {
    name: 'Tarnway',
    slug: 'tarnway',
    scheme: 'tarnway',
    version: packageJson.version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    updates: { enabled: false },
    locales: Object.fromEntries(
        Object.entries(TRANSLATIONS).map(([language, texts]) => [
            language,
            { ios: getPermissionTexts(texts) },
        ]),
    ),
    android: {
        package: APPLICATION_ID,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/images/adaptive-icon.png',
            monochromeImage: './assets/images/adaptive-icon.png',
            backgroundColor: PETROL,
        },
        // The task manager schedules persistent jobs, which crash without this permission.
        permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS', 'VIBRATE'],
        blockedPermissions: [
            'ACCESS_WIFI_STATE',
            'ACTIVITY_RECOGNITION',
            'READ_EXTERNAL_STORAGE',
            'RECORD_AUDIO',
            'SYSTEM_ALERT_WINDOW',
            'WRITE_EXTERNAL_STORAGE',
        ].map((name) => `android.permission.${name}`),
        intentFilters: [
            {
                action: 'VIEW',
                category: ['DEFAULT', 'BROWSABLE'],
                data: GPX_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
            },
            { action: 'VIEW', category: ['DEFAULT', 'BROWSABLE'], data: [{ scheme: 'geo' }] },
        ],
    },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        scheme: 'geo',
        entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
        infoPlist: {
            ITSAppUsesNonExemptEncryption: false,
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSAllowsLocalNetworking: true,
            },
            UIBackgroundModes: ['audio'],
            LSSupportsOpeningDocumentsInPlace: false,
            CFBundleDocumentTypes: [
                {
                    CFBundleTypeName: 'GPX',
                    CFBundleTypeRole: 'Viewer',
                    LSHandlerRank: 'Alternate',
                    LSItemContentTypes: [GPX_TYPE_ID, 'public.xml'],
                },
            ],
            UTImportedTypeDeclarations: [
                {
                    UTTypeIdentifier: GPX_TYPE_ID,
                    UTTypeDescription: 'GPX',
                    UTTypeConformsTo: ['public.xml'],
                    UTTypeTagSpecification: {
                        'public.filename-extension': ['gpx'],
                        'public.mime-type': ['application/gpx+xml'],
                    },
                },
            ],
        },
    },
    plugins: [
        // Mods run in reverse order of listing, so these two see what the others have added.
        './plugins/withoutUnusedIosCapabilities',
        './plugins/withIosBackupExclusion',
        '@maplibre/maplibre-react-native',
        [
            'expo-audio',
            {
                microphonePermission: false,
                recordAudioAndroid: false,
                enableBackgroundPlayback: false,
            },
        ],
        // `supportsRTL` and `forcesRTL` stay unset: iOS would overwrite the in-app language choice.
        ['expo-localization', { supportedLocales: Object.keys(TRANSLATIONS) }],
        [
            'expo-location',
            {
                locationWhenInUsePermission: en.systemPrompt.whileInUse,
                locationAlwaysAndWhenInUsePermission: en.systemPrompt.always,
                locationAlwaysPermission: false,
                motionUsagePermission: false,
                isIosBackgroundLocationEnabled: true,
                isAndroidBackgroundLocationEnabled: true,
                isAndroidForegroundServiceEnabled: true,
                androidForegroundServiceIcon: './assets/images/notification-icon.png',
            },
        ],
        [
            'expo-notifications',
            {
                icon: './assets/images/notification-icon.png',
                color: PETROL,
                sounds: ['./assets/sounds/alarm.wav', './assets/sounds/chime.wav'],
            },
        ],
        ['expo-sensors', { motionPermission: false }],
        [
            'expo-sharing',
            {
                android: {
                    enabled: true,
                    singleShareMimeTypes: GPX_MIME_TYPES,
                    multipleShareMimeTypes: GPX_MIME_TYPES,
                },
            },
        ],
        [
            'expo-splash-screen',
            {
                image: './assets/images/adaptive-icon.png',
                imageWidth: 240,
                backgroundColor: PETROL,
            },
        ],
    ],
};

export default config;
