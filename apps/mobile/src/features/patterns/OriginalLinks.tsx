import type { Pattern } from '@crochet/pattern';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useServices } from '../../hooks/useServices';
import { useStores } from '../../hooks/useStores';
import { getPatternPdfPath } from '../../storage/openStores';
import { Card } from '../../ui/Card';
import { ListItem } from '../../ui/ListItem';

/** Opens the PDF that a pattern was imported from, if it is on this device, and the designer's page. */
export function OriginalLinks({ pattern }: { pattern: Pattern }): ReactElement | null {
  const { files, pdfViewer, toasts } = useServices();
  const openUrl = useOpenUrl();
  const pdfPath = getPatternPdfPath(useStores(), pattern.id);
  const hasPdf = files.hasFile(pdfPath);
  const { sourceUrl } = pattern;

  function showFailure(): void {
    toasts.showError('No app could open this');
  }

  if (!hasPdf && sourceUrl === undefined) {
    return null;
  }
  return (
    <Card>
      {hasPdf && (
        <ListItem
          icon={FileText}
          title="Open the original PDF"
          description="Kept on this device"
          onPress={() => void pdfViewer.openPdf(pdfPath).catch(showFailure)}
        />
      )}
      {sourceUrl !== undefined && (
        <ListItem
          icon={Globe}
          title="Open the designer’s page"
          description={new URL(sourceUrl).hostname}
          onPress={() => openUrl(sourceUrl)}
        />
      )}
    </Card>
  );
}
