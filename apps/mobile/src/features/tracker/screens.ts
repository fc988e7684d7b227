import { TrackerScreen } from './TrackerScreen';

export const trackerScreens = {
  Tracker: { screen: TrackerScreen, options: { title: '' } },
};
