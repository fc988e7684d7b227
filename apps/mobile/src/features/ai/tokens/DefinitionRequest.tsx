import { hasProAccess, type UnknownRows } from '@crochet/contracts';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { useEntitlement } from '../../../hooks/useEntitlement';
import { useServices } from '../../../hooks/useServices';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';
import { AiErrorNotice } from '../AiErrorNotice';
import { RemainingUsesCaption } from '../RemainingUsesCaption';
import { useAiRequest } from '../useAiRequest';
import { useCanRequestAutomatically } from '../useCanRequestAutomatically';
import { omitDefinitions, TOKEN_DEFINITIONS } from './tokenDefinitions';

/** Explain reads a row while it is typed, so it waits for a pause. */
const AUTOMATIC_DELAYS_MS = { check: 0, explain: 2000 };

export interface DefinitionRequestProps extends UnknownRows {
  tool: 'explain' | 'check';
}

/** Sends `rows` to the model: by itself for Pro, and after a tap otherwise. */
export function DefinitionRequest({ tool, ...unknownRows }: DefinitionRequestProps): ReactElement {
  const { clock } = useServices();
  const [, setStoredDefinitions] = useStoredValue(TOKEN_DEFINITIONS);
  const { tier } = useEntitlement();
  const isAutomatic = useCanRequestAutomatically() && hasProAccess(tier);
  const request = useAiRequest({
    tool,
    execute: async (ai, input: UnknownRows) => {
      const definitions = (await ai.defineTokens(tool, input)).map((definition) => ({
        ...definition,
        termsStyle: input.termsStyle,
      }));
      setStoredDefinitions((stored) => [...omitDefinitions(stored, definitions), ...definitions]);
    },
  });

  const submitRows = useEffectEvent(() => request.submit(unknownRows));
  useEffect(() => {
    if (!isAutomatic) {
      return undefined;
    }
    const timerId = clock.setTimeout(() => submitRows(), AUTOMATIC_DELAYS_MS[tool]);
    return () => clock.clearTimeout(timerId);
  }, [clock, isAutomatic, tool]);

  return (
    <Card gap="sm">
      <Text>The AI may know stitches that the app does not. Only rows that could not be counted are sent.</Text>
      <AiErrorNotice error={request.error} />
      <Button
        label="Ask the AI"
        icon={Sparkles}
        variant="secondary"
        isBusy={request.isPending}
        onPress={() => request.submit(unknownRows)}
      />
      <RemainingUsesCaption tool={tool} />
    </Card>
  );
}
