import { MIN_TIMELAPSE_PHOTO_COUNT } from '@crochet/contracts';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatShortDate } from '../../formatting/formatDates';
import { useAddPhoto } from '../../hooks/usePhotos';
import { useStores } from '../../hooks/useStores';
import type { PhotoSource } from '../../services/PhotoPicker';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormSheet } from '../../ui/FormSheet';
import { Screen } from '../../ui/Screen';
import { HStack } from '../../ui/Stack';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { type ProgressPhoto, useProgressPhotos } from './useProgressPhotos';

export function ProgressPhotosScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const { recordStore } = useStores();
  const addPhoto = useAddPhoto();
  const photos = useProgressPhotos(projectId);
  const [openPhoto, setOpenPhoto] = useState<ProgressPhoto | null>(null);

  async function addProgressPhoto(source: PhotoSource): Promise<void> {
    const photo = await addPhoto(source);
    if (photo) {
      recordStore.createRecord('progressPhoto', { projectId, ...photo });
    }
  }

  const footer = (
    <>
      <Button label="Take a photo" icon={Camera} onPress={() => void addProgressPhoto('camera')} />
      <Button label="Choose from your photos" variant="text" onPress={() => void addProgressPhoto('library')} />
    </>
  );
  return (
    <Screen footer={footer}>
      {photos.length === 0 && (
        <EmptyState
          icon={Camera}
          title="No photos yet"
          message="Take one from the same spot each time you stop, and they become a time-lapse."
        />
      )}
      {photos.length >= MIN_TIMELAPSE_PHOTO_COUNT && (
        <Button
          label="Play time-lapse"
          icon={Clapperboard}
          variant="secondary"
          onPress={() => navigation.navigate('Timelapse', { projectId }, { pop: true })}
        />
      )}
      <HStack gap="none" align="flex-start" wrap style={styles.grid}>
        {photos.toReversed().map((photo) => (
          <PhotoTile key={photo.id} photo={photo} onPress={() => setOpenPhoto(photo)} />
        ))}
      </HStack>
      {openPhoto && (
        <FormSheet
          title={formatShortDate(openPhoto.data.takenAt)}
          noun="photo"
          isDirty={false}
          onDelete={() => recordStore.deleteRecord('progressPhoto', openPhoto.id)}
          onClose={() => setOpenPhoto(null)}
        >
          <StoredPhoto
            storageKey={openPhoto.data.storageKey}
            label="Progress photo"
            contentFit="contain"
            style={styles.photo}
          />
        </FormSheet>
      )}
    </Screen>
  );
}

function PhotoTile({ photo, onPress }: { photo: ProgressPhoto; onPress: () => void }): ReactElement {
  const date = formatShortDate(photo.data.takenAt);
  return (
    <Touchable label={`Photo from ${date}`} onPress={onPress} style={styles.tile}>
      <StoredPhoto storageKey={photo.data.storageKey} label="Progress photo" style={styles.photo} />
      <Text variant="caption" color="textSecondary">
        {date}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -SPACING.xs },
  tile: { width: '33.33%', gap: SPACING.xs, padding: SPACING.xs },
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.control },
});
