import type {PropsWithChildren, ReactElement} from 'react';
import type {Control, FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {translateErrorCode} from '../../utils/i18n';
import {AppText} from '../AppText';
import {IconButton} from '../Button';
import {Icon, type IconName} from '../Icon';
import {Touchable} from '../Touchable';

interface FieldAppearance {
  label: string;
  hint?: string;
  /** Marks a value that the user should check. */
  isHighlighted?: boolean;
}

/** The props that every form field takes. */
export interface FieldProps<Values extends FieldValues> extends FieldAppearance {
  control: Control<Values>;
  name: Path<Values>;
  /** Called when the field is focused or opened. */
  onFocus?(): void;
}

/** A label over a bordered box, with the error or the hint under it. */
export function FieldFrame({
  label,
  hint,
  isHighlighted,
  errorCode,
  children,
}: PropsWithChildren<FieldAppearance & {errorCode?: string}>): ReactElement {
  const hintColor = isHighlighted ? 'warning' : 'textMuted';
  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          isHighlighted && styles.highlighted,
          errorCode !== undefined && styles.invalid,
        ]}>
        {children}
      </View>
      {errorCode || hint ? (
        <AppText
          role={errorCode ? 'alert' : undefined}
          variant="caption"
          color={errorCode ? 'danger' : hintColor}>
          {errorCode ? translateErrorCode(errorCode) : hint}
        </AppText>
      ) : null}
    </View>
  );
}

interface PressableFieldProps extends FieldAppearance {
  text: string | undefined;
  icon: IconName;
  errorCode?: string;
  onPress(): void;
  onFocus?(): void;
  onClear?(): void;
}

/** A field whose value is chosen in a sheet. */
export function PressableField({
  text,
  icon,
  onPress,
  onFocus,
  onClear,
  ...frame
}: PressableFieldProps): ReactElement {
  const {t} = useTranslation();
  const canClear = onClear !== undefined && Boolean(text);

  function openSheet() {
    onFocus?.();
    onPress();
  }

  return (
    <FieldFrame {...frame}>
      <Touchable
        aria-label={frame.label}
        aria-valuetext={text}
        onPress={openSheet}
        style={styles.pressable}>
        <AppText color={text ? 'text' : 'textMuted'} style={styles.fill}>
          {text || t('common.choose')}
        </AppText>
        {!canClear && <Icon name={icon} size={20} color="textMuted" />}
      </Touchable>
      {canClear && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.clearField', {label: frame.label})}
          onPress={onClear}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  highlighted: {borderColor: colors.accent, backgroundColor: colors.surfaceHighlighted},
  invalid: {borderColor: colors.danger},
  pressable: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  fill: {flex: 1},
});
