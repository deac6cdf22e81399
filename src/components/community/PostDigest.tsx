/** The newest few posts of a list, inside another screen. It takes no room until it has some. */
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Post } from '@core/posts/types';
import { postPage, usePosts } from '@/api/posts';
import type { PostFilters } from '@/api/posts';
import { commonStrings } from '@/i18n/common';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { Icon } from '../Icon';
import { Column, Row, panelStyle } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { useWrittenWhen } from './useWrittenWhen';

const SHOWN = 3;

export function CourtReviews({ courtId }: { courtId: string }): ReactElement {
  const title = useWords(postStrings).courtReviews;
  return (
    <PostDigest
      title={title}
      filters={{ tab: 'review', courtId }}
      allAt={`/post-list?court=${courtId}`}
    />
  );
}

export function PlayerPosts({ playerId }: { playerId: string }): ReactElement {
  const title = useWords(postStrings).posts;
  return (
    <PostDigest
      title={title}
      filters={{ authorId: playerId }}
      allAt={`/post-list?author=${playerId}`}
    />
  );
}

interface PostDigestProps {
  title: string;
  filters: PostFilters;
  /** The page that has the whole list. */
  allAt: string;
}

function PostDigest({ title, filters, allAt }: PostDigestProps): ReactElement | null {
  const words = useWords(postStrings);
  const posts = usePosts({ ...filters, limit: SHOWN }).data?.pages[0]?.items;
  if (!posts?.length) return null;
  return (
    <Column>
      <Row spread>
        <Text variant="heading" role="heading" grow>
          {title}
        </Text>
        <Tappable label={`${title}, ${words.seeAll}`} onPress={() => router.push(allAt)}>
          <Text variant="label" color="blue">
            {words.seeAll}
          </Text>
        </Tappable>
      </Row>
      {posts.map((post) => (
        <DigestRow key={post.id} post={post} withAuthor={!filters.authorId} />
      ))}
    </Column>
  );
}

function DigestRow({ post, withAuthor }: { post: Post; withAuthor: boolean }): ReactElement {
  const words = useWords(postStrings);
  const { sample } = useWords(commonStrings);
  const facts = [
    withAuthor ? post.author.nickname : words[post.tab],
    post.author.isSample && sample,
    useWrittenWhen(post),
    post.commentCount > 0 && words.comments(post.commentCount),
  ];
  return (
    <Tappable
      label={null}
      onPress={() => router.push(postPage(post.id))}
      style={[panelStyle, styles.row]}
    >
      <Text variant="strong" numberOfLines={1}>
        {post.title}
      </Text>
      <Text numberOfLines={2}>{post.body}</Text>
      <Text variant="caption" color="muted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {post.playedInGame && (
        <Row spacing="xs">
          <Icon name="check" color="green" size={18} />
          <Text variant="tag" color="green">
            {words.played}
          </Text>
        </Row>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 } });
