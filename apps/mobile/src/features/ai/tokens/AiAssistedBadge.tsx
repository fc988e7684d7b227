import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Badge } from '../../../ui/Badge';
import { HStack } from '../../../ui/Stack';

export function AiAssistedBadge(): ReactElement {
  return (
    <HStack>
      <Badge tone="primary" icon={Sparkles} label="AI-assisted" />
    </HStack>
  );
}
