import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLiveSeats } from '@/api/postUpdates';
import { PostList } from '@/components/community/PostList';
import { SearchBox } from '@/components/forms/SearchBox';
import { StateNote } from '@/components/lists/StateNote';
import { Screen } from '@/components/shell/Screen';
import { commonStrings } from '@/i18n/common';
import { feedStrings } from '@/i18n/feed';
import { useWords } from '@/i18n/strings';
import { gap } from '@/theme';

export default function PostSearchScreen(): ReactElement {
  const words = useWords(feedStrings);
  const [q, setQuery] = useState('');
  useLiveSeats();
  return (
    <Screen
      title={useWords(commonStrings).search}
      pinned={
        <View style={styles.box}>
          <SearchBox autoFocus label={words.searchPosts} onSearch={setQuery} />
        </View>
      }
    >
      {q ? (
        <PostList
          source={{ q }}
          empty={<StateNote icon="search" title={words.noMatch} body={words.noMatchHint} />}
        />
      ) : (
        <StateNote icon="search" title={words.searchPosts} body={words.searchHint} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { paddingHorizontal: gap.lg, paddingBottom: gap.sm } });
