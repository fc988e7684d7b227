export interface SpeechSynthesizer {
  /** Resolves when `text` has been spoken, or when `signal` interrupts it. */
  speakText: (text: string, signal: AbortSignal) => Promise<void>;
}
