import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useRemoteConfig } from '../../hooks/useRemoteConfig';
import { Icon } from '../../ui/Icon';
import { HStack, VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Promises the AI tools only if the server has them. */
export function BenefitList(): ReactElement {
  const { features } = useRemoteConfig();
  const benefits = [
    'Every pattern, with new ones weekly',
    'Unlimited active projects',
    ...(features.aiText ? ['Unlimited AI generator, scanner and chat'] : []),
    'Every stitch video, and no ads',
  ];
  return (
    <VStack gap="sm">
      {benefits.map((benefit) => (
        <HStack key={benefit} gap="sm">
          <Icon icon={Check} color="success" />
          <VStack flex={1}>
            <Text>{benefit}</Text>
          </VStack>
        </HStack>
      ))}
    </VStack>
  );
}
