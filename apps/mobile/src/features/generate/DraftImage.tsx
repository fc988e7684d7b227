import type { Pattern } from '@crochet/pattern';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../api/ConnectionError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useStores } from '../../hooks/useStores';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { ProgressCard } from '../../ui/ProgressCard';
import { SPACING } from '../../ui/theme';
import { DRAFT_HISTORY_KEYS, setDraftImage } from '../ai/drafts/draftHistory';
import { useAiRequest } from '../ai/useAiRequest';
import { useCanRequestAutomatically } from '../ai/useCanRequestAutomatically';
import { UserPatternImage } from '../patterns/UserPatternImage';

/** The image is a request of its own, so its failure leaves the pattern usable. */
export function DraftImage({ pattern }: { pattern: Pattern }): ReactElement {
  const { features } = useRemoteConfig();
  return pattern.imageKey === undefined && features.aiImages ? (
    <ImageRequest key={pattern.id} pattern={pattern} />
  ) : (
    <UserPatternImage pattern={pattern} />
  );
}

function describeMissingImage(isOnline: boolean, error: unknown): string {
  if (!isOnline) {
    return 'The picture needs a connection. The pattern is complete without it.';
  }
  return hasErrorCode(error, 'rate_limited')
    ? 'The picture can be tried again later. The pattern is complete without it.'
    : 'There is no picture yet. The pattern is complete without it.';
}

function ImageRequest({ pattern }: { pattern: Pattern }): ReactElement {
  const { createId } = useServices();
  const isOnline = useIsOnline();
  const isAutomatic = useCanRequestAutomatically();
  const { photoStore, recordStore } = useStores();
  const [, setHistory] = useStoredValue(DRAFT_HISTORY_KEYS.generate);
  const request = useAiRequest({
    tool: 'generate',
    isAuxiliary: true,
    execute: async (ai, patternId: string) => {
      const imageKey = createId();
      photoStore.addPhoto(imageKey, await ai.generateImage(patternId, pattern), 'draft');
      setHistory((history) => setDraftImage(history, patternId, imageKey));
      // The user can save the pattern before its image arrives.
      recordStore.updateRecord('pattern', patternId, { imageKey, imageSource: 'ai' });
    },
  });
  const requestFirstImage = useEffectEvent(() => {
    if (isAutomatic) {
      request.submit(pattern.id);
    }
  });
  useEffect(() => requestFirstImage(), []);

  return (
    <View style={styles.frame}>
      {request.isPending ? (
        <ProgressCard message="Drawing a picture…" />
      ) : (
        <Notice message={describeMissingImage(isOnline, request.error)}>
          {isOnline && <Button label="Draw the picture" variant="text" onPress={() => request.submit(pattern.id)} />}
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm } });
