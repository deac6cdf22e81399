import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Conversation } from '@core/chat/types';
import { shortenText } from '@core/text';
import { openConversation } from '@/api/chat';
import { chatStrings } from '@/i18n/chat';
import { commonStrings } from '@/i18n/common';
import { useFormats } from '@/i18n/formats';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { Avatar } from '../card/Avatar';
import { CountBadge } from '../IconButton';
import { Column, Row, panelStyle } from '../Layout';
import { Tag } from '../Tag';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { SubjectLine } from './Subject';

const PREVIEW_LENGTH = 100;

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactElement {
  const words = useWords(chatStrings);
  const common = useWords(commonStrings);
  const formats = useFormats();
  const { other, subject, lastMessage, unreadCount } = conversation;
  const unread = unreadCount > 0;
  const when = lastMessage && formats.ago(lastMessage.createdAt);
  const speaker = lastMessage?.senderId === other.id ? '' : `${words.you}: `;
  const preview = lastMessage
    ? speaker + shortenText(lastMessage.body.replace(/\s+/g, ' '), PREVIEW_LENGTH)
    : words.noMessages;
  const spoken = [
    other.nickname,
    unread && common.unread(unreadCount),
    subject?.title,
    preview,
    when,
  ];

  return (
    <Tappable
      label={spoken.filter(Boolean).join(', ')}
      onPress={() => openConversation(conversation)}
      style={[panelStyle, styles.row, unread && styles.unread]}
    >
      <Avatar player={other} />
      <Column grow spacing="xs">
        <Row spread>
          <Row grow spacing="xs">
            <Text variant="strong" numberOfLines={1} style={styles.name}>
              {other.nickname}
            </Text>
            {other.isSample && <Tag text={common.sample} />}
          </Row>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
            {when}
          </Text>
        </Row>
        <SubjectLine conversation={conversation} />
        <Row>
          <Text color={unread ? 'text' : 'muted'} numberOfLines={1} grow>
            {preview}
          </Text>
          {unread && (
            <View style={styles.count}>
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: gap.md },
  unread: { borderColor: colors.gold },
  name: { flexShrink: 1 },
  count: { width: gap.xxl, height: 22 },
});
