import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../constants/theme';
import {useTextWidth} from '../useTextWidth';

const WIDEST_VALUE = '$ 888.888.888,88';
/** The borders and paddings of a MoneyField. */
const FIELD_INSET = 2 + 2 * spacing.md + spacing.xs;

/** Puts short fields side by side, or stacks them when a large amount would not fit in each. */
export function FieldRow({children}: PropsWithChildren): ReactElement {
  const {textWidth, hiddenText} = useTextWidth(WIDEST_VALUE, 'body');
  const fieldStyle = [styles.field, {flexBasis: textWidth + FIELD_INSET}];

  return (
    <View style={styles.row}>
      {Children.map(children, child => child && <View style={fieldStyle}>{child}</View>)}
      {hiddenText}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md},
  field: {flexGrow: 1, flexShrink: 1},
});
