import { GuideEntryScreen } from './GuideEntryScreen';
import { GuideScreen } from './GuideScreen';
import { LessonScreen } from './LessonScreen';

export const guideScreens = {
  Guide: { screen: GuideScreen, options: { title: 'Stitch guide' } },
  GuideEntry: { screen: GuideEntryScreen },
  Lesson: { screen: LessonScreen, options: { title: 'Lesson' } },
};
