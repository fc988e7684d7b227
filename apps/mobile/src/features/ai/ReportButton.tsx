import {
  type AiReportInput,
  createAiReportEndpoint,
  MAX_REPORTED_ANSWER_LENGTH,
  REPORT_REASON_LABELS,
  type ReportReason,
  reportReasonSchema,
} from '@crochet/contracts';
import { useMutation } from '@tanstack/react-query';
import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useAccountManager } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { Button } from '../../ui/Button';
import { ChoiceGroup } from '../../ui/ChoiceGroup';
import { ErrorNotice } from '../../ui/ErrorNotice';
import { Icon } from '../../ui/Icon';
import { Sheet } from '../../ui/Sheet';
import { HStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

const REASON_CHOICES = reportReasonSchema.options.map((value) => ({ value, label: REPORT_REASON_LABELS[value] }));

type ReportedAnswer = Omit<AiReportInput, 'reason'>;

/** Lets the user send an AI answer to the editors. */
export function ReportButton(reportedAnswer: ReportedAnswer): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable label="Report this answer" onPress={() => setIsOpen(true)} style={styles.button}>
        <HStack gap="xs">
          <Icon icon={Flag} color="textSecondary" size={15} />
          <Caption variant="captionBold">Report</Caption>
        </HStack>
      </Touchable>
      {isOpen && <ReportSheet {...reportedAnswer} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ReportSheet({ tool, answer, onClose }: ReportedAnswer & { onClose: () => void }): ReactElement {
  const { toasts } = useServices();
  const accountManager = useAccountManager();
  const [reason, setReason] = useState<ReportReason>('incorrect');
  const report = useMutation({
    mutationFn: async () => {
      await accountManager.ensureSession();
      const body = { tool, reason, answer: answer.slice(0, MAX_REPORTED_ANSWER_LENGTH) };
      await accountManager.api.request(createAiReportEndpoint, { body });
    },
    onSuccess: () => {
      onClose();
      toasts.showSuccess('Reported. Thank you');
    },
  });
  return (
    <Sheet title="Report this answer" onClose={onClose}>
      <ChoiceGroup label="What is the problem?" choices={REASON_CHOICES} value={reason} onChange={setReason} />
      <Text color="textSecondary">
        Our editors will read the answer. They will not see who you are or what you asked.
      </Text>
      <ErrorNotice error={report.error} />
      <Button label="Send report" isBusy={report.isPending} onPress={report.mutate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
