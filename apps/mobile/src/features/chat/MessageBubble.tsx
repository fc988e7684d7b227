import type { ChatMessage } from '@crochet/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../ui/Card';
import { StoredPhoto } from '../../ui/StoredPhoto';
import { Text } from '../../ui/Text';
import { RADIUS, SPACING } from '../../ui/theme';
import { ReportButton } from '../ai/ReportButton';

export function MessageBubble({
  role,
  text,
  imageKey,
  rowContext,
}: Omit<ChatMessage, 'threadId' | 'createdAt'>): ReactElement {
  if (role === 'assistant') {
    return (
      <Card gap="none" style={styles.answer}>
        <Text selectable aria-label={`AI: ${text}`}>
          {text}
        </Text>
        <ReportButton tool="chat" answer={text} />
      </Card>
    );
  }
  return (
    <Card tone="primary" gap="sm" style={styles.question}>
      {imageKey !== undefined && <StoredPhoto storageKey={imageKey} label="Your photo" style={styles.photo} />}
      {rowContext && (
        <Text variant="captionBold" color="primary">
          {rowContext.label}
        </Text>
      )}
      <Text selectable aria-label={`You: ${text}`}>
        {text}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  answer: { alignSelf: 'flex-start', maxWidth: '92%', paddingBottom: SPACING.xs },
  question: { alignSelf: 'flex-end', maxWidth: '85%', paddingVertical: SPACING.md },
  photo: { minWidth: 200, height: 200, borderRadius: RADIUS.control },
});
