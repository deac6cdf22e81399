import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ATTRIBUTES } from '@core/card/types';
import { POST_TABS } from '@core/posts/types';
import { useLiveSeats } from '@/api/postUpdates';
import { FeedTab } from '@/components/community/FeedTab';
import { Pager } from '@/components/community/Pager';
import { AddButton, IconButton } from '@/components/IconButton';
import { BellButton } from '@/components/notifications/BellButton';
import { Screen } from '@/components/shell/Screen';
import { TabStrip } from '@/components/TabStrip';
import { commonStrings } from '@/i18n/common';
import { feedStrings } from '@/i18n/feed';
import { postStrings } from '@/i18n/posts';
import { useWords } from '@/i18n/strings';
import { openAsPlayer } from '@/navigation/gate';
import { gap } from '@/theme';

export default function CommunityScreen(): ReactElement {
  const title = useWords(commonStrings).tabCommunity;
  const words = useWords(feedStrings);
  const postWords = useWords(postStrings);
  useLiveSeats();

  const params = useLocalSearchParams<{ tab?: string; attribute?: string }>();
  const tab = POST_TABS.find((name) => name === params.tab) ?? 'review';
  const attribute = ATTRIBUTES.find((name) => name === params.attribute);

  // A tab loads when it is first shown, and then stays, keeping its place.
  const [opened, setOpened] = useState<readonly string[]>([tab]);
  if (!opened.includes(tab)) setOpened([...opened, tab]);

  const write = (): void =>
    openAsPlayer(
      `/post/new?tab=${tab}${tab === 'tip' && attribute ? `&attribute=${attribute}` : ''}`,
    );

  return (
    <Screen
      tab
      title={title}
      actions={
        <View style={styles.actions}>
          <IconButton
            icon="search"
            label={words.searchPosts}
            onPress={() => router.push('/post-search')}
          />
          <IconButton
            icon="bookmark"
            label={words.mine}
            onPress={() => openAsPlayer('/post-list?saved=1')}
          />
          <BellButton />
        </View>
      }
      pinned={
        <View style={styles.tabs}>
          <TabStrip
            label={title}
            options={POST_TABS.map((value) => ({ value, label: postWords[value] }))}
            value={tab}
            onChange={(picked) => router.setParams({ tab: picked })}
          />
        </View>
      }
    >
      <Pager
        index={POST_TABS.indexOf(tab)}
        onChange={(index) => router.setParams({ tab: POST_TABS[index] })}
        onSwipe={() => setOpened(POST_TABS)}
      >
        {POST_TABS.map((name) =>
          opened.includes(name) ? (
            <FeedTab
              key={name}
              tab={name}
              current={name === tab}
              attribute={attribute}
              onAttribute={(picked) => router.setParams({ attribute: picked })}
              onWrite={write}
            />
          ) : (
            <View key={name} />
          ),
        )}
      </Pager>
      <AddButton label={postWords.write} onPress={write} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  tabs: { paddingHorizontal: gap.lg },
});
