import { MAX_RECORDING_SECONDS } from '@crochet/contracts';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../hooks/useServices';

/** A shorter press is a tap, or was ended by the permission dialog. */
const MIN_RECORDING_MS = 500;

export interface VoiceRecording {
  /** False when the microphone is denied. */
  isAllowed: boolean;
  isRecording: boolean;
  startRecording: () => void;
  stopRecording: () => void;
}

/** Records from `startRecording` until `stopRecording` or the time limit. Unmounting discards the recording. */
export function useVoiceRecording(onRecorded: (audioPath: string) => void): VoiceRecording {
  const { voiceRecorder, clock, files, haptics, toasts } = useServices();
  const [isRecording, setIsRecording] = useState(false);
  const endPress = useRef<(outcome: 'keep' | 'discard') => void>(undefined);
  const denial = useQuery({ queryKey: ['isMicrophoneDenied'], queryFn: voiceRecorder.isDenied });
  useEffect(() => () => endPress.current?.('discard'), []);

  async function recordPress(): Promise<void> {
    const pressEnd = new Promise((resolve) => {
      endPress.current = resolve;
    });
    const recording = await voiceRecorder.startRecording();
    if (recording === 'denied') {
      await denial.refetch();
      return;
    }
    setIsRecording(true);
    haptics.playFeedback('medium');
    const startTime = clock.getTime();
    const timerId = clock.setTimeout(stopRecording, MAX_RECORDING_SECONDS * 1000);
    const outcome = await pressEnd;
    clock.clearTimeout(timerId);
    const isLongEnough = clock.getTime() - startTime >= MIN_RECORDING_MS;
    const audioPath = await recording.stop();
    if (outcome === 'keep' && isLongEnough) {
      onRecorded(audioPath);
      return;
    }
    files.deleteFile(audioPath);
    if (outcome === 'keep') {
      toasts.showError('Hold the button while you speak');
    }
  }

  function startRecording(): void {
    if (endPress.current) {
      return;
    }
    void recordPress()
      .catch(() => toasts.showError('The microphone is not available'))
      .finally(() => {
        endPress.current = undefined;
        setIsRecording(false);
      });
  }

  function stopRecording(): void {
    endPress.current?.('keep');
  }

  return { isAllowed: denial.data === false, isRecording, startRecording, stopRecording };
}
