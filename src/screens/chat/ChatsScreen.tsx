import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useConversations } from '@/api/chat';
import { ConversationRow } from '@/components/chat/ConversationRow';
import { PagedList } from '@/components/lists/PagedList';
import { StateNote } from '@/components/lists/StateNote';
import { BellButton } from '@/components/notifications/BellButton';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { chatStrings } from '@/i18n/chat';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';

export default function ChatsScreen(): ReactElement {
  const title = useWords(commonStrings).tabChats;
  return (
    <PlayersOnly tab title={title} pitch={useWords(chatStrings).pitch}>
      <Screen tab title={title} actions={<BellButton />}>
        <ConversationList />
      </Screen>
    </PlayersOnly>
  );
}

function ConversationList(): ReactElement {
  const words = useWords(chatStrings);
  const { goHome } = useWords(commonStrings);
  return (
    <PagedList
      query={useConversations()}
      // A conversation that moves to the top should come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      empty={
        <StateNote
          icon="messageText"
          title={words.empty}
          body={words.emptyHint}
          actions={[{ label: goHome, onPress: () => router.navigate('/') }]}
        />
      }
    />
  );
}
