import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBadges } from '@/api/badges';
import { commonStrings } from '@/i18n/common';
import { useWords } from '@/i18n/strings';
import { STROKE, colors, gap } from '@/theme';
import { Icon } from '../Icon';
import { CountBadge } from '../IconButton';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

export const TABS = [
  { route: 'index', icon: 'map', word: 'tabGames' },
  { route: 'community', icon: 'article', word: 'tabCommunity' },
  { route: 'market', icon: 'store', word: 'tabMarket' },
  { route: 'chat', icon: 'messageText', word: 'tabChats' },
  { route: 'profile', icon: 'user', word: 'tabProfile' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const words = useWords(commonStrings);
  const unreadMessages = useBadges(({ messages }) => messages);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ route, icon, word }) => {
        const selected = state.routes[state.index]?.name === route;
        const count = route === 'chat' ? unreadMessages : 0;
        const ink = selected ? 'gold' : 'muted';
        const open = (): void => {
          // Lists listen for this, and scroll to their top when their tab is pressed again.
          navigation.emit({
            type: 'tabPress',
            target: state.routes.find(({ name }) => name === route)?.key,
            canPreventDefault: true,
          });
          navigation.navigate(route);
        };
        return (
          <Tappable
            key={route}
            role="tab"
            label={count ? `${words[word]}, ${words.unread(count)}` : words[word]}
            aria-selected={selected}
            onPress={open}
            style={styles.tab}
          >
            <View style={styles.icon}>
              <Icon name={icon} color={ink} />
              <CountBadge count={count} />
            </View>
            <Text variant="tag" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.1}>
              {words[word]}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.panel,
    borderTopWidth: STROKE,
    borderColor: colors.line,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingBottom: gap.sm },
  icon: { paddingTop: gap.sm, paddingHorizontal: gap.md },
});
