import type { Pattern } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Scaling from 'lucide-react-native/icons/scaling';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { HStack } from '../../ui/Stack';
import { SPACING } from '../../ui/theme';
import { ToolbarButton } from '../../ui/ToolbarButton';
import { PrintButton } from '../print/PrintButton';

/** The actions that every pattern has, whatever its source. */
export function PatternActions({ pattern }: { pattern: Pattern }): ReactElement {
  const navigation = useNavigation();
  const isGrid = useIsLargeText();
  const cellStyle = [styles.cell, isGrid && styles.gridCell];
  return (
    <HStack gap="none" align="flex-start" wrap={isGrid} style={styles.row}>
      <View style={cellStyle}>
        <ToolbarButton
          icon={ListChecks}
          label="Check errors"
          onPress={() => navigation.navigate('PatternCheck', { pattern })}
        />
      </View>
      <View style={cellStyle}>
        <ToolbarButton
          icon={Repeat}
          label="Substitute yarn"
          onPress={() => navigation.navigate('Substitution', { pattern })}
        />
      </View>
      <View style={cellStyle}>
        <ToolbarButton
          icon={Scaling}
          label="Resize"
          onPress={() => navigation.navigate('ResizePattern', { pattern })}
        />
      </View>
      <View style={cellStyle}>
        <PrintButton pattern={pattern} />
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
  gridCell: { width: '50%' },
});
