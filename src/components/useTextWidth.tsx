import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TextVariant} from '../constants/theme';
import {AppText} from './AppText';

interface TextMeasurement {
  /** Includes 1 point for rounding. It is 0 until hiddenText has been laid out. */
  textWidth: number;
  /** The caller must render it. */
  hiddenText: ReactElement;
}

/** Measures text at the device's font scale, to size an input, whose width does not follow its text. */
export function useTextWidth(text: string, variant: TextVariant): TextMeasurement {
  const [textWidth, setTextWidth] = useState(0);
  const hiddenText = (
    <View aria-hidden style={styles.clip}>
      <View style={styles.line}>
        <AppText
          variant={variant}
          onLayout={event => setTextWidth(Math.ceil(event.nativeEvent.layout.width) + 1)}>
          {text}
        </AppText>
      </View>
    </View>
  );
  return {textWidth, hiddenText};
}

const styles = StyleSheet.create({
  clip: {position: 'absolute', width: 0, height: 0, overflow: 'hidden'},
  // Large enough that the text never wraps, whatever the size of its parent.
  line: {width: 1000, height: 100, alignItems: 'flex-start'},
});
