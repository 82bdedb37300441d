import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

interface CheckRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function CheckRow({title, subtitle, isChecked, onChange}: CheckRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <CheckMark isChecked={isChecked} />
      <View style={styles.texts}>
        <AppText>{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

function CheckMark({isChecked}: {isChecked: boolean}): ReactElement {
  return isChecked ? (
    <Icon name="checkbox-marked" color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" color="textMuted" />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  texts: {flex: 1},
});
