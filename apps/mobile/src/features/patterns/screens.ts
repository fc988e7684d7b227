import { PatternCheckScreen } from './PatternCheckScreen';

export const patternScreens = {
  PatternCheck: { screen: PatternCheckScreen, options: { title: 'Check errors' } },
};
