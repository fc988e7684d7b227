import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ExportItem } from '../features/settings/ExportItem';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { MAX_CONTENT_WIDTH } from '../ui/theme';
import { useColors } from '../ui/useColors';

/** Replaces the navigator after a render error. The stores and sync are above it and keep running. */
export function ErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={LifeBuoy}
          title="Something went wrong"
          message="Your projects and your place in them are safe. If this keeps happening, update the app; there is no need to reinstall it."
        >
          <Button label="Try again" onPress={resetErrorBoundary} />
          <Card>
            <ExportItem />
          </Card>
        </EmptyState>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
});
