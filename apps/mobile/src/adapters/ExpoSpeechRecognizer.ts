import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
  type SetCategoryOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type { ListenOptions, SpeechRecognizer } from '../services/SpeechRecognizer';
import type { MicrophonePermission } from './MicrophonePermission';

/** These only announce the `end` event. */
const HARMLESS_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = ['aborted', 'no-speech', 'speech-timeout'];
/** The default mode, `measurement`, would make the spoken instructions very quiet. */
const IOS_AUDIO_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
  mode: 'default',
};

function supportsOnDeviceEnglish(): boolean {
  // iOS reports on the device's language only, and uses a server for a language that has no on-device model.
  const isReportValid = Platform.OS !== 'ios' || getLocales()[0].languageCode === 'en';
  return isReportValid && ExpoSpeechRecognitionModule.supportsOnDeviceRecognition();
}

export class ExpoSpeechRecognizer implements SpeechRecognizer {
  /** Set by `checkAvailability`. */
  private locale: string | undefined;

  constructor(private readonly permission: MicrophonePermission) {}

  async checkAvailability(): Promise<boolean> {
    if ((await this.permission.isDenied()) || !supportsOnDeviceEnglish()) {
      return false;
    }
    // Android 12 and earlier can send audio to a server despite `requiresOnDeviceRecognition`. They list no locale.
    const { installedLocales } = await ExpoSpeechRecognitionModule.getSupportedLocales({});
    const preferredLocales = [getLocales()[0].languageTag, 'en-US', ...installedLocales];
    this.locale = preferredLocales.find((locale) => locale.startsWith('en-') && installedLocales.includes(locale));
    return this.locale !== undefined;
  }

  /** On-device recognition needs only the microphone, not iOS's permission for server-based recognition. */
  async requestPermission(): Promise<boolean> {
    const isGranted = await this.permission.requestPermission();
    if (isGranted) {
      // The first instruction is spoken before listening starts, and the silent switch mutes iOS's default category.
      ExpoSpeechRecognitionModule.setCategoryIOS(IOS_AUDIO_CATEGORY);
    }
    return isGranted;
  }

  startListening({ expectedPhrases, onTranscript, onEnd, onError }: ListenOptions): () => void {
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ results }) => {
        if (results[0]?.transcript) {
          onTranscript(results[0].transcript);
        }
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error, message }) => {
        if (!HARMLESS_ERROR_CODES.includes(error)) {
          onError(new Error(`Speech recognition failed with code ${error}: ${message}`));
        }
      }),
      ExpoSpeechRecognitionModule.addListener('end', onEnd),
    ];
    ExpoSpeechRecognitionModule.start({
      lang: this.locale,
      requiresOnDeviceRecognition: true,
      // Android plays a tone at the start of every session that is not continuous.
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: expectedPhrases,
      iosTaskHint: 'confirmation',
      iosCategory: IOS_AUDIO_CATEGORY,
    });
    return () => {
      subscriptions.forEach((subscription) => subscription.remove());
      ExpoSpeechRecognitionModule.abort();
    };
  }
}
