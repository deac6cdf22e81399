/** Shows what the push gateway raises: as a toast while the app is in front, and through the system if not. */
import { focusManager } from '@tanstack/react-query';
import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { createLocalPush } from '@/api/localPush';
import { useNotificationSettings } from '@/api/notifications';
import { useMe, useSession } from '@/api/session';
import { showToast } from '@/api/toasts';
import {
  dismissNotifications,
  listenToNotifications,
  replaceReminders,
  showNotification,
} from '@/device/notifications';
import type { LocalNotification } from '@/device/notificationsTypes';
import type { Push } from '@/device/push';
import { bellStrings } from '@/i18n/bell';
import { wordsOf } from '@/i18n/strings';

const gateway = createLocalPush();

function open(path: string): void {
  router.push(path);
}

function toast({ title, body, path }: LocalNotification): void {
  showToast(`${title}\n${body}`, 'plain', {
    label: wordsOf(bellStrings).open,
    onPress: () => open(path),
  });
}

/** The page of the thing itself, and the list that it lands in, show the news by themselves. */
function showsOn(page: string, { topic, path }: Push): boolean {
  const list = topic === 'messages' ? '/chat' : '/notifications';
  const thingOf = (full: string): string => full.split(/[/?]/, 3).join('/');
  return page === list || thingOf(page) === thingOf(path);
}

/** Reminders outlive the app, so they go when their account does, and not when this unmounts. */
useSession.subscribe(({ tokens }, { tokens: before }) => {
  if (!before || before.user.id === tokens?.user.id) return;
  void replaceReminders([]);
  void dismissNotifications();
});

/** Mounted once, at the root. */
export function usePushes(): void {
  const userId = useMe()?.id;
  const settings = useNotificationSettings();
  const page = usePathname();

  const present = useEffectEvent((push: Push) => {
    if (!settings[push.topic]) return;
    if (!focusManager.isFocused()) void showNotification(push);
    else if (!showsOn(page, push)) toast(push);
  });

  useEffect(() => listenToNotifications({ onTap: open, onDueInFront: toast }), []);
  useEffect(() => {
    if (!userId) return undefined;
    void gateway.register();
    const stop = gateway.onReceive((push) => present(push));
    return () => {
      stop();
      void gateway.unregister();
    };
  }, [userId]);
}
