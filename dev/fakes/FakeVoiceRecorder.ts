import type { Recording, VoiceRecorder } from '@crochet/mobile/src/services/VoiceRecorder';

import type { FakeFileSystem } from './FakeFileSystem';

export class FakeVoiceRecorder implements VoiceRecorder {
  isMicrophoneDenied = false;

  constructor(private readonly files: FakeFileSystem) {}

  isDenied = (): Promise<boolean> => Promise.resolve(this.isMicrophoneDenied);

  startRecording = (): Promise<Recording | 'denied'> => {
    const stop = (): Promise<string> =>
      Promise.resolve(this.files.createTemporaryFile(new TextEncoder().encode('sample audio')));
    return Promise.resolve(this.isMicrophoneDenied ? 'denied' : { stop });
  };
}
