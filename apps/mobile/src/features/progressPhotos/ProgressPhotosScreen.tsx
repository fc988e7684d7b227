import { MIN_TIMELAPSE_PHOTO_COUNT } from '@crochet/contracts';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { formatShortDate } from '../../formatting/formatDates';
import { useAddPhotos } from '../../hooks/usePhotos';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FormSheet } from '../../ui/FormSheet';
import { Notice } from '../../ui/Notice';
import { ScreenFrame } from '../../ui/Screen';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { Caption } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { usePhotoProblem } from './usePhotoProblem';
import { type ProgressPhoto, useProgressPhotos } from './useProgressPhotos';

const MAX_PICKED_PHOTO_COUNT = 20;
const COLUMN_COUNT = 3;

export function ProgressPhotosScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const { recordStore } = useStores();
  const addPhotos = useAddPhotos(MAX_PICKED_PHOTO_COUNT);
  const photos = useProgressPhotos(projectId);
  const [openPhoto, setOpenPhoto] = useState<ProgressPhoto | null>(null);

  const adding = useMutation({
    mutationFn: addPhotos,
    onSuccess: (addedPhotos) =>
      addedPhotos.forEach((photo) => recordStore.createRecord('progressPhoto', { projectId, ...photo })),
  });

  const footer = (
    <>
      <Button label="Take a photo" icon={Camera} isBusy={adding.isPending} onPress={() => adding.mutate('camera')} />
      <Button
        label="Choose from your photos"
        variant="text"
        disabled={adding.isPending}
        onPress={() => adding.mutate('library')}
      />
    </>
  );
  const playButton = (
    <Button
      label="Play time-lapse"
      icon={Clapperboard}
      variant="secondary"
      onPress={() => navigation.navigate('Timelapse', { projectId }, { pop: true })}
      style={styles.playButton}
    />
  );
  return (
    <ScreenFrame footer={footer}>
      <FlatList
        data={photos.toReversed()}
        numColumns={COLUMN_COUNT}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={photos.length >= MIN_TIMELAPSE_PHOTO_COUNT ? playButton : null}
        ListEmptyComponent={
          <EmptyState
            icon={Camera}
            title="No photos yet"
            message="Take one from the same spot each time you stop, and they become a time-lapse."
          />
        }
        renderItem={({ item }) => <PhotoTile photo={item} onPress={() => setOpenPhoto(item)} />}
      />
      {openPhoto && (
        <FormSheet
          title={formatShortDate(openPhoto.data.takenAt)}
          noun="photo"
          isDirty={false}
          onDelete={() => recordStore.deleteRecord('progressPhoto', openPhoto.id)}
          onClose={() => setOpenPhoto(null)}
        >
          <OpenPhoto storageKey={openPhoto.data.storageKey} />
        </FormSheet>
      )}
    </ScreenFrame>
  );
}

function OpenPhoto({ storageKey }: { storageKey: string }): ReactElement {
  const problem = usePhotoProblem(storageKey);
  return (
    <>
      {problem && <Notice message={problem.message} />}
      <StoredPhoto storageKey={storageKey} label="Progress photo" contentFit="contain" style={styles.photo} />
    </>
  );
}

function PhotoTile({ photo, onPress }: { photo: ProgressPhoto; onPress: () => void }): ReactElement {
  const date = formatShortDate(photo.data.takenAt);
  const problem = usePhotoProblem(photo.data.storageKey);
  return (
    <Touchable label={`Photo from ${date}`} accessibilityHint={problem?.label} onPress={onPress} style={styles.tile}>
      <StoredPhoto storageKey={photo.data.storageKey} label="Progress photo" style={styles.photo} />
      <Caption>{problem ? `${date}\n${problem.label}` : date}</Caption>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen - SPACING.xs, paddingVertical: SPACING.md },
  playButton: { marginHorizontal: SPACING.xs, marginBottom: SPACING.md },
  tile: { width: `${100 / COLUMN_COUNT}%`, justifyContent: 'flex-start', gap: SPACING.xs, padding: SPACING.xs },
  photo: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.control },
});
