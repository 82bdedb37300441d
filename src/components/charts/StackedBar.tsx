import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {type ColorName, colors, radii} from '../../constants/theme';

export interface ChartValue {
  value: number;
  color: ColorName;
}

/** Shows each positive segment as its share of total. */
export function StackedBar({
  segments,
  total,
}: {
  segments: ChartValue[];
  total: number;
}): ReactElement {
  return (
    <View aria-hidden style={styles.track}>
      <View style={styles.segments}>
        {segments
          .filter(({value}) => value > 0)
          .map(({value, color}) => (
            <View
              key={color}
              style={{width: `${(100 * value) / total}%`, backgroundColor: colors[color]}}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  // Out of the flow, because Yoga counts percentage widths in the width of a content-sized parent.
  segments: {position: 'absolute', inset: 0, flexDirection: 'row'},
});
