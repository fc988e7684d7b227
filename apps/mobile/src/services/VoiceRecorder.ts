export interface Recording {
  /** Resolves to the path of an M4A file in TEMPORARY_DIRECTORY. The caller deletes it. */
  stop: () => Promise<string>;
}

export interface VoiceRecorder {
  /** Resolves to false until the user has been asked. */
  isDenied: () => Promise<boolean>;
  /** Asks for the microphone permission if needed. */
  startRecording: () => Promise<Recording | 'denied'>;
}
