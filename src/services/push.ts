import type {Schemas} from '../api/types';

/** Identifies the user, device and organization whose events the server pushes. */
export type PushToken = Schemas['LiveCredentials'];

/** "rejected" means that the token has expired, or that its session or membership has ended. */
export type PushMessage = Schemas['LiveMessage'] | {type: 'rejected'};

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
}

/** The system's notification tray. While the permission is denied, it shows nothing. */
export interface Notifier {
  requestPermission(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  clearNotifications(): Promise<void>;
  /** Calls listener with the id of each pressed notification. Returns the unsubscribe function. */
  onPress(listener: (id: string) => void): () => void;
}

export interface PushService {
  /** Starts receiving the messages of token, in place of those of any earlier one. */
  register(token: PushToken): void;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  unregister(): void;
  notifier: Notifier;
}
