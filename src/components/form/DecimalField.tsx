import Big from 'big.js';
import {type ReactElement, useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {Platform, StyleSheet} from 'react-native';

import type {Currency} from '../../api/types';
import {spacing} from '../../constants/theme';
import {currencySymbols, DECIMAL_PATTERN, formatDecimal, parseDecimal} from '../../utils/decimals';
import {getDeviceLocale} from '../../utils/locale';
import {AppText} from '../AppText';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {Input} from './Input';

const MONEY_PLACE_COUNT = 2;

// The decimal pad of iOS has no minus sign.
const signedKeyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  allowsNegative?: boolean;
  autoFocus?: boolean;
  /** Called after the user, not the form, changes the value. */
  onChange?(value: string): void;
}

interface DecimalFieldProps<Values extends FieldValues> extends NumberFieldProps<Values> {
  maxPlaceCount: number;
  prefix?: string;
  suffix?: string;
}

/** The user types in the device's format; the form's value is the result of parseDecimal. */
export function DecimalField<Values extends FieldValues>({
  control,
  name,
  maxPlaceCount,
  prefix,
  suffix,
  allowsNegative,
  autoFocus,
  onChange,
  onFocus,
  ...appearance
}: DecimalFieldProps<Values>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const value: string = field.value ?? '';
  const [typed, setTyped] = useState<{text: string; value: string} | null>(null);

  function changeText(text: string) {
    const parsed = parseDecimal(text, maxPlaceCount);
    setTyped({text, value: parsed});
    field.onChange(parsed);
    onChange?.(parsed);
  }

  // Rewriting the text shows how it was understood.
  function finishEditing() {
    if (DECIMAL_PATTERN.test(value)) {
      setTyped(null);
    }
    field.onBlur();
  }

  return (
    <FieldFrame {...appearance} errorCode={fieldState.error?.message}>
      {prefix !== undefined && (
        <AppText color="textMuted" style={styles.prefix}>
          {prefix}
        </AppText>
      )}
      <Input
        ref={field.ref}
        aria-label={appearance.label}
        keyboardType={allowsNegative ? signedKeyboard : 'decimal-pad'}
        autoFocus={autoFocus}
        selectTextOnFocus
        maxLength={32}
        value={typed?.value === value ? typed.text : formatValue(value, maxPlaceCount)}
        onChangeText={changeText}
        onFocus={onFocus}
        onBlur={finishEditing}
        style={styles.input}
      />
      {suffix !== undefined && (
        <AppText color="textMuted" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
    </FieldFrame>
  );
}

export function MoneyField<Values extends FieldValues>({
  currency,
  ...props
}: NumberFieldProps<Values> & {currency: Currency}): ReactElement {
  return (
    <DecimalField maxPlaceCount={MONEY_PLACE_COUNT} prefix={currencySymbols[currency]} {...props} />
  );
}

/** Only money is grouped: a quantity written "1.234" would be ambiguous when edited. */
function formatValue(value: string, maxPlaceCount: number): string {
  if (!DECIMAL_PATTERN.test(value)) {
    return '';
  }
  if (maxPlaceCount === MONEY_PLACE_COUNT && Big(value).round(MONEY_PLACE_COUNT).eq(value)) {
    return formatDecimal(value, MONEY_PLACE_COUNT);
  }
  return Big(value).toFixed().replace('.', getDeviceLocale().decimalSeparator);
}

const styles = StyleSheet.create({
  input: {paddingLeft: spacing.xs, textAlign: 'right', fontVariant: ['tabular-nums']},
  prefix: {paddingLeft: spacing.md},
  suffix: {paddingRight: spacing.md},
});
