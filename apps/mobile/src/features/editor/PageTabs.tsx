import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useColors } from '../../ui/useColors';

const PAGES = ['Details', 'Materials', 'Rows'] as const;
export type Page = (typeof PAGES)[number];

export function PageTabs({ page, onChange }: { page: Page; onChange: (page: Page) => void }): ReactElement {
  const colors = useColors();
  return (
    <HStack role="tablist" gap="none" align="stretch">
      {PAGES.map((name) => (
        <Touchable
          key={name}
          role="tab"
          label={name}
          aria-selected={name === page}
          onPress={() => onChange(name)}
          style={[styles.tab, { borderColor: name === page ? colors.primary : colors.border }]}
        >
          <Text
            variant={name === page ? 'bodyBold' : 'body'}
            color={name === page ? 'primary' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={1.5}
          >
            {name}
          </Text>
        </Touchable>
      ))}
    </HStack>
  );
}

const styles = StyleSheet.create({ tab: { flexGrow: 1, flexShrink: 1, borderBottomWidth: 2 } });
