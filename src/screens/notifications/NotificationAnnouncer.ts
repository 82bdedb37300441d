import {useEffect, useEffectEvent, useRef} from 'react';

import {useMarkAsRead, useUnreadNotifications} from '../../api/notifications';
import {useAppNavigation} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {useServices} from '../../store/contexts';
import {describeNotification} from './describeNotification';

/** Keeps a catch-up after a long disconnection from filling the tray. */
const MAX_ANNOUNCED_COUNT = 5;

/** Shows new notifications in the system's tray, and opens the record of one that is pressed there. */
export function NotificationAnnouncer(): null {
  const {notifier} = useServices().push;
  const navigation = useAppNavigation();
  const getRecordLink = useRecordLink();
  const markAsRead = useMarkAsRead();
  const unread = useUnreadNotifications();
  const knownIds = useRef<Set<string>>(undefined);

  const openNotification = useEffectEvent(async (id: string) => {
    const notification = await markAsRead(id);
    const openRecord = getRecordLink(notification?.entity, notification?.entity_id);
    if (openRecord) {
      openRecord();
    } else {
      navigation.navigate('NotificationList');
    }
  });

  useEffect(() => {
    notifier.requestPermission();
    const unsubscribe = notifier.onPress(id => openNotification(id));
    return () => {
      unsubscribe();
      // The tray must not outlive the user and organization that it belongs to.
      notifier.clearNotifications();
    };
  }, [notifier]);

  useEffect(() => {
    if (!unread) {
      return;
    }
    // What was already unread at launch is left to the badge.
    const known = (knownIds.current ??= new Set(unread.map(({id}) => id)));
    const arrivals = unread.slice(0, MAX_ANNOUNCED_COUNT).filter(({id}) => !known.has(id));
    unread.forEach(({id}) => known.add(id));
    arrivals.reverse().forEach(arrival => notifier.showNotification(describeNotification(arrival)));
  }, [unread, notifier]);

  return null;
}
