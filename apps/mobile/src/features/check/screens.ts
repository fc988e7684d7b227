import { CheckScreen } from './CheckScreen';

export const checkScreens = {
  Check: { screen: CheckScreen, options: { title: 'Check a pattern' } },
};
