import type { TypedRecord } from '@crochet/contracts';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { VStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { isComplete } from '../tracker/position/cursor';
import { formatPositionLabel } from '../tracker/position/positionLabels';
import { getCompletedFraction } from '../tracker/position/projectProgress';
import { useProjectProgress } from '../tracker/useProjectProgress';
import { ProjectThumbnail } from './ProjectThumbnail';

/** In a window that is narrower than this times the font scale, the name needs the thumbnail's room. */
const MIN_THUMBNAIL_WINDOW_WIDTH = 230;

interface ProjectCardProps {
  project: TypedRecord<'project'>;
  /** Shown above the name, such as "Continue project". */
  caption?: string;
  /** A control at the end of the card. */
  action?: ReactNode;
}

/** A project with its position and progress. It opens the tracker. */
export function ProjectCard({ project, caption, action }: ProjectCardProps): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const { name, status } = project.data;
  const { cursors, latestCursor } = useProjectProgress(project.id);
  const completedFraction = status === 'finished' ? null : getCompletedFraction(cursors);
  const positionLabel = cursors.every(isComplete) ? 'All done' : formatPositionLabel(latestCursor);
  return (
    <Card gap="xs" style={styles.card}>
      <Touchable
        label={caption === undefined ? name : `${caption}: ${name}`}
        accessibilityHint={positionLabel}
        onPress={() => navigation.navigate('Tracker', { projectId: project.id })}
        style={styles.link}
      >
        {width >= MIN_THUMBNAIL_WINDOW_WIDTH * fontScale && <ProjectThumbnail projectId={project.id} />}
        <VStack flex={1} gap="xs">
          <View>
            {caption !== undefined && <Caption>{caption}</Caption>}
            <Text variant="cardTitle" numberOfLines={3}>
              {name}
            </Text>
            <Caption>{positionLabel}</Caption>
          </View>
          {completedFraction !== null && <ProgressBar label="Progress" fraction={completedFraction} />}
        </VStack>
      </Touchable>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
