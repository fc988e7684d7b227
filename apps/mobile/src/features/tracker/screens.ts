import { AnnotationsScreen } from '../annotations/AnnotationsScreen';
import { CountersScreen } from '../counters/CountersScreen';
import { ProgressPhotosScreen } from '../progressPhotos/ProgressPhotosScreen';
import { TimelapseScreen } from '../timelapse/TimelapseScreen';
import { PositionHistoryScreen } from '../workSessions/PositionHistoryScreen';
import { MaterialsScreen } from './MaterialsScreen';
import { RowListScreen } from './RowListScreen';
import { TrackerScreen } from './TrackerScreen';

/** The tracker and the screens that its menu opens. */
export const trackerScreens = {
  Tracker: { screen: TrackerScreen, options: { title: '' } },
  Annotations: { screen: AnnotationsScreen, options: { title: 'Notes and checkpoints' } },
  Counters: { screen: CountersScreen, options: { title: 'Counters' } },
  Materials: { screen: MaterialsScreen, options: { title: 'Hook and yarn' } },
  PositionHistory: { screen: PositionHistoryScreen, options: { title: 'History' } },
  ProgressPhotos: { screen: ProgressPhotosScreen, options: { title: 'Progress photos' } },
  RowList: { screen: RowListScreen, options: { title: 'Find your place' } },
  Timelapse: { screen: TimelapseScreen, options: { title: 'Time-lapse' } },
};
