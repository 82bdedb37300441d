import {scaleLinear} from 'd3-scale';
import {area, curveMonotoneX} from 'd3-shape';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {type ColorName, colors} from '../../constants/theme';

const HEIGHT = 36;
const DOT_RADIUS = 3;

interface SparklineProps {
  values: number[];
  color: ColorName;
  /** Extends the vertical scale to zero, so that a small change looks small. */
  includesZero: boolean;
}

/** The shape of a series of at least two values, as wide as its container. */
export function Sparkline({values, color, includesZero}: SparklineProps): ReactElement {
  const [width, setWidth] = useState(0);
  const lastIndex = values.length - 1;
  const extent = includesZero ? [0, 1, ...values] : values;
  const scaleX = scaleLinear([0, lastIndex], [0, width - DOT_RADIUS]);
  const scaleY = scaleLinear(
    [Math.min(...extent), Math.max(...extent)],
    [HEIGHT - DOT_RADIUS, DOT_RADIUS],
  );
  const buildArea = area<number>((_value, index) => scaleX(index), HEIGHT, scaleY).curve(
    curveMonotoneX,
  );

  return (
    <View
      aria-hidden
      style={styles.frame}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={HEIGHT} style={styles.canvas}>
          <Path d={buildArea(values) ?? ''} fill={colors[color]} fillOpacity={0.14} />
          <Path
            d={buildArea.lineY1()(values) ?? ''}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
          />
          <Circle
            cx={scaleX(lastIndex)}
            cy={scaleY(values[lastIndex])}
            r={DOT_RADIUS}
            fill={colors[color]}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {height: HEIGHT},
  canvas: {position: 'absolute'},
});
