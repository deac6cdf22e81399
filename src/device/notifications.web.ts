/** The browser's notifications, which last only as long as the page is open. */
import { DAY } from '@core/time';
import type {
  LocalNotification,
  NotificationListener,
  NotificationPermission,
  Reminder,
} from './notificationsTypes';

/** A timer overflows, and fires at once, after 24.8 days. */
const LONGEST_TIMER = 24 * DAY;
/** Phone browsers allow notifications only from a service worker, which this app does not have. */
const supported = 'Notification' in window && !/Android|iPhone|iPad/.test(navigator.userAgent);

let listener: NotificationListener | undefined;
let timers: ReturnType<typeof setTimeout>[] = [];
const shown = new Set<Notification>();

export async function notificationPermission(): Promise<NotificationPermission> {
  if (!supported) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function askNotificationPermission(): Promise<NotificationPermission> {
  if (supported) await Notification.requestPermission();
  return notificationPermission();
}

export async function showNotification({ title, body, path }: LocalNotification): Promise<void> {
  if ((await notificationPermission()) !== 'granted') return;
  const notification = new Notification(title, { body, icon: '/icon.png', tag: path });
  shown.add(notification);
  notification.addEventListener('close', () => shown.delete(notification));
  notification.addEventListener('click', () => {
    notification.close();
    window.focus();
    listener?.onTap(path);
  });
}

export async function replaceReminders(reminders: Reminder[]): Promise<void> {
  timers.forEach((timer) => clearTimeout(timer));
  const now = Date.now();
  timers = reminders
    .filter(({ at }) => at > now && at - now < LONGEST_TIMER)
    .map((reminder) =>
      setTimeout(
        () =>
          document.hidden ? void showNotification(reminder) : listener?.onDueInFront(reminder),
        reminder.at - now,
      ),
    );
}

export async function dismissNotifications(): Promise<void> {
  for (const notification of shown) notification.close();
}

export function listenToNotifications(next: NotificationListener): () => void {
  listener = next;
  return () => (listener = undefined);
}
