import { createStaticNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { accountScreens, welcomeScreens } from '../features/account/screens';
import { aiScreens } from '../features/ai/screens';
import { checkScreens } from '../features/check/screens';
import { editorScreens } from '../features/editor/screens';
import { explainScreens } from '../features/explain/screens';
import { guideScreens } from '../features/guide/screens';
import { importScreens } from '../features/import/screens';
import { libraryScreens } from '../features/library/screens';
import { patternScreens } from '../features/patterns/screens';
import { projectScreens } from '../features/projects/screens';
import { settingsScreens } from '../features/settings/screens';
import { studioScreens } from '../features/studio/screens';
import { subscriptionScreens } from '../features/subscription/screens';
import { toolScreens } from '../features/tools/screens';
import { trackerScreens } from '../features/tracker/screens';
import { Tabs } from './Tabs';
import { useNavigationTheme } from './useNavigationTheme';

const RootStack = createNativeStackNavigator({
  screenOptions: ({ theme }) => ({
    // From iOS 26 a swipe anywhere would go back, also on a scrub bar or the counting target.
    fullScreenGestureEnabled: false,
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerTintColor: theme.colors.text,
    headerTitleAlign: 'center',
    headerTitleStyle: { fontSize: 17 },
  }),
  screens: {
    ...welcomeScreens,
    // The title names the back button of the next screen.
    Tabs: { screen: Tabs, options: { headerShown: false, title: 'Crochet Companion' } },
    ...accountScreens,
    ...aiScreens,
    ...checkScreens,
    ...editorScreens,
    ...explainScreens,
    ...guideScreens,
    ...importScreens,
    ...libraryScreens,
    ...patternScreens,
    ...projectScreens,
    ...settingsScreens,
    ...studioScreens,
    ...subscriptionScreens,
    ...toolScreens,
    ...trackerScreens,
  },
});

type RootStackType = typeof RootStack;

// Gives `useNavigation` the route names and parameters in every feature.
declare module '@react-navigation/native' {
  interface RootNavigator extends RootStackType {}
}

const StaticNavigation = createStaticNavigation(RootStack);

export function Navigation(): ReactElement {
  return <StaticNavigation theme={useNavigationTheme()} />;
}
