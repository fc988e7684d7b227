import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { IconButton } from '../../ui/IconButton';

export function SettingsButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />;
}
