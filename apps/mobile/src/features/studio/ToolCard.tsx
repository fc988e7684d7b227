import type { AiTool } from '@crochet/contracts';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '../../ui/Card';
import { IconCircle } from '../../ui/Icon';
import { VStack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import type { Tone } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useToolStatus } from './useToolStatus';

/** From this font scale, a card takes a whole row. */
const SINGLE_COLUMN_FONT_SCALE = 1.3;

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
  const { fontScale } = useWindowDimensions();
  const { label, isReachable } = useToolStatus(tool);
  const offlineToolStatus = isReachable ? `AI help: ${label}` : 'Works offline';
  const status = worksOffline ? offlineToolStatus : label;
  return (
    <Touchable
      label={title}
      accessibilityHint={`${description} ${status}`}
      onPress={() => onPress()}
      style={[styles.fill, { flexBasis: fontScale < SINGLE_COLUMN_FONT_SCALE ? '40%' : '100%' }]}
    >
      <Card gap="sm" style={styles.fill}>
        <IconCircle icon={icon} tone={tone} />
        <VStack gap="none" style={styles.fill}>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </VStack>
        <Text variant="captionBold" color={isReachable ? 'text' : 'textSecondary'}>
          {status}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
