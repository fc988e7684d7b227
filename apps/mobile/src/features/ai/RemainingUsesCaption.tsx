import type { AiTool } from '@crochet/contracts';
import type { ReactElement } from 'react';

import { Caption } from '../../ui/Text';
import { useRemainingUses } from './useRemainingUses';

/** Stands beside a button that costs a use of `tool`. */
export function RemainingUsesCaption({ tool }: { tool: AiTool }): ReactElement {
  return <Caption align="center">{useRemainingUses(tool)}</Caption>;
}
