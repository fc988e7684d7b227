import { AiConsentScreen } from './AiConsentScreen';

export const aiScreens = {
  AiConsent: { screen: AiConsentScreen, options: { title: '' } },
};
