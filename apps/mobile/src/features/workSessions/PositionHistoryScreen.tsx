import type { TypedRecord } from '@crochet/contracts';
import type { StaticScreenProps } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';

import { formatDateTime } from '../../formatting/formatDates';
import { joinLabelParts } from '../../formatting/formatText';
import { useRecords } from '../../hooks/useRecords';
import { useStores } from '../../hooks/useStores';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { HStack } from '../../ui/Stack';
import { Caption, Text } from '../../ui/Text';
import { JumpButton } from '../tracker/JumpButton';
import { type Cursor, getPosition, isSamePosition, resolvePosition } from '../tracker/position/cursor';
import { formatPositionLabel, getRowNoun } from '../tracker/position/positionLabels';
import { findCursor } from '../tracker/position/projectProgress';
import { useProjectProgress } from '../tracker/useProjectProgress';
import { listHistorySessions } from './listHistorySessions';
import { formatDuration } from './timeSpent';

const PAGE_SIZE = 20;

export function PositionHistoryScreen({ route }: StaticScreenProps<{ projectId: string }>): ReactElement {
  const { projectId } = route.params;
  const { cursors } = useProjectProgress(projectId);
  const sessions = listHistorySessions(useRecords('workSession', projectId));
  function renderSession(session: TypedRecord<'workSession'>): ReactNode {
    const currentCursor = findCursor(cursors, session.data.lastPosition);
    return currentCursor && <SessionCard key={session.id} session={session} currentCursor={currentCursor} />;
  }

  return (
    <Screen>
      {sessions.length === 0 ? (
        <EmptyState
          icon={Clock}
          title="No history yet"
          message="Start counting, and each place where you stop appears here."
        />
      ) : (
        <Text color="textSecondary">Where you stopped each time, on all your devices.</Text>
      )}
      <PagedList items={sessions} pageSize={PAGE_SIZE} renderItem={renderSession} />
    </Screen>
  );
}

interface SessionCardProps {
  session: TypedRecord<'workSession'>;
  /** The present position in the session's section copy. */
  currentCursor: Cursor;
}

function SessionCard({ session, currentCursor }: SessionCardProps): ReactElement {
  const { deviceId } = useStores();
  const { projectId, startedAt, durationSec, firstPosition, lastPosition } = session.data;
  const cursor = resolvePosition(currentCursor.sequence?.pattern ?? null, lastPosition);
  const hasChangedRow = firstPosition.rowNumber !== lastPosition.rowNumber;
  return (
    <Card gap="xs">
      <Caption>
        {joinLabelParts([formatDateTime(startedAt), session.deviceId === deviceId ? 'this device' : 'another device'])}
      </Caption>
      <Text variant="bodyBold">{formatPositionLabel(cursor)}</Text>
      <HStack justify="space-between" wrap>
        <Caption>
          {joinLabelParts([
            hasChangedRow ? `from ${getRowNoun(cursor)} ${firstPosition.rowNumber}` : null,
            formatDuration(durationSec) ?? 'under a minute',
          ])}
        </Caption>
        {isSamePosition(getPosition(cursor), getPosition(currentCursor)) ? (
          <Badge label="You are here" tone="success" />
        ) : (
          <JumpButton projectId={projectId} destination={cursor} />
        )}
      </HStack>
    </Card>
  );
}
