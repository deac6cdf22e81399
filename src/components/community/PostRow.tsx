import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Post } from '@core/posts/types';
import { aroundFirstMatch, markMatches } from '@core/search';
import type { TextRun } from '@core/search';
import { postPage } from '@/api/posts';
import { colors, gap } from '@/theme';
import { Panel } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { PostActions } from './PostActions';
import { PostAttachments, PostByline, PostTags } from './PostParts';

function highlighted(runs: TextRun[], variant: 'strong' | 'body'): ReactNode {
  return runs.map(({ text, matched }, place) =>
    matched ? (
      <Text key={place} variant={variant} color="panel" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

interface PostRowProps {
  post: Post;
  /** Highlighted where it matches. */
  query?: string;
  /** In a list that mixes the tabs. */
  withTab?: boolean;
}

export function PostRow({ post, query, withTab }: PostRowProps): ReactElement {
  const page = postPage(post.id);
  const body = post.body.replace(/\n\s*\n/g, '\n');
  return (
    <Panel role="article" style={styles.row}>
      <PostByline post={post} />
      <PostTags post={post} withTab={withTab} />
      <Tappable label={null} onPress={() => router.push(page)} style={styles.words}>
        <Text variant="strong">
          {query ? highlighted(markMatches(post.title, query), 'strong') : post.title}
        </Text>
        <Text numberOfLines={3}>
          {query ? highlighted(aroundFirstMatch(body, query), 'body') : body}
        </Text>
      </Tappable>
      <PostAttachments post={post} />
      <PostActions post={post} onComment={() => router.push(`${page}?comment=first`)} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: gap.xs },
  words: { gap: 2 },
  match: { backgroundColor: colors.gold },
});
