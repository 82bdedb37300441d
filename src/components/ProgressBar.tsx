import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, colors, radii} from '../constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
}

export function ProgressBar({fraction, label, color = 'primary'}: ProgressBarProps): ReactElement {
  const percent = Math.round(100 * Math.max(0, Math.min(1, fraction)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.borderTinted,
  },
  fill: {height: '100%'},
});
