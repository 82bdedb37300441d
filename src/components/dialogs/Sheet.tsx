import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useRequiredContext} from '../../store/contexts';
import {AppText} from '../AppText';
import {IconButton} from '../Button';
import {DismissLayerContext} from './ModalLayer';

interface SheetProps {
  title: string;
  /** Fills the screen, so that the sheet does not jump as a search changes its rows. */
  isTall?: boolean;
}

/** The frame of whatever Overlay.showSheet shows. */
export function Sheet({title, isTall, children}: PropsWithChildren<SheetProps>): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const dismiss = useRequiredContext(DismissLayerContext, 'DismissLayerContext');

  return (
    <View
      style={[styles.sheet, isTall && styles.tall, {paddingBottom: insets.bottom + spacing.sm}]}>
      <View style={styles.header}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        <IconButton icon="close" color="textMuted" label={t('common.close')} onPress={dismiss} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  tall: {flex: 1},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.gutter,
  },
  title: {flex: 1},
});
