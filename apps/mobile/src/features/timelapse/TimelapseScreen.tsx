import { MIN_TIMELAPSE_PHOTO_COUNT } from '@crochet/contracts';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { useProgressPhotos } from '../progressPhotos/useProgressPhotos';
import { ExportPanel } from './ExportPanel';
import { TimelapsePlayer } from './TimelapsePlayer';

export function TimelapseScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const photos = useProgressPhotos(projectId);
  if (photos.length < MIN_TIMELAPSE_PHOTO_COUNT) {
    return (
      <Screen>
        <EmptyState
          icon={Clapperboard}
          title="Watch it grow"
          message="A time-lapse needs at least two progress photos."
        >
          <Button
            label="Add photos"
            onPress={() => navigation.navigate('ProgressPhotos', { projectId }, { pop: true })}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen>
      <TimelapsePlayer photos={photos} />
      <ExportPanel storageKeys={photos.map(({ data }) => data.storageKey)} />
    </Screen>
  );
}
