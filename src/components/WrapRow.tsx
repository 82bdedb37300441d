import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../constants/theme';

/**
 * Puts two children on each line, or one when their content is too wide for two. A child must not
 * contain a row with a growing item, which Yoga measures as wide as the whole line.
 */
export function WrapRow({children}: PropsWithChildren): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={styles.item}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  item: {flexGrow: 1, minWidth: '47%', maxWidth: '100%'},
});
