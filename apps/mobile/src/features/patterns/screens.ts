import { MyPatternsScreen } from './MyPatternsScreen';
import { PatternCheckScreen } from './PatternCheckScreen';
import { UserPatternScreen } from './UserPatternScreen';

export const patternScreens = {
  MyPatterns: { screen: MyPatternsScreen, options: { title: 'My patterns' } },
  UserPattern: { screen: UserPatternScreen, options: { title: '' } },
  PatternCheck: { screen: PatternCheckScreen, options: { title: 'Check errors' } },
};
