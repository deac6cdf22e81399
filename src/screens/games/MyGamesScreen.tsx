import { router } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MY_GAMES_LISTS } from '@core/games/types';
import type { MyGamesList } from '@core/games/types';
import { useMyGames } from '@/api/games';
import { GameListRow } from '@/components/games/GameListRow';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/lists/PagedList';
import { StateNote } from '@/components/lists/StateNote';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { TabStrip } from '@/components/TabStrip';
import { commonStrings } from '@/i18n/common';
import { myGamesStrings } from '@/i18n/myGames';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';

const hostGame = (): void => router.push('/game/new');

export default function MyGamesScreen(): ReactElement {
  const words = useWords(myGamesStrings);
  const [when, setWhen] = useState<MyGamesList>('upcoming');
  const tabs = MY_GAMES_LISTS.map((list) => ({ value: list, label: words[list] }));
  return (
    <PlayersOnly title={words.title} pitch={words.pitch}>
      <Screen
        title={words.title}
        actions={<IconButton icon="plus" ink="gold" label={words.host} onPress={hostGame} />}
        pinned={
          <View style={styles.tabs}>
            <TabStrip label={words.title} options={tabs} value={when} onChange={setWhen} />
          </View>
        }
      >
        <GameList key={when} when={when} />
      </Screen>
    </PlayersOnly>
  );
}

function GameList({ when }: { when: MyGamesList }): ReactElement {
  const words = useWords(myGamesStrings);
  const findGame = { label: useWords(commonStrings).goHome, onPress: () => router.dismissTo('/') };
  return (
    <PagedList
      query={useMyGames(when)}
      renderItem={({ item }) => <GameListRow game={item} />}
      empty={
        <StateNote
          icon="calendar"
          title={words[`${when}Empty`]}
          body={words[`${when}Hint`]}
          actions={[when === 'hosting' ? { label: words.host, onPress: hostGame } : findGame]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: gap.lg, paddingBottom: gap.md },
});
