import {scaleLinear} from 'd3-scale';
import {type ComponentRef, type ReactElement, useRef} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {colors, sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';
import type {ChartValue} from './StackedBar';

export interface ChartColumn {
  label: string;
  accessibilityLabel: string;
  bars: (ChartValue & {label: string})[];
  onPress(): void;
}

const PLOT_HEIGHT = 96;
const PLOT_WIDTH = 44;
const BAR_GAP = 2;

/** Groups of vertical bars. When they do not fit, the chart scrolls and opens on the last one. */
export function ColumnChart({columns}: {columns: ChartColumn[]}): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const values = columns.flatMap(({bars}) => bars.map(({value}) => value));
  const scaleY = scaleLinear([Math.min(0, ...values), Math.max(1, ...values)], [PLOT_HEIGHT, 0]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      contentContainerStyle={styles.columns}
      onContentSizeChange={() => scrollView.current?.scrollToEnd({animated: false})}>
      {columns.map(({label, accessibilityLabel, bars, onPress}) => (
        <Touchable
          key={accessibilityLabel}
          aria-label={accessibilityLabel}
          onPress={onPress}
          style={styles.column}>
          <Svg width={PLOT_WIDTH} height={PLOT_HEIGHT}>
            {bars.map(({value, color}, index) => (
              <Rect
                key={color}
                x={(index * PLOT_WIDTH) / bars.length + BAR_GAP / 2}
                y={scaleY(Math.max(0, value))}
                width={PLOT_WIDTH / bars.length - BAR_GAP}
                height={Math.abs(scaleY(value) - scaleY(0))}
                rx={3}
                fill={colors[color]}
              />
            ))}
          </Svg>
          <View style={styles.labels}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            {bars.map(bar => (
              <AppText key={bar.color} variant="label" color={bar.color}>
                {bar.label}
              </AppText>
            ))}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: {flexGrow: 1},
  column: {flexGrow: 1, minWidth: sizes.touchTarget, alignItems: 'center'},
  labels: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
