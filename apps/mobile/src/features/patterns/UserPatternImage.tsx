import type { Pattern } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { VStack } from '../../ui/Stack';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { Caption } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

export function UserPatternImage({ pattern }: { pattern: Pattern }): ReactElement | null {
  if (pattern.imageKey === undefined) {
    return null;
  }
  return (
    <VStack gap="xs">
      <StoredPhoto storageKey={pattern.imageKey} label={pattern.title} style={styles.image} />
      {pattern.imageSource === 'ai' && (
        <Caption align="center" style={styles.caption}>
          An AI illustration. Yours may look different.
        </Caption>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1.15 },
  caption: { marginHorizontal: SPACING.screen },
});
