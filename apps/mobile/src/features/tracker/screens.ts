import { AnnotationsScreen } from '../annotations/AnnotationsScreen';
import { TrackerScreen } from './TrackerScreen';

/** The tracker and the screens that its menu opens. */
export const trackerScreens = {
  Tracker: { screen: TrackerScreen, options: { title: '' } },
  Annotations: { screen: AnnotationsScreen, options: { title: 'Notes and checkpoints' } },
};
