import { PatternEditorScreen } from './PatternEditorScreen';

export const editorScreens = {
  PatternEditor: { screen: PatternEditorScreen, options: { title: 'Edit pattern' } },
};
