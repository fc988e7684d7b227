import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';

import { APP_DIRECTORY, runTool } from './runTool';

/** The Info.plist keys and Android permissions that a package needs when the release bundle contains it. */
const PERMISSIONS_BY_PACKAGE: Record<string, string[]> = {
  'react-native': ['INTERNET'],
  'react-native-image-picker': ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription', 'CAMERA'],
  'expo-audio': ['NSMicrophoneUsageDescription', 'RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS'],
  'expo-speech-recognition': ['NSMicrophoneUsageDescription', 'NSSpeechRecognitionUsageDescription', 'RECORD_AUDIO'],
  'expo-tracking-transparency': ['NSUserTrackingUsageDescription', 'AD_ID'],
  'expo-sharing': ['NSPhotoLibraryAddUsageDescription'],
  'expo-haptics': ['VIBRATE'],
  'expo-iap': ['BILLING'],
};

/** The dev launcher adds this key, and removes it from a release build. */
const DEV_LAUNCHER_PERMISSION = 'NSLocalNetworkUsageDescription';

const GENERATED_DIRECTORIES = ['android', 'ios', 'dist', '.expo'];
const USAGE_DESCRIPTION_KEY = /NS\w+UsageDescription/g;
const ANDROID_PERMISSION_NAME = /(?<=<uses-permission android:name="[\w.]+\.)[A-Z_]+(?="(?![^>]*tools:node="remove"))/g;

/** Runs prebuild on a copy of the app, so that the developer's own `ios/` and `android/` stay unchanged. */
export function readDeclaredPermissions(copyDirectory: string): string[] {
  cpSync(APP_DIRECTORY, copyDirectory, {
    recursive: true,
    filter: (path) => !GENERATED_DIRECTORIES.includes(relative(APP_DIRECTORY, path)),
  });
  runTool(['expo', 'prebuild', '--no-install'], { workingDirectory: copyDirectory, temporaryDirectory: copyDirectory });

  const iosDirectory = join(copyDirectory, 'ios');
  const infoPlists = readdirSync(iosDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('/Info.plist'))
    .map((path) => readFileSync(join(iosDirectory, path), 'utf8'));
  const manifest = readFileSync(join(copyDirectory, 'android/app/src/main/AndroidManifest.xml'), 'utf8');
  return [
    ...infoPlists.flatMap((infoPlist) => infoPlist.match(USAGE_DESCRIPTION_KEY) ?? []),
    ...(manifest.match(ANDROID_PERMISSION_NAME) ?? []),
  ];
}

export function findPermissionErrors(declaredPermissions: string[], sourcePaths: string[]): string[] {
  const allowedPermissions = [...Object.values(PERMISSIONS_BY_PACKAGE).flat(), DEV_LAUNCHER_PERMISSION];
  const unexpected = declaredPermissions
    .filter((permission) => !allowedPermissions.includes(permission))
    .map((permission) => `${permission} is declared, but no feature needs it`);
  const missing = Object.entries(PERMISSIONS_BY_PACKAGE)
    .filter(([packageName]) => sourcePaths.some((path) => path.includes(`node_modules/${packageName}/`)))
    .flatMap(([packageName, permissions]) =>
      permissions
        .filter((permission) => !declaredPermissions.includes(permission))
        .map((permission) => `${packageName} needs ${permission}, which app.config.ts does not declare`),
    );
  return [...unexpected, ...missing];
}
