/** The viewer's saved and own posts, another player's posts (`?author=`), or a court's reviews (`?court=`). */
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PostFilters } from '@/api/posts';
import { useLiveSeats } from '@/api/postUpdates';
import { useMe } from '@/api/session';
import { PostList } from '@/components/community/PostList';
import { StateNote } from '@/components/lists/StateNote';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { TabStrip } from '@/components/TabStrip';
import { feedStrings } from '@/i18n/feed';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';

const browse = (): void => router.dismissTo('/community');

export default function PostListScreen(): ReactElement {
  const words = useWords(postStrings);
  const { minePitch } = useWords(feedStrings);
  const { author, court } = useLocalSearchParams<{ author?: string; court?: string }>();
  const myId = useMe()?.id;
  useLiveSeats();

  if (court)
    return <FilteredPosts title={words.courtReviews} filters={{ tab: 'review', courtId: court }} />;
  if (author && author !== myId)
    return <FilteredPosts title={words.posts} filters={{ authorId: author }} />;
  return (
    <PlayersOnly title={words.saved} pitch={minePitch}>
      <OwnPosts myId={myId} startsOnSaved={!author} />
    </PlayersOnly>
  );
}

function FilteredPosts({ title, filters }: { title: string; filters: PostFilters }): ReactElement {
  const words = useWords(feedStrings);
  return (
    <Screen title={title}>
      <PostList
        source={filters}
        empty={
          <StateNote
            icon="article"
            title={words.nothingYet}
            actions={[{ label: words.browse, onPress: browse }]}
          />
        }
      />
    </Screen>
  );
}

function OwnPosts({
  myId,
  startsOnSaved,
}: {
  myId?: string;
  startsOnSaved: boolean;
}): ReactElement {
  const words = useWords(feedStrings);
  const { saved, myPosts, write } = useWords(postStrings);
  const [onSaved, setOnSaved] = useState(startsOnSaved);
  const options = [
    { value: true, label: saved },
    { value: false, label: myPosts },
  ];
  const empty = onSaved ? (
    <StateNote
      icon="bookmark"
      title={words.nothingSaved}
      body={words.savedHint}
      actions={[{ label: words.browse, onPress: browse }]}
    />
  ) : (
    <StateNote
      icon="article"
      title={words.nothingYet}
      actions={[{ label: write, onPress: () => router.push('/post/new') }]}
    />
  );
  return (
    <Screen
      title={onSaved ? saved : myPosts}
      pinned={
        <View style={styles.tabs}>
          <TabStrip label={words.mine} options={options} value={onSaved} onChange={setOnSaved} />
        </View>
      }
    >
      <PostList source={onSaved ? 'saved' : { authorId: myId }} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: gap.lg, paddingBottom: gap.sm } });
