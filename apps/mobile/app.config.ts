// The app's name, artwork, document types and permissions on each platform.
import type { ExpoConfig } from 'expo/config';

const NAME = '写譜パッド';
const IDENTIFIER = 'app.shafupad';
const MUSIL_TYPE = `${IDENTIFIER}.musil`;

const MUSICXML_TYPES = [
  {
    identifier: 'com.recordare.musicxml.uncompressed',
    conformsTo: 'public.xml',
    extension: 'musicxml',
    mimeType: 'application/vnd.recordare.musicxml+xml',
  },
  {
    identifier: 'com.recordare.musicxml',
    conformsTo: 'public.zip-archive',
    extension: 'mxl',
    mimeType: 'application/vnd.recordare.musicxml',
  },
];

// Android knows no type for .musil, so it arrives as plain bytes. Never add text/plain: that is a shared link.
const ANDROID_MIME_TYPES = [
  'application/octet-stream',
  'application/xml',
  'text/xml',
  ...MUSICXML_TYPES.map(({ mimeType }) => mimeType),
];

// Relative links let the site run from any folder. A phone bundle must keep Expo's own asset paths.
const exportsWebsite = process.argv.includes('export') && process.argv.includes('web');

const config: ExpoConfig = {
  name: NAME,
  slug: 'shafu-pad',
  version: '2.0.0',
  scheme: 'shafupad',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  experiments: exportsWebsite ? { baseUrl: '.' } : {},
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDevelopmentRegion: 'ja',
      CFBundleDocumentTypes: [
        {
          CFBundleTypeName: `${NAME}の楽譜`,
          CFBundleTypeRole: 'Editor',
          LSHandlerRank: 'Owner',
          LSItemContentTypes: [MUSIL_TYPE],
        },
        {
          CFBundleTypeName: 'MusicXML',
          CFBundleTypeRole: 'Viewer',
          LSHandlerRank: 'Alternate',
          LSItemContentTypes: [...MUSICXML_TYPES.map(({ identifier }) => identifier), 'public.xml'],
        },
      ],
      UTExportedTypeDeclarations: [
        {
          UTTypeIdentifier: MUSIL_TYPE,
          UTTypeDescription: `${NAME}の楽譜`,
          UTTypeConformsTo: ['public.xml'],
          UTTypeTagSpecification: { 'public.filename-extension': ['musil'] },
        },
      ],
      UTImportedTypeDeclarations: MUSICXML_TYPES.map((type) => ({
        UTTypeIdentifier: type.identifier,
        UTTypeDescription: 'MusicXML',
        UTTypeConformsTo: [type.conformsTo],
        UTTypeTagSpecification: {
          'public.filename-extension': [type.extension],
          'public.mime-type': [type.mimeType],
        },
      })),
    },
  },
  android: {
    package: IDENTIFIER,
    // Scores stay on the device. The folder that the user picks is the copy that outlives the app.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: '#007AFF',
    },
    blockedPermissions: [
      'ACCESS_NETWORK_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
    intentFilters: [
      {
        action: 'VIEW',
        category: ['DEFAULT'],
        data: ANDROID_MIME_TYPES.map((mimeType) => ({ scheme: 'content', mimeType })),
      },
    ],
  },
  web: { name: NAME, lang: 'ja', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-file-system', { enableFileSharing: true, supportsOpeningDocumentsInPlace: true }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-sharing',
      {
        android: {
          enabled: true,
          singleShareMimeTypes: ANDROID_MIME_TYPES,
          multipleShareMimeTypes: ANDROID_MIME_TYPES,
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#F2F2F7',
        dark: { image: './assets/splash.png', backgroundColor: '#000000' },
      },
    ],
    // Built with Xcode 27, an app without scenes is stopped at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    './plugins/withKeptData',
    './plugins/withOfflineRelease',
    './plugins/withOpenInPlace',
    './plugins/withSingleDelivery',
  ],
};

export default config;
