import {type ReactElement, type ReactNode, useState} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Mask} from 'react-native-mask-input';

import {IconButton} from '../Button';
import {FieldFrame, type FieldProps} from './FieldFrame';
import {Input, type InputProps} from './Input';

type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'onFocus'> & {accessory?: ReactNode};

/** With a mask, the form's value is the text without the mask's separators. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isHighlighted,
  accessory,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <FieldFrame
      label={label}
      hint={hint}
      isHighlighted={isHighlighted}
      errorCode={fieldState.error?.message}>
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value ?? ''}
        onChangeText={(_maskedText, text) => field.onChange(text)}
        onBlur={field.onBlur}
        {...inputProps}
      />
      {accessory}
    </FieldFrame>
  );
}

export function PasswordField<Values extends FieldValues>(
  props: TextFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

const buildDigitMask = (digitCount: number): RegExp[] => Array(digitCount).fill(/\d/);

const taxIdMask: Mask = [...buildDigitMask(2), '-', ...buildDigitMask(8), '-', /\d/];

export function TaxIdField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  return <TextField keyboardType="number-pad" mask={taxIdMask} placeholder="" {...props} />;
}

export function DigitsField<Values extends FieldValues>({
  maxDigitCount,
  ...props
}: FieldProps<Values> & {maxDigitCount: number}): ReactElement {
  return (
    <TextField
      keyboardType="number-pad"
      mask={buildDigitMask(maxDigitCount)}
      placeholder=""
      {...props}
    />
  );
}
