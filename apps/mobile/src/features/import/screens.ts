import { ImportScreen } from './ImportScreen';

export const importScreens = {
  Import: { screen: ImportScreen, options: { title: 'Import a pattern' } },
};
