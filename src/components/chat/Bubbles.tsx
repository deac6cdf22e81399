import { useEffect, useReducer } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@core/chat/types';
import { outbox } from '@/api/messages';
import { hasFailed } from '@/api/outbox';
import type { Unsent } from '@/api/outbox';
import { chatStrings } from '@/i18n/chat';
import { commonStrings } from '@/i18n/common';
import { useFormats } from '@/i18n/formats';
import { useWords } from '@/i18n/strings';
import { STROKE, TOUCH_SIZE, colors, gap, wash } from '@/theme';
import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

interface MessageBubbleProps {
  message: Message;
  /** The other player's name, or null for one's own message. */
  sender: string | null;
  startsDay: boolean;
  /** The last of one's own says that it was sent. */
  isLast: boolean;
  onPress(): void;
}

export function MessageBubble({
  message,
  sender,
  startsDay,
  isLast,
  onPress,
}: MessageBubbleProps): ReactElement {
  const words = useWords(chatStrings);
  const formats = useFormats();
  const mine = sender === null;
  return (
    <Column style={styles.item}>
      {startsDay && (
        <Text variant="tag" color="muted" center style={styles.day}>
          {formats.day(message.createdAt)}
        </Text>
      )}
      <Row style={[styles.line, mine && styles.myLine]}>
        <Tappable
          label={`${sender ?? words.you}: ${message.body}`}
          onPress={onPress}
          onLongPress={onPress}
          style={[styles.bubble, mine && styles.mine]}
        >
          <Text>{message.body}</Text>
        </Tappable>
        <Column spacing="none" style={mine && styles.myFacts}>
          {mine && isLast && <Fact text={words.sent} />}
          <Fact text={formats.clock(message.createdAt)} />
        </Column>
      </Row>
    </Column>
  );
}

export function UnsentBubble({ message }: { message: Unsent }): ReactElement {
  const words = useWords(chatStrings);
  const common = useWords(commonStrings);
  const failed = hasFailed(message);
  const [draws, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (failed) return undefined;
    const timer = setTimeout(redraw, message.failsAt - Date.now());
    return () => clearTimeout(timer);
  }, [failed, message.failsAt, draws]);

  return (
    <Column spacing="xs" style={styles.item}>
      <Row style={[styles.line, styles.myLine]}>
        <View style={[styles.bubble, failed ? styles.failed : styles.sending]}>
          <Text selectable>{message.body}</Text>
        </View>
        {!failed && <Fact text={words.sending} />}
      </Row>
      {failed && (
        <Column spacing="xs" style={styles.myFacts}>
          <Text variant="caption" color="coral" role="alert">
            {[words.failed, message.refusal].filter(Boolean).join(' ')}
          </Text>
          <Row>
            <Button
              small
              ink="muted"
              label={common.delete}
              onPress={() => outbox.discard(message.clientId)}
            />
            <Button small writes label={common.retry} onPress={() => outbox.send(message)} />
          </Row>
        </Column>
      )}
    </Column>
  );
}

function Fact({ text }: { text: string }): ReactElement {
  return (
    <Text variant="tag" color="muted" maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: gap.lg, paddingVertical: gap.xs },
  day: { paddingTop: gap.sm },
  line: { alignItems: 'flex-end' },
  myLine: { flexDirection: 'row-reverse' },
  myFacts: { alignItems: 'flex-end' },
  bubble: {
    flexShrink: 1,
    maxWidth: '78%',
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    borderWidth: STROKE,
    borderColor: colors.line,
    backgroundColor: colors.panel,
  },
  mine: { borderColor: colors.gold, backgroundColor: wash('gold') },
  sending: { borderColor: colors.edge, backgroundColor: wash('gold') },
  failed: { borderColor: colors.coral },
});
