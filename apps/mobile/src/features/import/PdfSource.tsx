import { extractPdfTextEndpoint, MAX_PDF_BYTES, type PdfText } from '@crochet/contracts';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { useAccountManager, useAuthState } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { PickedDocument } from '../../services/DocumentPicker';
import { PDF_MIME_TYPE } from '../../services/PdfViewer';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { ListItem } from '../../ui/ListItem';
import { Notice } from '../../ui/Notice';
import { OfflineNotice } from '../../ui/OfflineNotice';
import { ProgressCard } from '../../ui/ProgressCard';

const ERROR_TITLE = 'The PDF was not read';

function describeInvalidSize(byteCount: number): string | undefined {
  if (byteCount > MAX_PDF_BYTES) {
    return `This PDF is larger than ${MAX_PDF_BYTES / 2 ** 20} MB. Copy its text and paste it here instead.`;
  }
  return byteCount === 0 ? 'This file is empty. Download it again and try the new copy.' : undefined;
}

/** Picks a PDF and has the server extract its text. A user without an account is asked first. */
export function PdfSource({ onRead }: { onRead: (document: PickedDocument, pdfText: PdfText) => void }): ReactElement {
  const { documentPicker, files } = useServices();
  const accountManager = useAccountManager();
  const isOnline = useIsOnline();
  const needsConsent = useAuthState().status === 'local';

  const extraction = useMutation({
    mutationFn: async ({ path }: PickedDocument) => {
      await accountManager.ensureSession();
      return accountManager.api.request(extractPdfTextEndpoint, { filePath: path });
    },
    onSuccess: (pdfText, document) => onRead(document, pdfText),
  });
  const selection = useMutation({
    mutationFn: async () => {
      extraction.reset();
      const document = await documentPicker.pickDocument(PDF_MIME_TYPE);
      return document && { ...document, sizeErrorMessage: describeInvalidSize(files.getByteCount(document.path)) };
    },
    onSuccess: (document) => {
      if (document && !document.sizeErrorMessage && !needsConsent) {
        extraction.mutate(document);
      }
    },
  });

  const document = selection.data;
  if (extraction.isPending) {
    return <ProgressCard message="Reading your PDF…" />;
  }
  if (!isOnline) {
    return <OfflineNotice message="Go online to import a PDF. Photos and pasted text work offline." />;
  }
  if (document && !document.sizeErrorMessage && needsConsent && extraction.isIdle) {
    return (
      <Notice
        tone="primary"
        title="Send this PDF to be read?"
        message="Our server reads the text and sends it straight back. It keeps neither the file nor the text."
      >
        <Button label="Send and read" onPress={() => extraction.mutate(document)} />
        <Button label="Not now" variant="text" onPress={selection.reset} />
      </Notice>
    );
  }
  return (
    <>
      <ErrorNotice title={ERROR_TITLE} error={selection.error ?? extraction.error} />
      {document?.sizeErrorMessage !== undefined && (
        <Notice tone="error" title={ERROR_TITLE} message={document.sizeErrorMessage} />
      )}
      <Card>
        <ListItem
          icon={FileText}
          title="Choose a PDF"
          description="Read by our server, never stored"
          onPress={selection.mutate}
        />
      </Card>
    </>
  );
}
