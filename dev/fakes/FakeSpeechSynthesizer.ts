import type { SpeechSynthesizer } from '@crochet/mobile/src/services/SpeechSynthesizer';

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];

  speakText = (text: string): Promise<void> => {
    this.spokenTexts.push(text);
    return Promise.resolve();
  };
}
