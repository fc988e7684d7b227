import { convertTerms } from '@crochet/pattern';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useSettings } from '../../hooks/useSettings';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Notice } from '../../ui/Notice';
import { OfflineNotice } from '../../ui/OfflineNotice';
import { ProgressCard } from '../../ui/ProgressCard';
import { ScreenFrame } from '../../ui/Screen';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { MaterialList } from '../patterns/MaterialList';
import { PatternOverview } from '../patterns/PatternOverview';
import type { LibraryPatternState } from './useLibraryPattern';
import { usePatternLock } from './usePatternLock';

type PreviewState = Extract<LibraryPatternState, { preview: unknown }>;

interface PatternPreviewViewProps {
  state: PreviewState;
  image: ReactNode;
  onScroll: ScrollViewProps['onScroll'];
}

/** A library pattern whose steps are locked, loading or unavailable. The library is written in US terms. */
export function PatternPreviewView({ state, image, onScroll }: PatternPreviewViewProps): ReactElement {
  const { status, preview } = state;
  const { termsStyle } = useSettings();
  return (
    <ScreenFrame footer={<NextAction state={state} />}>
      <ScrollView onScroll={onScroll} scrollEventThrottle={16}>
        {image}
        <VStack gap="screen" style={styles.content}>
          <PatternOverview pattern={preview}>
            {status === 'locked' && <Badge label="Pro" icon={Lock} tone="primary" />}
          </PatternOverview>
          {status !== 'locked' && <MissingStepsNotice state={state} />}
          {preview.description !== undefined && <Text>{convertTerms(preview.description, 'US', termsStyle)}</Text>}
          <MaterialList pattern={preview} />
          {status === 'locked' && (
            <Notice
              icon={Lock}
              tone="primary"
              title="The steps are part of Pro"
              message="Pro opens every pattern, with its chart and stitch-by-stitch tracking."
            />
          )}
        </VStack>
      </ScrollView>
    </ScreenFrame>
  );
}

function MissingStepsNotice({ state }: { state: PreviewState }): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <OfflineNotice message="Go online to see the steps. Save the pattern then, and it opens offline too." />;
  }
  return state.status === 'failed' ? <ErrorNotice title="The steps did not load" error={state.error} /> : null;
}

function NextAction({ state }: { state: PreviewState }): ReactElement {
  const { requestUnlock } = usePatternLock();
  switch (state.status) {
    case 'locked':
      return <Button label="Unlock with Pro" icon={Lock} onPress={requestUnlock} />;
    case 'failed':
      return <Button label="Load the steps again" variant="secondary" onPress={state.retry} />;
    case 'loading':
      return <ProgressCard message="Loading the steps…" />;
  }
}

const styles = StyleSheet.create({ content: { padding: SPACING.screen, paddingTop: SPACING.sm } });
