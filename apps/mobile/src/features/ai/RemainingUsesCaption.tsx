import type { AiTool } from '@crochet/contracts';
import type { ReactElement } from 'react';

import { Caption } from '../../ui/Text';
import { useToolStatus } from './useToolStatus';

/** Stands beside a button that costs a use of `tool`. While no model can be reached, it says why instead. */
export function RemainingUsesCaption({ tool }: { tool: AiTool }): ReactElement {
  return <Caption align="center">{useToolStatus(tool).label}</Caption>;
}
