import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface CalculatorScreenProps {
  /** The headline of the current result. */
  headline: string | undefined;
  children: ReactNode;
}

/** The keyboard covers the result under a form, so this screen repeats its headline above the keyboard. */
export function CalculatorScreen({ headline = '', children }: CalculatorScreenProps): ReactElement {
  const isKeyboardVisible = useIsKeyboardVisible();
  useVoiceOverAnnouncement(headline);
  const footer = isKeyboardVisible && headline !== '' && (
    <Card aria-hidden tone="primary" style={styles.bar}>
      <Text variant="heading" color="primary" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {headline}
      </Text>
    </Card>
  );
  return <Screen footer={footer}>{children}</Screen>;
}

const styles = StyleSheet.create({ bar: { paddingVertical: SPACING.sm } });
