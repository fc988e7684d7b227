import * as Speech from 'expo-speech';

import type { SpeechSynthesizer } from '../services/SpeechSynthesizer';

export const expoSpeechSynthesizer: SpeechSynthesizer = {
  speakText: (text, signal) =>
    new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => void Speech.stop());
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        language: 'en',
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
};
