/** The system's notifications, local only. The app's own badges never depend on them. */
import * as Notifications from 'expo-notifications';
import type {
  LocalNotification,
  NotificationListener,
  NotificationPermission,
  Reminder,
} from './notificationsTypes';

const channelId = 'courtmate';

/** Android 13 asks for permission only once a channel exists. On iOS this does nothing. */
function createChannel(): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(channelId, {
    name: 'Courtmate',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function contentOf({
  title,
  body,
  path,
}: LocalNotification): Notifications.NotificationContentInput {
  return { title, body, data: { path } };
}

function fromSystem({ request: { content } }: Notifications.Notification): LocalNotification {
  const path = content.data?.path;
  return {
    title: content.title ?? '',
    body: content.body ?? '',
    path: typeof path === 'string' ? path : '/',
  };
}

export async function notificationPermission(): Promise<NotificationPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Shows the system's question, unless it has been answered for good. */
export async function askNotificationPermission(): Promise<NotificationPermission> {
  await createChannel();
  await Notifications.requestPermissionsAsync();
  return notificationPermission();
}

export async function showNotification(notification: LocalNotification): Promise<void> {
  if ((await notificationPermission()) !== 'granted') return;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: contentOf(notification),
    trigger: { channelId },
  });
}

/** iOS keeps no more than this many. */
const MAX_REMINDERS = 64;

async function schedule(reminders: Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if ((await notificationPermission()) !== 'granted') return;
  await createChannel();
  const soonest = reminders.filter(({ at }) => at > Date.now()).sort((a, b) => a.at - b.at);
  for (const reminder of soonest.slice(0, MAX_REMINDERS)) {
    await Notifications.scheduleNotificationAsync({
      identifier: reminder.id,
      content: contentOf(reminder),
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: reminder.at,
        channelId,
      },
    });
  }
}

let scheduling = Promise.resolve();

/** Makes these the only reminders. Calls take turns, so the last one wins. */
export function replaceReminders(reminders: Reminder[]): Promise<void> {
  const run = (): Promise<void> => schedule(reminders);
  return (scheduling = scheduling.then(run, run));
}

/** Removes what is already in the system's tray. */
export function dismissNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/** Also reports the tap that started the app. Returns the function that stops it. */
export function listenToNotifications({ onTap, onDueInFront }: NotificationListener): () => void {
  const tapped = ({ notification }: Notifications.NotificationResponse): void => {
    Notifications.clearLastNotificationResponse();
    onTap(fromSystem(notification).path);
  };
  const first = Notifications.getLastNotificationResponse();
  if (first) tapped(first);
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(tapped),
    Notifications.addNotificationReceivedListener((due) => onDueInFront(fromSystem(due))),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
