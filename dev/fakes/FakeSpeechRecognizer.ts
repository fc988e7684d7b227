import type { ListenOptions, SpeechRecognizer } from '@crochet/mobile/src/services/SpeechRecognizer';

export class FakeSpeechRecognizer implements SpeechRecognizer {
  isAvailable = true;
  /** The user's answer to the permission request. */
  grantsPermission = true;
  /** The open session, or `null` while the microphone is off. */
  session: ListenOptions | null = null;

  checkAvailability = (): Promise<boolean> => Promise.resolve(this.isAvailable);

  requestPermission = (): Promise<boolean> => {
    this.isAvailable = this.grantsPermission;
    return Promise.resolve(this.grantsPermission);
  };

  startListening = (options: ListenOptions): (() => void) => {
    this.session = options;
    return () => {
      this.session = null;
    };
  };
}
