import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useApi, useSyncClient } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { TEMPORARY_DIRECTORY } from '../../services/FileSystem';
import { useRequireAccount } from '../account/useRequireAccount';
import { type ExportProgress, exportTimelapse } from './exportTimelapse';

const VIDEO_PATH = `${TEMPORARY_DIRECTORY}/Crochet time-lapse.mp4`;

interface TimelapseExport {
  startExport: () => void;
  cancelExport: () => void;
  /** `null` while no export runs. */
  progress: ExportProgress | null;
  error: Error | null;
}

/** Exports the video and opens the share sheet. Leaving the screen cancels it. */
export function useTimelapseExport(storageKeys: readonly string[]): TimelapseExport {
  const { clock, files, shareSheet } = useServices();
  const api = useApi();
  const { photoSync } = useSyncClient();
  const requireAccount = useRequireAccount();
  const [progress, setProgress] = useState<ExportProgress | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function exportAndShare(): Promise<void> {
    if (!(await requireAccount('Sign in to export a video. Our server makes it from your photos.'))) {
      return;
    }
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const path = await exportTimelapse(storageKeys, { api, photoSync, clock, signal, onProgress: setProgress });
    files.moveFile(path, VIDEO_PATH);
    await shareSheet.shareFile(VIDEO_PATH, 'video/mp4');
  }

  const { mutate, reset, error } = useMutation({ mutationFn: exportAndShare, onSettled: () => setProgress(null) });

  function cancelExport(): void {
    controllerRef.current?.abort();
    reset();
  }

  return { startExport: () => mutate(), cancelExport, progress, error };
}
