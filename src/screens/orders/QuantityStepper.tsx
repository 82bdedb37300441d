import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {AppText, IconButton, useTextWidth} from '../../components';
import {Input} from '../../components/form/Input';
import {colors, radii, sizes, spacing, typography} from '../../constants/theme';
import {DECIMAL_PATTERN, parseDecimal, toDecimal} from '../../utils/decimals';
import {translateErrorCode} from '../../utils/i18n';
import {getDeviceLocale} from '../../utils/locale';
import {findDecimalError} from '../../utils/validation';

const MAX_PLACE_COUNT = 6;
const MIN_INPUT_WIDTH = 60;

interface QuantityStepperProps {
  /** The product, for the accessibility labels. */
  name: string;
  /** The result of parseDecimal. */
  value: string;
  maximum?: string;
  onChange(value: string): void;
}

/** Returns the error code of a stepper's value, if it has one. */
export function findQuantityError(value: string, maximum?: string): string | undefined {
  if (maximum !== undefined && toDecimal(value).gt(maximum)) {
    return 'exceeds_ordered_qty';
  }
  return findDecimalError(value, {maxPlaceCount: MAX_PLACE_COUNT, sign: 'nonNegative'});
}

export function QuantityStepper({
  name,
  value,
  maximum,
  onChange,
}: QuantityStepperProps): ReactElement {
  const {t} = useTranslation();
  const [typed, setTyped] = useState<{text: string; value: string}>();
  const errorCode = findQuantityError(value, maximum);
  const formatted = DECIMAL_PATTERN.test(value)
    ? value.replace('.', getDeviceLocale().decimalSeparator)
    : '';
  const displayedText = typed?.value === value ? typed.text : formatted;
  const {textWidth, hiddenText} = useTextWidth(displayedText, 'amount');
  const inputWidth = Math.max(MIN_INPUT_WIDTH, textWidth + spacing.md);

  function changeText(text: string) {
    const parsed = parseDecimal(text, MAX_PLACE_COUNT) || '0';
    setTyped({text, value: parsed});
    onChange(parsed);
  }

  function addQuantity(step: number) {
    const next = toDecimal(value).plus(step);
    setTyped(undefined);
    if (maximum !== undefined && next.gt(maximum)) {
      onChange(maximum);
    } else {
      onChange(next.gt(0) ? next.toFixed() : '0');
    }
  }

  return (
    <View style={{width: inputWidth + 2 * sizes.touchTarget}}>
      {hiddenText}
      <View
        style={[
          styles.box,
          value !== '0' && styles.active,
          errorCode !== undefined && styles.invalid,
        ]}>
        <IconButton
          icon="minus"
          color="primary"
          label={t('orders.decrease', {name})}
          onPress={() => addQuantity(-1)}
        />
        <Input
          aria-label={t('orders.quantityOf', {name})}
          keyboardType="decimal-pad"
          selectTextOnFocus
          maxLength={12}
          value={displayedText}
          onChangeText={changeText}
          style={styles.input}
        />
        <IconButton
          icon="plus"
          color="primary"
          label={t('orders.increase', {name})}
          onPress={() => addQuantity(1)}
        />
      </View>
      {errorCode !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {translateErrorCode(errorCode)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  active: {borderColor: colors.primary, backgroundColor: colors.surfaceTinted},
  invalid: {borderColor: colors.danger},
  input: {paddingHorizontal: 0, textAlign: 'center', fontFamily: typography.amount.fontFamily},
});
