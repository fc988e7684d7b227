import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import Ruler from 'lucide-react-native/icons/ruler';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { HomeScreen } from '../features/home/HomeScreen';
import { LibraryScreen } from '../features/library/LibraryScreen';
import { ProjectsScreen } from '../features/projects/ProjectsScreen';
import { StudioScreen } from '../features/studio/StudioScreen';
import { ToolsScreen } from '../features/tools/ToolsScreen';
import { DARK_COLORS, LIGHT_COLORS } from '../ui/theme';

function createTabOptions(title: string, Glyph: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Glyph color={color} size={22} strokeWidth={1.8} /> };
}

export const Tabs = createBottomTabNavigator({
  screenOptions: ({ theme }) => {
    const colors = theme.dark ? DARK_COLORS : LIGHT_COLORS;
    return {
      headerShown: false,
      tabBarInactiveTintColor: colors.textSecondary,
      tabBarStyle: { backgroundColor: colors.surface },
      tabBarIconStyle: { height: 24 },
      tabBarLabelStyle: { fontSize: 11, lineHeight: 14 },
    };
  },
  screens: {
    Home: { screen: HomeScreen, options: createTabOptions('Home', House) },
    Library: { screen: LibraryScreen, options: createTabOptions('Library', BookOpen) },
    Studio: { screen: StudioScreen, options: createTabOptions('AI Studio', Sparkles) },
    Projects: { screen: ProjectsScreen, options: createTabOptions('Projects', Layers) },
    Tools: { screen: ToolsScreen, options: createTabOptions('Tools', Ruler) },
  },
});
