import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useMemo, useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';
import type { Mini } from '@core/card/types';
import type { Message } from '@core/chat/types';
import type { Thread } from '@/api/messages';
import type { Unsent } from '@/api/outbox';
import { chatStrings } from '@/i18n/chat';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';
import { Button } from '../Button';
import { Column } from '../Layout';
import { MessageBubble, UnsentBubble } from './Bubbles';

/** A reader within this share of a screen from the end is following along. */
const FOLLOWING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

interface MessageListProps extends Thread {
  other: Mini;
  onPick(message: Message): void;
}

export function MessageList({
  history,
  messages,
  unsent,
  other,
  onPick,
}: MessageListProps): ReactElement {
  const words = useWords(chatStrings);
  const list = useRef<FlashListRef<Message | Unsent>>(null);
  const items = useMemo(() => [...messages, ...unsent], [messages, unsent]);
  const loadOlder = (): void => void history.fetchNextPage({ cancelRefetch: false });

  // Sending brings the end into view, however far back the sender was reading.
  const lastUnsent = unsent.at(-1);
  useEffect(() => {
    if (lastUnsent) list.current?.scrollToEnd({ animated: false });
  }, [lastUnsent]);

  // The keyboard and a growing message box take their room from the top, not from the last message.
  const height = useRef(0);
  const keepBottom = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const lost = height.current - layout.height;
    height.current = layout.height;
    if (lost <= 0 || !list.current) return;
    const offset = list.current.getAbsoluteLastScrollOffset() + lost;
    list.current.scrollToOffset({ offset, animated: false });
  };

  const draw = ({ item, index }: { item: Message | Unsent; index: number }): ReactElement => {
    if (!('seq' in item)) return <UnsentBubble message={item} />;
    const before = messages[index - 1];
    return (
      <MessageBubble
        message={item}
        sender={item.senderId === other.id ? other.nickname : null}
        startsDay={before ? !isSameDay(before.createdAt, item.createdAt) : !history.hasNextPage}
        isLast={index === messages.length - 1}
        onPress={() => onPick(item)}
      />
    );
  };

  return (
    <FlashList
      ref={list}
      onLayout={keepBottom}
      data={items}
      renderItem={draw}
      keyExtractor={(item) => ('seq' in item ? item.id : item.clientId)}
      getItemType={(item) => ('seq' in item ? 'message' : 'unsent')}
      maintainVisibleContentPosition={FOLLOWING}
      onStartReached={history.hasNextPage && !history.isFetchNextPageError ? loadOlder : undefined}
      onStartReachedThreshold={0.5}
      ListHeaderComponent={
        history.isFetchNextPageError ? (
          <Column style={styles.older}>
            <Button small ink="blue" label={words.older} onPress={loadOlder} />
          </Column>
        ) : null
      }
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: gap.sm },
  older: { padding: gap.lg },
});
