import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  Settings: { screen: SettingsScreen, options: { title: 'Settings' } },
};
