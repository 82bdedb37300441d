import i18next from 'i18next';
import {Platform} from 'react-native';
import notifyKit, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
} from 'react-native-notify-kit';

import {colors} from '../../constants/theme';
import type {LocalNotification, Notifier} from '../push';

/** Create it at start-up: the library requires its background handler before any component mounts. */
export class NativeNotifier implements Notifier {
  private pressListener?: (id: string) => void;
  /** A press that launched the app, kept until the signed-in screens listen. */
  private pendingPressId?: string;
  private lastPressId?: string;

  constructor() {
    notifyKit.onForegroundEvent(event => this.handleEvent(event));
    notifyKit.onBackgroundEvent(async event => this.handleEvent(event));
    if (Platform.OS === 'android') {
      notifyKit
        .getInitialNotification()
        .then(initial => this.handlePress(initial?.notification.id));
    }
  }

  async requestPermission(): Promise<void> {
    await notifyKit.requestPermission();
  }

  async showNotification(notification: LocalNotification): Promise<void> {
    const {authorizationStatus} = await notifyKit.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
      return;
    }
    // Creating an existing channel again only renames it, in the current language.
    const channelId = 'notifications';
    await notifyKit.createChannel({
      id: channelId,
      name: i18next.t('notifications.title'),
      importance: AndroidImportance.HIGH,
    });
    await notifyKit.displayNotification({
      ...notification,
      android: {channelId, smallIcon: 'ic_notification', color: colors.primary},
    });
  }

  clearNotifications(): Promise<void> {
    return notifyKit.cancelAllNotifications();
  }

  onPress(listener: (id: string) => void): () => void {
    this.pressListener = listener;
    if (this.pendingPressId) {
      listener(this.pendingPressId);
      this.pendingPressId = undefined;
    }
    return () => {
      this.pressListener = undefined;
    };
  }

  private handleEvent({type, detail}: Event): void {
    if (type === EventType.PRESS) {
      this.handlePress(detail.notification?.id);
    }
  }

  /** Android can report the press that launches the app twice: as an event and as the initial notification. */
  private handlePress(id: string | undefined): void {
    if (!id || id === this.lastPressId) {
      return;
    }
    this.lastPressId = id;
    if (this.pressListener) {
      this.pressListener(id);
    } else {
      this.pendingPressId = id;
    }
  }
}
