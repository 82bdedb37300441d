import type {AppModule} from '../../navigation/types';
import {NotificationAnnouncer} from './NotificationAnnouncer';
import {NotificationButton} from './NotificationButton';
import {NotificationListScreen} from './NotificationListScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    NotificationList: undefined;
  }
}

export const notificationsModule: AppModule = {
  screens: {NotificationList: NotificationListScreen},
  HomeAction: NotificationButton,
  BackgroundTask: NotificationAnnouncer,
};
