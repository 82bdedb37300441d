import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing} from '../../constants/theme';
import {IconButton} from '../Button';

/** The fields of one line of a list in a form, with its remove button. */
export function RemovableLine({
  onRemove,
  children,
}: PropsWithChildren<{onRemove(): void}>): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.line}>
      <View style={styles.fields}>{children}</View>
      <IconButton
        icon="trash-can-outline"
        color="textMuted"
        label={t('common.remove')}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', borderRadius: radii.field, backgroundColor: colors.surfaceTinted},
  fields: {flex: 1, gap: spacing.sm, padding: spacing.md, paddingRight: 0},
});
