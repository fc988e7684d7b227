import type { AiTool } from '@crochet/contracts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/Icon';
import { VStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useToolStatus } from '../ai/useToolStatus';

interface ToolCardProps {
  tool: AiTool;
  title: string;
  description: string;
  icon: LucideIcon;
  tone: Tone;
  /** True for a tool that needs a model only for unknown stitches. */
  worksOffline?: boolean;
  onPress: () => void;
}

export function ToolCard({
  tool,
  title,
  description,
  icon,
  tone,
  worksOffline = false,
  onPress,
}: ToolCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { label, isReachable } = useToolStatus(tool);
  const offlineToolStatus = isReachable ? `AI help: ${label.toLowerCase()}` : 'Works offline';
  const status = worksOffline ? offlineToolStatus : label;
  return (
    <Touchable
      label={title}
      accessibilityHint={`${description} ${status}`}
      onPress={() => onPress()}
      style={[styles.fill, { flexBasis: isLargeText ? '100%' : '40%' }]}
    >
      <Card gap="sm" style={styles.fill}>
        <IconCircle icon={icon} tone={tone} />
        <VStack gap="none" style={styles.fill}>
          <Text variant="heading">{title}</Text>
          <Caption>{description}</Caption>
        </VStack>
        <Text variant="captionBold" color={isReachable ? 'text' : 'textSecondary'}>
          {status}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
