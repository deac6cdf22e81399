import { useQuery } from '@tanstack/react-query';
import { settingsMuting } from '@core/notifications/types';
import type { Notice, NotificationSettings } from '@core/notifications/types';
import { keptOffline, queryClient } from './cache';
import { api } from './client';
import { usePaged } from './paged';
import type { PagedQuery } from './paged';
import { useMe } from './session';
import { useWrite } from './useWrite';
import type { Write } from './useWrite';

const SETTINGS_KEY = ['notification-settings'];
const SETTINGS_PATH = '/me/notification-settings';
const ALL_ON = settingsMuting([]);

export function noticePage({ type, gameId, postId, commentId }: Notice): string {
  if (postId) return commentId ? `/post/${postId}?comment=${commentId}` : `/post/${postId}`;
  return type === 'game_finished' ? `/game/${gameId}/rate` : `/game/${gameId}`;
}

export function useNotices(): PagedQuery<Notice> {
  return usePaged({
    queryKey: ['notifications'],
    path: '/me/notifications',
    staleTime: 0,
    meta: keptOffline,
  });
}

/** A failure needs no word: the badge stays, and the next look at the list tries again. */
export function markNoticesRead(): void {
  api.post('/me/notifications/read').catch(() => {});
}

export function useNotificationSettings(): NotificationSettings {
  const { data } = useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => api.get<NotificationSettings>(SETTINGS_PATH),
    enabled: useMe() !== null,
    meta: keptOffline,
  });
  return data ?? ALL_ON;
}

function showSettings(changes: Partial<NotificationSettings>): void {
  queryClient.setQueryData<NotificationSettings>(SETTINGS_KEY, (shown = ALL_ON) => ({
    ...shown,
    ...changes,
  }));
}

/** The switch moves at once, and back if the change fails. Quick changes are sent in order. */
export function useChangeNotificationSettings(): Write<Partial<NotificationSettings>, void> {
  return useWrite((changes: Partial<NotificationSettings>) => api.patch(SETTINGS_PATH, changes), {
    scope: { id: SETTINGS_PATH },
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey: SETTINGS_KEY });
      showSettings(changes);
    },
    onError: (_error, changes) =>
      showSettings(Object.fromEntries(Object.entries(changes).map(([topic, on]) => [topic, !on]))),
  });
}
