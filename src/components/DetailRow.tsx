import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, sizes, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

interface DetailRowProps {
  label: string;
  /** The row is absent when value is empty. */
  value: string | null | undefined | false;
  isTotal?: boolean;
  onPress?(): void;
}

export function DetailRow({label, value, isTotal, onPress}: DetailRowProps): ReactElement | null {
  if (!value) {
    return null;
  }
  return (
    <Touchable onPress={onPress} style={[styles.row, onPress && styles.link]}>
      <AppText
        variant={isTotal ? 'title' : 'body'}
        color={isTotal ? 'text' : 'textMuted'}
        style={styles.label}>
        {label}
      </AppText>
      <View style={styles.valueColumn}>
        <AppText
          variant={isTotal ? 'title' : 'strong'}
          color={onPress ? 'primary' : 'text'}
          align="right"
          style={styles.value}>
          {value}
        </AppText>
        {onPress && <Icon name="chevron-right" size={20} color="primary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  link: {minHeight: sizes.touchTarget},
  label: {flex: 1},
  valueColumn: {maxWidth: '62%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  value: {flexShrink: 1},
});
