import type {ReactElement, Ref} from 'react';
import {StyleSheet, type TextInput} from 'react-native';
import {KeyboardController} from 'react-native-keyboard-controller';
import MaskInput, {type MaskInputProps} from 'react-native-mask-input';

import {colors, fonts, sizes, spacing, typography} from '../../constants/theme';

export type InputProps = MaskInputProps & {ref?: Ref<TextInput>};

/** The bare text input inside a FieldFrame. Return moves to the next field. */
export function Input({style, ...props}: InputProps): ReactElement {
  const returnKeyProps: MaskInputProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };
  return (
    <MaskInput
      placeholderTextColor={colors.textMuted}
      {...(props.multiline ? {} : returnKeyProps)}
      {...props}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {minHeight: 80, paddingVertical: spacing.md, textAlignVertical: 'top'},
});
