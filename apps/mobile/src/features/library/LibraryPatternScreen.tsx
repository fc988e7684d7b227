import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CatalogImage } from '../../ui/CatalogImage';
import { RADIUS, SPACING } from '../../ui/theme';
import { PatternView } from '../patterns/PatternView';
import { FloatingHeader } from './FloatingHeader';
import { ImageSourceLabel } from './ImageSourceLabel';
import { PatternPreviewView } from './PatternPreviewView';
import { SavePatternButton } from './SavePatternButton';
import { useLibraryPattern } from './useLibraryPattern';
import { usePatternLock } from './usePatternLock';
import { WithdrawnState } from './WithdrawnState';

/** On the smallest phone, the title is about to pass under the header at this scroll offset. */
const OPAQUE_HEADER_OFFSET = 240;
/** On a wider screen, the image is centered between the header's buttons. */
const MAX_FULL_IMAGE_WIDTH = 580;

export function LibraryPatternScreen({ route }: StaticScreenProps<{ patternId: string }>): ReactElement {
  const state = useLibraryPattern(route.params.patternId);
  useInitialPaywall(state.status === 'locked');
  const isWide = useSafeAreaFrame().width > MAX_FULL_IMAGE_WIDTH;
  const isReady = state.status === 'ready';
  // The preview and the whole pattern are separate scroll views, and each starts at the top.
  const [scrolledView, setScrolledView] = useState<'pattern' | 'preview' | null>(null);
  const currentView = isReady ? 'pattern' : 'preview';
  const handleScroll: ScrollViewProps['onScroll'] = ({ nativeEvent }) =>
    setScrolledView(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET ? currentView : null);

  if (state.status === 'withdrawn') {
    return (
      <>
        <FloatingHeader title="" isOpaque={false} />
        <WithdrawnState title="This pattern is no longer in the library" />
      </>
    );
  }
  const { title, imageKey, imageSource } = isReady ? state.pattern : state.preview;
  const image = imageKey !== undefined && (
    <View style={isWide && styles.insetImage}>
      <CatalogImage imageKey={imageKey} style={[styles.image, isWide && styles.roundedImage]} />
      <ImageSourceLabel imageSource={imageSource} />
    </View>
  );
  return (
    <>
      <FloatingHeader title={title} isOpaque={scrolledView === currentView}>
        <SavePatternButton patternId={route.params.patternId} pattern={isReady ? state.pattern : undefined} />
      </FloatingHeader>
      {isReady ? (
        <PatternView pattern={state.pattern} image={image} onScroll={handleScroll} />
      ) : (
        <PatternPreviewView state={state} image={image} onScroll={handleScroll} />
      )}
    </>
  );
}

/** A locked pattern opens with the paywall on top. Closing that leaves the pattern's preview. */
function useInitialPaywall(isLocked: boolean): void {
  const { requestUnlock } = usePatternLock();
  const handleOpen = useEffectEvent(() => {
    if (isLocked) {
      requestUnlock();
    }
  });
  useEffect(() => handleOpen(), []);
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1 },
  insetImage: { width: 440, alignSelf: 'center', marginVertical: SPACING.sm },
  roundedImage: { borderRadius: RADIUS.card },
});
