import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { bundledCatalog } from '../../catalog';
import type { Services } from '../services/Services';
import { expoBilling } from './billing/expoBilling';
import { burntToasts } from './burntToasts';
import { createAdMobAds } from './createAdMobAds';
import { createExpoVoiceRecorder } from './createExpoVoiceRecorder';
import { createIdentityProviders } from './createIdentityProviders';
import { createNetInfoNetwork } from './createNetInfoNetwork';
import { expoClipboard } from './expoClipboard';
import { expoDocumentPicker } from './expoDocumentPicker';
import { expoFileSystem } from './expoFileSystem';
import { expoHaptics } from './expoHaptics';
import { expoKeepAwake } from './expoKeepAwake';
import { expoPrinter } from './expoPrinter';
import { expoSecureStorage } from './expoSecureStorage';
import { expoShareSheet } from './expoShareSheet';
import { ExpoSpeechRecognizer } from './ExpoSpeechRecognizer';
import { expoSpeechSynthesizer } from './expoSpeechSynthesizer';
import { ExpoStitchVideo } from './ExpoStitchVideo';
import { MicrophonePermission } from './MicrophonePermission';
import { mlKitTextRecognizer } from './mlKitTextRecognizer';
import { mmkvStorage } from './mmkvStorage';
import { createPostHogAnalytics } from './monitoring/createPostHogAnalytics';
import { createSentryCrashReporter } from './monitoring/createSentryCrashReporter';
import { nativeAppLifecycle } from './nativeAppLifecycle';
import { nativeLinks } from './nativeLinks';
import { nativePdfViewer } from './nativePdfViewer';
import { nativePhotoPicker } from './nativePhotoPicker';
import { systemClock } from './systemClock';

export function createNativeServices(): Services {
  const microphonePermission = new MicrophonePermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync);
  return {
    ads: createAdMobAds(),
    analytics: createPostHogAnalytics(),
    appLifecycle: nativeAppLifecycle,
    billing: expoBilling,
    bundledCatalog,
    clipboard: expoClipboard,
    clock: systemClock,
    crashReporter: createSentryCrashReporter(),
    createId: randomUUID,
    documentPicker: expoDocumentPicker,
    files: expoFileSystem,
    haptics: expoHaptics,
    identityProviders: createIdentityProviders(),
    keepAwake: expoKeepAwake,
    links: nativeLinks,
    network: createNetInfoNetwork(process.env.EXPO_PUBLIC_API_URL ?? '', nativeAppLifecycle),
    pdfViewer: nativePdfViewer,
    photoPicker: nativePhotoPicker,
    printer: expoPrinter,
    regionCode: getLocales()[0].regionCode,
    secureStorage: expoSecureStorage,
    shareSheet: expoShareSheet,
    speechRecognizer: new ExpoSpeechRecognizer(microphonePermission),
    speechSynthesizer: expoSpeechSynthesizer,
    StitchVideo: ExpoStitchVideo,
    storage: mmkvStorage,
    textRecognizer: mlKitTextRecognizer,
    toasts: burntToasts,
    voiceRecorder: createExpoVoiceRecorder(microphonePermission),
  };
}
