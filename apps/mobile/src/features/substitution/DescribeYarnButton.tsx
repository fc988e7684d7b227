import type { YarnDescription } from '@crochet/contracts';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';

import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { VStack } from '../../ui/Stack';
import { AiErrorNotice } from '../ai/AiErrorNotice';
import { RemainingUsesCaption } from '../ai/RemainingUsesCaption';
import { ReportButton } from '../ai/ReportButton';
import { useAiRequest } from '../ai/useAiRequest';

interface DescribeYarnButtonProps {
  name: string;
  onDescribe: (name: string, description: YarnDescription) => void;
}

export function DescribeYarnButton({ name, onDescribe }: DescribeYarnButtonProps): ReactElement {
  const [answer, setAnswer] = useState<{ name: string; description: YarnDescription } | null>(null);
  const request = useAiRequest({
    tool: 'substitute',
    execute: async (ai, yarnName: string) => {
      const description = await ai.describeYarn(yarnName);
      setAnswer({ name: yarnName, description });
      onDescribe(yarnName, description);
    },
  });
  if (answer?.name === name) {
    return (
      <Notice
        icon={Sparkles}
        tone="primary"
        message="AI filled this in from memory and can be wrong. Correct anything that differs from your label."
      >
        <ReportButton tool="substitute" answer={JSON.stringify(answer)} />
      </Notice>
    );
  }
  return (
    <VStack gap="sm">
      <Button
        label="Fill in with AI"
        icon={Sparkles}
        variant="secondary"
        disabled={name === ''}
        isBusy={request.isPending}
        onPress={() => request.submit(name)}
      />
      <RemainingUsesCaption tool="substitute" />
      <AiErrorNotice error={request.error} />
    </VStack>
  );
}
