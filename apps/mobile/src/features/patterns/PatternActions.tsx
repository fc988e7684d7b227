import type { Pattern } from '@crochet/pattern';
import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Scaling from 'lucide-react-native/icons/scaling';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { HStack } from '../../ui/Stack';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { ToolbarButton } from '../../ui/ToolbarButton';
import { PrintButton } from '../print/PrintButton';

const ACTIONS = [
  { routeName: 'PatternCheck', icon: ListChecks, label: 'Check errors' },
  { routeName: 'Substitution', icon: Repeat, label: 'Substitute yarn' },
  { routeName: 'ResizePattern', icon: Scaling, label: 'Resize' },
] as const;

/** The actions that every pattern has, whatever its source. */
export function PatternActions({ pattern }: { pattern: Pattern }): ReactElement {
  const navigation = useNavigation();
  const isGrid = useIsLargeText();
  const cellStyle = [styles.cell, isGrid && styles.gridCell];
  return (
    <HStack gap="none" align="flex-start" wrap={isGrid} style={styles.row}>
      {ACTIONS.map(({ routeName, ...action }) => (
        <View key={routeName} style={cellStyle}>
          <ToolbarButton {...action} onPress={() => navigation.navigate(routeName, { pattern })} />
        </View>
      ))}
      <View style={cellStyle}>
        <PrintButton pattern={pattern} />
      </View>
    </HStack>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: SPACING.md },
  /** The labels of two words wrap before the shortest one is cut. */
  cell: { flexGrow: 1, flexShrink: 1, minWidth: MIN_TARGET_SIZE + SPACING.sm },
  gridCell: { width: '50%' },
});
