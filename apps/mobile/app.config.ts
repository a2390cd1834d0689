import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.crewlark';
const page = { light: '#f7f9fc', dark: '#121417' };

// What iOS shows when it asks for a permission. Android words its own prompts.
const permissions = {
  en: {
    NSCameraUsageDescription: 'Crewlark uses the camera to take photo proof of finished tasks.',
    NSPhotoLibraryUsageDescription: 'Crewlark sends the photos you pick as proof of a task.',
    NSMicrophoneUsageDescription: 'Crewlark listens while you hold the button to speak a command.',
  },
  es: {
    NSCameraUsageDescription: 'Crewlark usa la cámara para fotografiar las tareas terminadas.',
    NSPhotoLibraryUsageDescription: 'Crewlark envía las fotos que elijas como prueba de una tarea.',
    NSMicrophoneUsageDescription:
      'Crewlark escucha mientras mantienes pulsado el botón para dar una orden.',
  },
};

const config: ExpoConfig = {
  name: 'Crewlark',
  slug: 'crewlark',
  scheme: 'crewlark',
  version,
  // Layouts handle only the top and bottom safe-area insets. iPads rotate regardless.
  orientation: 'portrait',
  icon: './assets/icon.png',
  primaryColor: '#007adf',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: permissions.en }, es: { ios: permissions.es } },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...permissions.en },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-foreground.png',
    },
    // The offline copy holds clients' details, and the server can always send it again.
    allowBackup: false,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  plugins: [
    'expo-font',
    'expo-image-picker',
    // Left on, this asks both stores for background audio, which the app never plays.
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissions) }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: page.light,
        dark: { image: './assets/splash.png', backgroundColor: page.dark },
      },
    ],
    ['./plugins/withStorageCap', { megabytes: 200 }],
  ],
};

export default config;
