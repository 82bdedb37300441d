import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';

interface MenuRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Set for a row that is one of several choices. Any other row shows a chevron. */
  isSelected?: boolean;
  onPress(): void;
}

export function MenuRow({title, subtitle, icon, isSelected, onPress}: MenuRowProps): ReactElement {
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color="primary" />}
      <View style={styles.texts}>
        <AppText variant="strong" color={isSelected ? 'primary' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon name="check" color="success" />}
      {isSelected === undefined && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  texts: {flex: 1},
});
