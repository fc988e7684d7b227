import type { ChatMessage } from '@crochet/contracts';
import { type ReactElement, useRef } from 'react';
import { FlatList, type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/theme';
import { MessageBubble } from './MessageBubble';

interface MessageListProps {
  /** Oldest first. */
  messages: ChatMessage[];
  /** Fills the space above the messages. */
  introduction: ReactElement | null;
  /** Shown under the last message. */
  status: ReactElement;
}

/** A thread that starts at its end. A last message that is taller than the list is shown from its first line. */
export function MessageList({ messages, introduction, status }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const listHeight = useRef(Infinity);

  function scrollToMessageTop({ nativeEvent }: LayoutChangeEvent): void {
    const offset = nativeEvent.layout.height + 2 * SPACING.sm + SPACING.md - listHeight.current;
    listRef.current?.scrollToOffset({ offset: Math.max(0, offset), animated: false });
  }

  function scrollToStatus({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > 0) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }

  // An inverted list has offset 0 at the bottom, where it also draws its header.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={[...messages].reverse()}
      keyExtractor={({ createdAt, role }) => `${createdAt} ${role}`}
      renderItem={({ item, index }) => (
        <View onLayout={index === 0 ? scrollToMessageTop : undefined}>
          <MessageBubble {...item} />
        </View>
      )}
      ListHeaderComponent={<View onLayout={scrollToStatus}>{status}</View>}
      ListFooterComponent={introduction}
      ListFooterComponentStyle={styles.introduction}
      onLayout={({ nativeEvent }) => {
        listHeight.current = nativeEvent.layout.height;
      }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  introduction: { flexGrow: 1 },
});
