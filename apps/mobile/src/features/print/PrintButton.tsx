import type { PatternContent } from '@crochet/pattern';
import { useMutation } from '@tanstack/react-query';
import PrinterIcon from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { ToolbarButton } from '../../ui/ToolbarButton';
import { renderPatternHtml } from './renderPatternHtml';
import { sharePdf } from './sharePdf';

const FAILURE_MESSAGES = {
  print: 'Printing did not start. Try again, or share the PDF and print that.',
  share: 'The PDF could not be shared. Check that your device has free storage, and try again.',
};

export function PrintButton({ pattern }: { pattern: PatternContent }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToolbarButton icon={PrinterIcon} label="Print or share" onPress={() => setIsOpen(true)} />
      {isOpen && <PrintSheet pattern={pattern} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The sheet stays open under the system's dialog, which iOS would dismiss together with it. */
function PrintSheet({ pattern, onClose }: { pattern: PatternContent; onClose: () => void }): ReactElement {
  const services = useServices();
  const settings = useSettings();
  const { mutate, variables, isPending, isError } = useMutation({
    mutationFn: (action: 'print' | 'share') => {
      const html = renderPatternHtml(pattern, settings);
      return action === 'print' ? services.printer.printHtml(html) : sharePdf(services, html, pattern.title);
    },
    onSuccess: onClose,
  });
  return (
    <Sheet title="Print or share" onClose={onClose}>
      <Text>The whole pattern with its charts, in {settings.termsStyle} terms.</Text>
      {isError && <Notice tone="error" message={FAILURE_MESSAGES[variables]} />}
      <Button
        label="Print"
        icon={PrinterIcon}
        disabled={isPending}
        isBusy={isPending && variables === 'print'}
        onPress={() => mutate('print')}
      />
      <Button
        label="Share as a PDF"
        icon={Share}
        variant="secondary"
        disabled={isPending}
        isBusy={isPending && variables === 'share'}
        onPress={() => mutate('share')}
      />
    </Sheet>
  );
}
