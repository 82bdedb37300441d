import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components';
import {colors, spacing} from '../../constants/theme';
import {QuantityStepper} from './QuantityStepper';

interface StepperRowProps {
  line: {product_name: string; presentation_name: string; qty: string};
  maximum?: string;
  onChange(qty: string): void;
}

/** A product's name, over its presentation and quantity. Its children are shown under the presentation's name. */
export function StepperRow({
  line,
  children,
  ...stepper
}: PropsWithChildren<StepperRowProps>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="strong">{line.product_name}</AppText>
      <View style={styles.presentation}>
        <View style={styles.texts}>
          <AppText variant="caption" color="textMuted">
            {line.presentation_name}
          </AppText>
          {children}
        </View>
        <QuantityStepper
          {...stepper}
          name={`${line.product_name}, ${line.presentation_name}`}
          value={line.qty}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  presentation: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  texts: {flex: 1},
});
