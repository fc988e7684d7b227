import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { DRAFT_HISTORY_KEYS } from '../ai/drafts/draftHistory';
import { DraftProgress } from '../ai/drafts/DraftProgress';
import { DraftView } from '../ai/drafts/DraftView';
import { useDraftRequest } from '../ai/drafts/useDraftRequest';
import { PhotoAnalysisCard } from './PhotoAnalysisCard';
import { ScanForm } from './ScanForm';

export function ScanScreen(): ReactElement {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { photoStore } = useStores();
  const [photoPath, setPhotoPath] = useState<string>();
  const [{ drafts, currentIndex }] = useStoredValue(DRAFT_HISTORY_KEYS.scan);
  const draft = drafts[currentIndex];
  const isSavedByEditor = useRecord('pattern', draft?.pattern.id ?? '') !== undefined;
  const request = useDraftRequest('scan', async (ai, path: string) => {
    const scannedDraft = await ai.scanPhoto(path);
    const imageKey = createId();
    setPhotoPath(undefined);
    photoStore.addPhoto(imageKey, path, 'draft');
    return { ...scannedDraft, pattern: { ...scannedDraft.pattern, imageKey, imageSource: 'photo' } };
  });

  if (request.isPending) {
    return <DraftProgress title="Working out the pattern" />;
  }
  if (!draft?.analysis || isSavedByEditor) {
    return <ScanForm photoPath={photoPath} onChangePhoto={setPhotoPath} request={request} />;
  }
  return (
    <DraftView
      tool="scan"
      draft={draft}
      image={<PhotoAnalysisCard analysis={draft.analysis} imageKey={draft.pattern.imageKey} />}
    >
      <Button
        label="Edit the draft"
        icon={Pencil}
        variant="secondary"
        onPress={() => navigation.navigate('PatternEditor', { pattern: draft.pattern })}
      />
    </DraftView>
  );
}
