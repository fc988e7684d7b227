import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HeaderAction } from './HeaderAction';
import { Text } from './Text';
import { SPACING } from './theme';
import { Touchable } from './Touchable';

interface HeaderButtonProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

/** A text button at the end of the header, whose height does not grow with the text size. */
export function HeaderButton({ label, onPress, accessibilityLabel = label }: HeaderButtonProps): ReactElement {
  return (
    <HeaderAction>
      <Touchable label={accessibilityLabel} onPress={() => onPress()} style={styles.button}>
        <Text variant="bodyBold" color="primary" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
    </HeaderAction>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACING.sm } });
