import {CommonActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, CountBadge, Icon, Touchable} from '../../components';
import {colors, radii, spacing} from '../../constants/theme';
import {type MenuEntry, useAppNavigation} from '../../navigation/types';

export function HomeTile({tile}: {tile: MenuEntry}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const pendingCount = tile.useBadgeCount?.();
  const title = t(tile.titleKey);

  return (
    <Touchable
      aria-label={pendingCount ? t('home.pendingCount', {title, pendingCount}) : title}
      onPress={() => navigation.dispatch(CommonActions.navigate(tile.screen))}
      style={styles.tile}>
      <View style={styles.header}>
        <View style={styles.iconBox}>
          <Icon name={tile.icon} size={28} color="textInverse" />
        </View>
        <CountBadge count={pendingCount} />
      </View>
      <AppText variant="title">{title}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '48.4%',
    minHeight: 116,
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderTinted,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceTinted,
  },
  header: {flexDirection: 'row', justifyContent: 'space-between'},
  iconBox: {padding: spacing.sm, borderRadius: radii.button, backgroundColor: colors.primary},
});
