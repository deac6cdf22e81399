import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { useBadges } from '@/api/badges';
import { markNoticesRead, useNotices } from '@/api/notifications';
import { itemsOf } from '@/api/paged';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/lists/PagedList';
import { StateNote } from '@/components/lists/StateNote';
import { NoticeRow } from '@/components/notifications/NoticeRow';
import { PlayersOnly } from '@/components/shell/PlayersOnly';
import { Screen } from '@/components/shell/Screen';
import { useIsSeen } from '@/components/shell/useIsSeen';
import { bellStrings } from '@/i18n/bell';
import { commonStrings } from '@/i18n/common';
import { notificationStrings } from '@/i18n/notifications';
import { useWords } from '@/i18n/strings';

export default function NotificationsScreen(): ReactElement {
  const title = useWords(bellStrings).notifications;
  const words = useWords(notificationStrings);
  const openSettings = (): void => router.push('/settings');
  return (
    <PlayersOnly title={title} pitch={words.pitch}>
      <Screen
        title={title}
        actions={<IconButton icon="settingsCog" label={words.settings} onPress={openSettings} />}
      >
        <NoticeList />
      </Screen>
    </PlayersOnly>
  );
}

/** Seeing the list reads it, but what was new stays marked until the player leaves. */
function NoticeList(): ReactElement {
  const words = useWords(notificationStrings);
  const { goHome } = useWords(commonStrings);
  const query = useNotices();
  const seen = useIsSeen() && query.isFetchedAfterMount;
  const unreadIds = itemsOf(query.data).flatMap(({ id, read }) => (read ? [] : id));
  const [freshIds, setFreshIds] = useState<string[]>([]);
  const justFound = seen ? unreadIds.filter((id) => !freshIds.includes(id)) : [];
  if (justFound.length > 0) setFreshIds([...freshIds, ...justFound]);

  const hasUnread = unreadIds.length > 0;
  useEffect(() => {
    if (seen && (hasUnread || useBadges.getState().notifications > 0)) markNoticesRead();
  }, [seen, hasUnread, query.dataUpdatedAt]);

  return (
    <PagedList
      query={query}
      extraData={freshIds}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <NoticeRow notice={item} fresh={!item.read || freshIds.includes(item.id)} />
      )}
      empty={
        <StateNote
          icon="bell"
          title={words.empty}
          body={words.emptyHint}
          actions={[{ label: goHome, onPress: () => router.dismissTo('/') }]}
        />
      }
    />
  );
}
