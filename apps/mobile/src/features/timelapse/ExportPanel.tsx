import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { hasErrorCode } from '../../api/ConnectionError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { LiveText } from '../../ui/LiveText';
import { Notice } from '../../ui/Notice';
import { OfflineNotice } from '../../ui/OfflineNotice';
import { ProgressBar } from '../../ui/ProgressBar';
import type { ExportProgress } from './exportTimelapse';
import { useTimelapseExport } from './useTimelapseExport';

const STAGE_LABELS: Record<ExportProgress['stage'], string> = {
  uploading: 'Sending your photos',
  encoding: 'Making your video',
  downloading: 'Downloading your video',
};
const MISSING_PHOTO_MESSAGE = 'A photo has not arrived from your other device yet. Open the app there, then try again.';

export function ExportPanel({ storageKeys }: { storageKeys: readonly string[] }): ReactElement {
  const isOnline = useIsOnline();
  const { features } = useRemoteConfig();
  const { startExport, cancelExport, progress, error } = useTimelapseExport(storageKeys);
  if (progress) {
    return (
      <Card>
        <LiveText announcesOnMount>{`${STAGE_LABELS[progress.stage]}…`}</LiveText>
        <ProgressBar label={STAGE_LABELS[progress.stage]} fraction={progress.fraction} />
        <Button label="Cancel" variant="text" onPress={cancelExport} />
      </Card>
    );
  }
  if (!isOnline) {
    return <OfflineNotice message="Go online to export this as a video." />;
  }
  if (!features.timelapseExport) {
    return <Notice message="Video export is not available at the moment. You can still play your time-lapse here." />;
  }
  return (
    <>
      <ErrorNotice error={error} message={hasErrorCode(error, 'not_found') ? MISSING_PHOTO_MESSAGE : undefined} />
      <Button label="Export video" icon={Share} onPress={startExport} />
    </>
  );
}
