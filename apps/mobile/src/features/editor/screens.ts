import { createNativeStackScreen } from '@react-navigation/native-stack';

import { PatternEditorScreen } from './PatternEditorScreen';

export const editorScreens = {
  PatternEditor: createNativeStackScreen({
    screen: PatternEditorScreen,
    options: ({ route }) => ({
      title: (route.params.pattern ?? route.params.projectId) ? 'Edit pattern' : 'New pattern',
    }),
  }),
};
