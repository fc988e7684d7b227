import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../errors/getErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { OfflineNotice } from '../../ui/OfflineNotice';
import { ProgressCard } from '../../ui/ProgressCard';
import { RetryNotice } from '../../ui/RetryNotice';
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

/** A library pattern whose steps are locked, on their way or unavailable. */
export function PatternPreviewView({ state, image, onScroll }: PatternPreviewViewProps): ReactElement {
  const { status, preview } = state;
  return (
    <ScreenFrame footer={<NextAction state={state} />}>
      <ScrollView onScroll={onScroll} scrollEventThrottle={16}>
        {image}
        <VStack gap="screen" style={styles.content}>
          <PatternOverview pattern={preview}>
            {status === 'locked' && <Badge label="Pro" icon={Lock} tone="primary" />}
          </PatternOverview>
          {preview.description !== undefined && <Text>{preview.description}</Text>}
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

function NextAction({ state }: { state: PreviewState }): ReactElement {
  const { requestUnlock } = usePatternLock();
  const isOnline = useIsOnline();
  if (state.status === 'locked') {
    return <Button label="Unlock with Pro" icon={Lock} onPress={requestUnlock} />;
  }
  if (!isOnline) {
    return <OfflineNotice message="Go online and save this pattern to keep it offline." />;
  }
  if (state.status === 'failed') {
    return <RetryNotice title="The steps did not load" message={getErrorMessage(state.error)} onRetry={state.retry} />;
  }
  return <ProgressCard message="Loading the steps…" />;
}

const styles = StyleSheet.create({ content: { padding: SPACING.screen, paddingTop: SPACING.sm } });
