import type { AiTool } from '@crochet/contracts';
import type { ReactElement } from 'react';

import { Text } from '../../ui/Text';
import { useRemainingUses } from './useRemainingUses';

/** Stands beside a button that costs a use of `tool`. */
export function RemainingUsesCaption({ tool }: { tool: AiTool }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {useRemainingUses(tool)}
    </Text>
  );
}
