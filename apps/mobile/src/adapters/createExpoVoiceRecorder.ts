import { AudioModule, type AudioRecorder, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { Recording, VoiceRecorder } from '../services/VoiceRecorder';
import { moveToTemporaryDirectory } from './expoFileSystem';
import type { MicrophonePermission } from './MicrophonePermission';

/** The other preset records 3GP on Android, which transcription providers reject. */
const PRESET = RecordingPresets.HIGH_QUALITY;
/** The native recorder reads its platform's options from the top level. */
const RECORDER_OPTIONS = { ...PRESET, ...(Platform.OS === 'ios' ? PRESET.ios : PRESET.android), numberOfChannels: 1 };

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
}

async function stopRecorder(recorder: AudioRecorder): Promise<string> {
  try {
    const { uri } = recorder;
    await recorder.stop();
    if (!uri) {
      throw new Error('recorder.uri is empty after recording');
    }
    return moveToTemporaryDirectory(uri);
  } finally {
    await releaseRecorder(recorder);
  }
}

async function startRecorder(): Promise<Recording> {
  const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
  try {
    // iOS rejects `allowsRecording` without `playsInSilentMode`.
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
  return { stop: () => stopRecorder(recorder) };
}

export function createExpoVoiceRecorder(permission: MicrophonePermission): VoiceRecorder {
  return {
    isDenied: permission.isDenied,
    startRecording: async () => ((await permission.requestPermission()) ? startRecorder() : 'denied'),
  };
}
