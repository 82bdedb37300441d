import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {sizes, spacing} from '../../constants/theme';
import {LedgerLines, type LedgerRowProps} from '../lists/LedgerRow';
import {Touchable} from '../Touchable';
import {type ChartValue, StackedBar} from './StackedBar';

interface BarRowProps extends LedgerRowProps, ChartValue {
  /** The value that fills the bar. */
  maximum: number;
}

/** One row of a horizontal bar chart. */
export function BarRow({value, color, maximum, onPress, ...lines}: BarRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <LedgerLines {...lines} />
      <StackedBar segments={[{value, color}]} total={maximum} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
