import type { Pattern } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Scaling from 'lucide-react-native/icons/scaling';
import type { ReactElement } from 'react';

import { HStack } from '../../ui/Stack';
import { ToolbarButton } from '../../ui/ToolbarButton';
import { PrintButton } from '../print/PrintButton';

/** The actions that every pattern has, whatever its source. */
export function PatternActions({ pattern }: { pattern: Pattern }): ReactElement {
  const navigation = useNavigation();
  return (
    <HStack gap="xs" align="flex-start">
      <ToolbarButton
        icon={ListChecks}
        label="Check errors"
        onPress={() => navigation.navigate('PatternCheck', { pattern })}
      />
      <ToolbarButton
        icon={Repeat}
        label="Substitute yarn"
        onPress={() => navigation.navigate('Substitution', { pattern })}
      />
      <ToolbarButton icon={Scaling} label="Resize" onPress={() => navigation.navigate('ResizePattern', { pattern })} />
      <PrintButton pattern={pattern} />
    </HStack>
  );
}
