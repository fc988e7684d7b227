import type { Pattern } from '@crochet/pattern';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useStoredPhoto } from '../../hooks/usePhotos';
import { VStack } from '../../ui/Stack';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { Caption } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';

export function UserPatternImage({ pattern }: { pattern: Pattern }): ReactElement | null {
  return pattern.imageKey === undefined ? null : <CaptionedImage pattern={pattern} storageKey={pattern.imageKey} />;
}

function CaptionedImage({ pattern, storageKey }: { pattern: Pattern; storageKey: string }): ReactElement {
  const { uri, isDownloading } = useStoredPhoto(storageKey);
  const isMissing = uri === undefined && !isDownloading;
  return (
    <VStack gap="xs" style={styles.frame}>
      <StoredPhoto storageKey={storageKey} label={pattern.title} style={styles.image} />
      {isMissing && <Caption align="center">The picture is not on this device yet.</Caption>}
      {!isMissing && pattern.imageSource === 'ai' && (
        <Caption align="center">An AI illustration. Yours may look different.</Caption>
      )}
    </VStack>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: 480, paddingHorizontal: SPACING.screen },
  image: { width: '100%', aspectRatio: 1, borderRadius: RADIUS.card },
});
