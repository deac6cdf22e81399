import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Post } from '@core/posts/types';
import { setMark, useMarks } from '@/api/postMarks';
import { postPage } from '@/api/posts';
import { useSharePage } from '@/api/site';
import { buzz } from '@/device/touchFeedback';
import { commonStrings } from '@/i18n/common';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { requireCard } from '@/navigation/gate';
import { colors, gap } from '@/theme';
import type { Ink } from '@/theme';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** The insides of the two outline icons, so that "on" does not rest on colour alone. */
const FILLS = {
  heart: 'M5 4h4v2h2v2h2V6h2V4h4v2h2v6h-2v2h-2v2h-2v2h-2v2h-2v-2H9v-2H7v-2H5v-2H3V6h2z',
  bookmark: 'M6 4h12v16h-2v-2h-2v-2h-4v2H8v2H6z',
};

function ToggleIcon({ name, ink }: { name: keyof typeof FILLS; ink: Ink | false }): ReactElement {
  return (
    <View>
      <Icon name={name} color={ink || 'muted'} />
      {ink && (
        <Svg width={24} height={24} aria-hidden style={StyleSheet.absoluteFill}>
          <Path d={FILLS[name]} fill={colors[ink]} />
        </Svg>
      )}
    </View>
  );
}

interface ActionProps {
  label: string;
  onPress(): void;
  count?: number;
  ink?: Ink | false;
  children: ReactNode;
}

function Action({ label, onPress, count, ink, children }: ActionProps): ReactElement {
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      style={styles.action}
      pressedStyle={styles.sunk}
    >
      {children}
      {count !== undefined && (
        <Text variant="label" color={ink || 'muted'} maxFontSizeMultiplier={1.3}>
          {count}
        </Text>
      )}
    </Tappable>
  );
}

export function PostActions({
  post,
  onComment,
}: {
  post: Post;
  onComment(): void;
}): ReactElement | null {
  const words = useWords(postStrings);
  const { share } = useWords(commonStrings);
  const sharePage = useSharePage();
  const { likeCount, likedByMe, savedByMe } = useMarks(post);
  if (post.hidden) return null;

  const page = postPage(post.id);
  const toggle = (mark: 'like' | 'save', on: boolean): void => {
    if (!requireCard(page)) return;
    if (on) buzz('nudge');
    setMark(mark, post.id, on);
  };
  const likeInk = likedByMe && 'coral';
  return (
    <Row spacing="none" style={styles.bar}>
      <Action
        label={(likedByMe ? words.unlike : words.like)(likeCount)}
        count={likeCount}
        ink={likeInk}
        onPress={() => toggle('like', !likedByMe)}
      >
        <ToggleIcon name="heart" ink={likeInk} />
      </Action>
      <Action
        label={words.comments(post.commentCount)}
        count={post.commentCount}
        onPress={onComment}
      >
        <Icon name="comment" color="muted" />
      </Action>
      <Row grow />
      <Action
        label={savedByMe ? words.unsave : words.save}
        onPress={() => toggle('save', !savedByMe)}
      >
        <ToggleIcon name="bookmark" ink={savedByMe && 'gold'} />
      </Action>
      <Action label={share} onPress={() => sharePage(post.title, page)}>
        <Icon name="upload" color="muted" />
      </Action>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -gap.sm, marginVertical: -gap.xs },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.sm + 2,
  },
  sunk: { transform: [{ translateY: 2 }], opacity: 0.6 },
});
