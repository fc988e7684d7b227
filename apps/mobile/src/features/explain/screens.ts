import { ExplainScreen } from './ExplainScreen';

export const explainScreens = {
  Explain: { screen: ExplainScreen, options: { title: 'Explain a row' } },
};
