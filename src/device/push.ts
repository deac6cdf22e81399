import type { NoticeTopic } from '@core/notifications/types';
import type { LocalNotification } from './notificationsTypes';

export interface Push extends LocalNotification {
  topic: NoticeTopic;
}

/** How news reaches this device. The app ships a local one; a vendor's would take its place. */
export interface PushGateway {
  /** Resolves with the device's token for the server, or null where there is no vendor. */
  register(): Promise<string | null>;
  /** Returns the function that stops it. */
  onReceive(receive: (push: Push) => void): () => void;
  unregister(): Promise<void>;
}
