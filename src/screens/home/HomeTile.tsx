import {CommonActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, CountBadge, Icon, Touchable, useTextWidth} from '../../components';
import {colors, radii, spacing} from '../../constants/theme';
import {type MenuEntry, useAppNavigation} from '../../navigation/types';

/** The borders and paddings of a tile. */
const TILE_INSET = 2 + 2 * spacing.md;

/** Half a line wide, or as wide as the longest word of its title needs. */
export function HomeTile({tile}: {tile: MenuEntry}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const pendingCount = tile.useBadgeCount?.();
  const title = t(tile.titleKey);
  const [longestWord] = title.split(' ').sort((first, second) => second.length - first.length);
  const {textWidth, hiddenText} = useTextWidth(longestWord, 'title');

  return (
    <Touchable
      aria-label={pendingCount ? t('home.pendingCount', {title, pendingCount}) : title}
      onPress={() => navigation.dispatch(CommonActions.navigate(tile.screen))}
      style={[styles.slot, styles.tile, {minWidth: textWidth + TILE_INSET}]}>
      <View style={styles.header}>
        <View style={styles.iconBox}>
          <Icon name={tile.icon} size={28} color="textInverse" />
        </View>
        <CountBadge count={pendingCount} />
      </View>
      <AppText variant="title">{title}</AppText>
      {hiddenText}
    </Touchable>
  );
}

/** Keeps the last of an odd number of tiles from filling its line. */
export function HomeTileSpacer(): ReactElement {
  return <View style={styles.slot} />;
}

const styles = StyleSheet.create({
  slot: {flexGrow: 1, flexBasis: '47%'},
  tile: {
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
