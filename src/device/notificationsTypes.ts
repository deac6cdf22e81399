export interface LocalNotification {
  title: string;
  body: string;
  /** The page that a tap opens. */
  path: string;
}

export interface Reminder extends LocalNotification {
  id: string;
  /** Milliseconds since the epoch. */
  at: number;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface NotificationListener {
  onTap(path: string): void;
  /** A reminder fell due while the app was in front, where the system shows nothing. */
  onDueInFront(reminder: LocalNotification): void;
}
