import { formatCount } from '@crochet/pattern';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import type { PhotoSource } from '../../services/PhotoPicker';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { Notice } from '../../ui/Notice';
import { ProgressCard } from '../../ui/ProgressCard';
import { recognizePhotos } from './recognizePhotos';

const RETRY_ADVICE = 'Lay the page flat in good light, fill the frame with it and try again.';

/** Reads pattern text from the camera or from several photos of the library. */
export function PhotoTextButtons({ onText }: { onText: (text: string) => void }): ReactElement {
  const services = useServices();
  const recognition = useMutation({
    mutationFn: (source: PhotoSource) => recognizePhotos(services, source),
    onSuccess: (texts) => texts.filter((text) => text !== '').forEach((text) => onText(text)),
  });
  if (recognition.isPending) {
    return <ProgressCard message="Reading your photos…" />;
  }
  return (
    <>
      {recognition.isError && <Notice tone="error" message={`That photo could not be read. ${RETRY_ADVICE}`} />}
      {recognition.data && <RecognitionNotice texts={recognition.data} />}
      <Card>
        <ListItem
          icon={Camera}
          title="Photograph a page"
          description="Read on this device, never uploaded"
          onPress={() => recognition.mutate('camera')}
        />
        <ListItem
          icon={Images}
          title="Choose photos"
          description="Pages or screenshots, in order"
          onPress={() => recognition.mutate('library')}
        />
      </Card>
    </>
  );
}

function RecognitionNotice({ texts }: { texts: string[] }): ReactElement | null {
  const emptyCount = texts.filter((text) => text === '').length;
  if (emptyCount > 0) {
    const photos = texts.length === 1 ? 'that photo' : `${emptyCount} of the ${texts.length} photos`;
    return <Notice tone="warning" message={`No text was found in ${photos}. ${RETRY_ADVICE}`} />;
  }
  return texts.length === 0 ? null : (
    <Notice
      tone="success"
      message={`Added the text of ${formatCount(texts.length, 'photo')}. Numbers can be misread, so compare them with the page.`}
    />
  );
}
