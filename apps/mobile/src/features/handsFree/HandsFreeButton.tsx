import AudioLines from 'lucide-react-native/icons/audio-lines';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';

import { TargetButton } from '../tracker/TargetButton';

export function HandsFreeButton({ isOn, onPress }: { isOn: boolean; onPress: () => void }): ReactElement {
  return (
    <TargetButton
      icon={isOn ? AudioLines : Mic}
      label={isOn ? 'Stop hands-free' : 'Start hands-free'}
      isOn={isOn}
      onPress={onPress}
    />
  );
}
