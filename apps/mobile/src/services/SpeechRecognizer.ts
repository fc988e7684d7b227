export interface ListenOptions {
  /** Phrases that the recognizer should favor. */
  expectedPhrases: string[];
  /** Receives the text so far, each time that it changes. */
  onTranscript: (transcript: string) => void;
  /** The platform has ended the session, as it does after a long silence. */
  onEnd: () => void;
  onError: (error: Error) => void;
}

/** Recognizes English on the device. No audio leaves it. */
export interface SpeechRecognizer {
  /** Resolves to false if the device has no English model or the user has denied the microphone. */
  checkAvailability: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Listens until the returned function is called. */
  startListening: (options: ListenOptions) => () => void;
}
