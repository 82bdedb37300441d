import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useUnreadNotifications} from '../../api/notifications';
import {CountBadge, IconButton} from '../../components';
import {spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';

export function NotificationButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotifications()?.length;

  return (
    <View style={styles.button}>
      <IconButton
        icon="bell-outline"
        label={
          unreadCount ? t('notifications.unreadCount', {unreadCount}) : t('notifications.title')
        }
        onPress={() => navigation.navigate('NotificationList')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {paddingRight: spacing.sm},
  badge: {position: 'absolute', top: -2, right: 0, pointerEvents: 'none'},
});
