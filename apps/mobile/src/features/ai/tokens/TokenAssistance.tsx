import { MAX_UNKNOWN_ROW_COUNT, MAX_UNKNOWN_ROW_LENGTH, type TokenDefinition } from '@crochet/contracts';
import { capitalize, formatCount } from '@crochet/pattern';
import type { ReactElement } from 'react';

import { useRemoteConfig } from '../../../hooks/useRemoteConfig';
import { useStoredValue } from '../../../hooks/useStoredValue';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { HStack, VStack } from '../../../ui/Stack';
import { Caption, Text } from '../../../ui/Text';
import { ReportButton } from '../ReportButton';
import { AiAssistedBadge } from './AiAssistedBadge';
import { DefinitionRequest, type DefinitionRequestProps } from './DefinitionRequest';
import { omitDefinitions, TOKEN_DEFINITIONS } from './tokenDefinitions';

interface TokenAssistanceProps extends DefinitionRequestProps {
  /** The definitions that the shown counts rest on. */
  definitions: TokenDefinition[];
}

function describeCounts({ consumedCount, producedCount }: TokenDefinition): string {
  return `Counted as using ${formatCount(consumedCount, 'stitch')} and making ${producedCount}.`;
}

/** Shows the model's definitions, and offers its help with the `rows` that are still unknown. */
export function TokenAssistance({ tool, rows, termsStyle, definitions }: TokenAssistanceProps): ReactElement {
  const { features } = useRemoteConfig();
  const sendableRows = rows
    .filter(({ length }) => length > 0 && length <= MAX_UNKNOWN_ROW_LENGTH)
    .slice(0, MAX_UNKNOWN_ROW_COUNT);
  return (
    <>
      {definitions.length > 0 && <DefinitionsCard tool={tool} definitions={definitions} />}
      {features.aiText && sendableRows.length > 0 && (
        <DefinitionRequest key={sendableRows.join('\n')} tool={tool} rows={sendableRows} termsStyle={termsStyle} />
      )}
    </>
  );
}

function DefinitionsCard({ tool, definitions }: Pick<TokenAssistanceProps, 'tool' | 'definitions'>): ReactElement {
  const [storedDefinitions, setStoredDefinitions] = useStoredValue(TOKEN_DEFINITIONS);
  const answer = definitions
    .map((definition) => `${definition.token}: ${definition.meaning} ${describeCounts(definition)}`)
    .join('\n');
  return (
    <Card gap="sm">
      <AiAssistedBadge />
      {definitions.map((definition, index) => (
        <VStack key={index} accessible gap="none">
          <Text variant="bodyBold">{capitalize(definition.token)}</Text>
          <Text>{definition.meaning}</Text>
          <Caption>{describeCounts(definition)} Your pattern may define it differently.</Caption>
        </VStack>
      ))}
      <HStack justify="space-between" wrap>
        <ReportButton tool={tool} answer={answer} />
        <Button
          label="Forget this"
          variant="text"
          onPress={() => setStoredDefinitions(omitDefinitions(storedDefinitions, definitions))}
        />
      </HStack>
    </Card>
  );
}
