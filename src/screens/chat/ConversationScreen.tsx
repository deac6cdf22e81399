import { setStringAsync } from 'expo-clipboard';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import uuid from 'react-native-uuid';
import type { Conversation, Message } from '@core/chat/types';
import { useConversation } from '@/api/chat';
import { codeOf } from '@/api/failure';
import { markMessagesRead, outbox, useThread } from '@/api/messages';
import { useIsOnline } from '@/api/online';
import { showToast } from '@/api/toasts';
import { AuthorChip } from '@/components/card/PlayerLine';
import { Composer } from '@/components/chat/Composer';
import { MessageList } from '@/components/chat/MessageList';
import { SubjectLink } from '@/components/chat/Subject';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Layout';
import { QueryGap } from '@/components/lists/QueryGap';
import { StateNote } from '@/components/lists/StateNote';
import { useSafetyMenu } from '@/components/moderation/useSafetyMenu';
import { MenuSheet } from '@/components/Sheet';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { useIsSeen } from '@/components/shell/useIsSeen';
import { chatStrings } from '@/i18n/chat';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { goBack } from '@/navigation/gate';
import { gap } from '@/theme';

export default function ConversationScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PlayersOnly title={useWords(commonStrings).tabChats} pitch={useWords(chatStrings).pitch}>
      <ConversationOrGap key={id} id={id} />
    </PlayersOnly>
  );
}

function ConversationOrGap({ id }: { id: string }): ReactElement {
  const title = useWords(commonStrings).tabChats;
  const query = useConversation(id);
  if (query.data && codeOf(query.error) !== 'not_found') return <Talk conversation={query.data} />;
  return (
    <Screen title={title} scroll>
      <QueryGap query={query} />
    </Screen>
  );
}

function Talk({ conversation }: { conversation: Conversation }): ReactElement {
  const words = useWords(chatStrings);
  const common = useWords(commonStrings);
  const { id, other } = conversation;
  const thread = useThread(id);
  const { history, messages, unsent } = thread;

  const online = useIsOnline();
  const reading = useIsSeen() && online;
  const lastReceivedId = messages.filter(({ senderId }) => senderId === other.id).at(-1)?.id;
  useEffect(() => {
    if (reading && lastReceivedId) markMessagesRead(id, lastReceivedId);
  }, [id, reading, lastReceivedId]);

  /** The open menu is about one message, or about the other player. */
  const [menu, setMenu] = useState<{ message?: Message } | null>(null);
  const picked = menu?.message;
  const safety = useSafetyMenu({
    targetType: picked ? 'message' : 'user',
    targetId: picked?.id ?? other.id,
    owner: other,
    onBlocked: goBack,
  });
  const copy = ({ body }: Message): void =>
    void setStringAsync(body).then((done) => done && showToast(words.copied));
  const menuItems = [
    ...(picked
      ? [{ icon: 'article' as const, label: words.copy, onPress: () => copy(picked) }]
      : []),
    ...(!picked || picked.senderId === other.id ? safety.items : []),
  ];

  let body = <MessageList {...thread} other={other} onPick={(message) => setMenu({ message })} />;
  if (!history.data) {
    body = (
      <Column grow style={styles.gap}>
        <QueryGap query={history} />
      </Column>
    );
  } else if (messages.length + unsent.length === 0) {
    body = (
      <StateNote
        icon="messageText"
        title={words.noMessages}
        body={words.sayHello(other.nickname)}
      />
    );
  }

  return (
    <Screen
      beside={<AuthorChip player={other} />}
      actions={<IconButton icon="moreHorizontal" label={common.more} onPress={() => setMenu({})} />}
      pinned={<SubjectLink conversation={conversation} />}
      footer={
        <Composer
          conversationId={id}
          onSend={(text) => outbox.send({ clientId: uuid.v4(), conversationId: id, body: text })}
        />
      }
    >
      {body}
      {menu && (
        <MenuSheet
          title={picked ? words.message : other.nickname}
          items={menuItems}
          onClose={() => setMenu(null)}
        />
      )}
      {safety.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ gap: { paddingHorizontal: gap.lg, overflow: 'hidden' } });
