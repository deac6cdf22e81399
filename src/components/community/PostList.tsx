import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Post } from '@core/posts/types';
import { codeOf } from '@/api/failure';
import { usePosts } from '@/api/posts';
import type { PostFilters, PostSource } from '@/api/posts';
import { keepFirstPages, restartList, useHasNewerPost } from '@/api/postUpdates';
import { feedStrings } from '@/i18n/feed';
import { useWords } from '@/i18n/strings';
import { colors, gap } from '@/theme';
import { Icon } from '../Icon';
import { PagedList } from '../lists/PagedList';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { PostRow } from './PostRow';

/** A list that is opened again reloads every page that it holds, so few are kept. */
const PAGES_KEPT_ON_LEAVING = 3;
const NO_ANCHOR = { disabled: true };

interface PostListProps {
  source: PostSource;
  empty: ReactElement;
  /** Offers posts that arrive while it is on show. */
  announcesNew?: boolean;
}

/** Another source is another list, which starts at its top. */
export function PostList(props: PostListProps): ReactElement {
  return <OneList key={JSON.stringify(props.source)} {...props} />;
}

function OneList({ source: givenSource, empty, announcesNew }: PostListProps): ReactElement {
  const [source] = useState(givenSource);
  const filters: PostFilters = source === 'saved' ? {} : source;
  const query = usePosts(source);
  const list = useRef<FlashListRef<Post>>(null);
  const restart = useCallback((): Promise<void> => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    return restartList(source);
  }, [source]);

  const rankingExpired = query.isFetchNextPageError && codeOf(query.error) === 'invalid';
  useEffect(() => {
    if (rankingExpired) void restart();
  }, [rankingExpired, restart]);
  useEffect(() => () => keepFirstPages(source, PAGES_KEPT_ON_LEAVING), [source]);

  return (
    <View style={styles.fill}>
      <PagedList
        ref={list}
        query={query}
        empty={empty}
        renderItem={({ item }) => <PostRow post={item} query={filters.q} withTab={!filters.tab} />}
        getItemType={({ images, game }) => `${images.length} ${game === null}`}
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardDismissMode="on-drag"
        onRefresh={() => restartList(source)}
      />
      {announcesNew && query.data && (
        <NewPostsPill
          filters={filters}
          top={query.data.pages[0]?.items[0]}
          onPress={() => void restart()}
        />
      )}
    </View>
  );
}

interface NewPostsPillProps {
  filters: PostFilters;
  top: Post | undefined;
  onPress(): void;
}

/** Floats over the list, which changes only when it is pressed. */
function NewPostsPill({ filters, top, onPress }: NewPostsPillProps): ReactElement | null {
  const words = useWords(feedStrings);
  if (!useHasNewerPost(filters, top)) return null;
  return (
    <Tappable label={null} onPress={() => onPress()} style={styles.pill}>
      <Icon name="arrowUp" color="panel" size={20} />
      <Text variant="label" color="panel">
        {words.newPosts}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pill: {
    position: 'absolute',
    top: gap.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.md,
    backgroundColor: colors.gold,
    borderBottomWidth: 4,
    borderColor: colors.goldShadow,
  },
});
