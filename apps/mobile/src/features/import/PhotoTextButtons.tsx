import { formatCount, type RecognizedLine } from '@crochet/pattern';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { PhotoSource } from '../../services/PhotoPicker';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';
import { Notice } from '../../ui/Notice';
import { ProgressCard } from '../../ui/ProgressCard';
import { arrangeAddedPages } from './arrangeAddedPages';
import { recognizePhotos } from './recognizePhotos';

const RETRY_ADVICE = 'Lay the page flat in good light, fill the frame with it and try again.';

interface PhotoTextButtonsProps {
  /** If false, the next photo is the first page of a pattern. */
  hasText: boolean;
  onText: (text: string) => void;
}

/** Reads pattern text from the camera or from several photos of the library. */
export function PhotoTextButtons({ hasText, onText }: PhotoTextButtonsProps): ReactElement {
  const services = useServices();
  const [recognizedPages, setRecognizedPages] = useState<RecognizedLine[][]>([]);
  const recognition = useMutation({
    mutationFn: async (source: PhotoSource) => {
      const earlierPages = hasText ? recognizedPages : [];
      const pages = await recognizePhotos(services, source);
      setRecognizedPages([...earlierPages, ...pages]);
      return arrangeAddedPages(earlierPages, pages);
    },
    onSuccess: ({ pageTexts, runningTexts }) =>
      [...pageTexts, ...runningTexts].filter((text) => text !== '').forEach((text) => onText(text)),
  });
  if (recognition.isPending) {
    return <ProgressCard message="Reading your photos…" />;
  }
  return (
    <>
      {recognition.isError && (
        <Notice tone="error" message={`A photo could not be read, so nothing was added. ${RETRY_ADVICE}`} />
      )}
      {recognition.data && <RecognitionNotice texts={recognition.data.pageTexts} />}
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
  const emptyPhotoNames = texts.flatMap((text, index) => (text === '' ? `photo ${index + 1}` : []));
  if (emptyPhotoNames.length > 0) {
    const photos = texts.length === 1 ? 'that photo' : emptyPhotoNames.join(' or ');
    return <Notice tone="warning" message={`No text was found in ${photos}. ${RETRY_ADVICE}`} />;
  }
  return texts.length === 0 ? null : (
    <Notice
      tone="success"
      message={`Added the text of ${formatCount(texts.length, 'photo')}. Numbers can be misread, so compare them with the page.`}
    />
  );
}
