import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { type PhotoSource, pickPhotos } from '../../services/PhotoPicker';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { RADIUS } from '../../ui/theme';
import { useColors } from '../../ui/useColors';
import { DraftRequestScreen } from '../ai/drafts/DraftRequestScreen';
import type { AiRequestState } from '../ai/useAiRequest';

interface ScanFormProps {
  photoPath: string | undefined;
  onChangePhoto: (photoPath: string | undefined) => void;
  request: AiRequestState<string>;
}

export function ScanForm({ photoPath, onChangePhoto, request }: ScanFormProps): ReactElement {
  const colors = useColors();
  const { photoPicker, files, toasts } = useServices();

  function pickPhoto(source: PhotoSource): void {
    pickPhotos(photoPicker, source).then(
      ([photo]) => onChangePhoto(photo?.path),
      () => toasts.showError('That photo could not be opened'),
    );
  }

  function removePhoto(path: string): void {
    onChangePhoto(undefined);
    request.reset();
    files.deleteFile(path);
  }

  if (photoPath === undefined) {
    return (
      <DraftRequestScreen tool="scan" error={request.error}>
        <EmptyState
          icon={ScanSearch}
          title="How was it made?"
          message="Photograph one piece of crochet in good light, close enough to see each stitch."
        >
          <Button label="Take a photo" icon={Camera} onPress={() => pickPhoto('camera')} />
          <Button label="Choose from your photos" variant="text" onPress={() => pickPhoto('library')} />
        </EmptyState>
      </DraftRequestScreen>
    );
  }
  const action = { label: 'Scan this photo', icon: ScanSearch, onPress: () => request.submit(photoPath) };
  return (
    <DraftRequestScreen tool="scan" error={request.error} action={action}>
      <Image
        accessible
        accessibilityLabel="Your photo"
        cachePolicy="memory"
        source={{ uri: files.getUri(photoPath) }}
        contentFit="contain"
        style={[styles.photo, { backgroundColor: colors.border }]}
      />
      <Button label="Use another photo" variant="text" onPress={() => removePhoto(photoPath)} />
    </DraftRequestScreen>
  );
}

const styles = StyleSheet.create({ photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card } });
