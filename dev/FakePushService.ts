import type {
  LocalNotification,
  Notifier,
  PushMessage,
  PushService,
  PushToken,
} from '../src/services/push';
import {Emitter} from '../src/utils/Emitter';

/** A notification tray in memory. */
export class FakeNotifier implements Notifier {
  isDenied = false;
  notifications: LocalNotification[] = [];
  private readonly presses = new Emitter<string>();

  async requestPermission(): Promise<void> {}

  async showNotification(notification: LocalNotification): Promise<void> {
    if (!this.isDenied) {
      this.notifications.push(notification);
    }
  }

  async clearNotifications(): Promise<void> {
    this.notifications = [];
  }

  onPress(listener: (id: string) => void): () => void {
    return this.presses.subscribe(listener);
  }

  pressNotification(id: string): void {
    this.presses.emit(id);
  }
}

/** A PushService with no transport. It emits only the messages that a script gives it. */
export class FakePushService implements PushService {
  readonly notifier = new FakeNotifier();
  token?: PushToken;
  private readonly messages = new Emitter<PushMessage>();

  register(token: PushToken): void {
    this.token = token;
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    return this.messages.subscribe(listener);
  }

  unregister(): void {
    this.token = undefined;
  }

  /** Emits script in order. An unregistered service drops it, as the real one would. */
  emitMessages(...script: PushMessage[]): void {
    if (this.token) {
      script.forEach(message => this.messages.emit(message));
    }
  }
}
