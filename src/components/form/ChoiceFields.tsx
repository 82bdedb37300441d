import type {ReactElement} from 'react';
import {type FieldValues, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {colors, radii, sizes, spacing} from '../../constants/theme';
import {useMembership} from '../../hooks/useSession';
import {currencies} from '../../utils/decimals';
import {AppText} from '../AppText';
import type {Option} from '../dialogs/OptionSheet';
import {useDialogs} from '../dialogs/useDialogs';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldProps, PressableField} from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string>[];
  /** Called after the user chooses another option. */
  onChange?(value: string): void;
}

function useChoice<Values extends FieldValues>({
  control,
  name,
  onChange,
}: ChoiceFieldProps<Values>) {
  const {field, fieldState} = useController({control, name});

  function selectOption(option: Option<string> | undefined) {
    if (option && option.value !== field.value) {
      field.onChange(option.value);
      onChange?.(option.value);
    }
  }

  return {value: field.value as string, errorCode: fieldState.error?.message, selectOption};
}

/** One of a fixed list, chosen in a sheet. */
export function SelectField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values>,
): ReactElement {
  const {value, errorCode, selectOption} = useChoice(props);
  const dialogs = useDialogs();
  const {label, options} = props;
  const selected = options.find(option => option.value === value);

  return (
    <PressableField
      {...props}
      icon="chevron-down"
      text={selected?.label}
      errorCode={errorCode}
      onPress={() => dialogs.chooseOption({title: label, options, selected}).then(selectOption)}
    />
  );
}

/** One of a few short options, all in view. */
export function SegmentedField<Values extends FieldValues>(
  props: ChoiceFieldProps<Values>,
): ReactElement {
  const {value, errorCode, selectOption} = useChoice(props);
  return (
    <FieldFrame {...props} errorCode={errorCode}>
      <View style={styles.segments}>
        {props.options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            style={[styles.segment, option.value === value && styles.selectedSegment]}>
            <AppText
              variant="strong"
              color={option.value === value ? 'textInverse' : 'text'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

type PresetFieldProps<Values extends FieldValues> = Omit<
  ChoiceFieldProps<Values>,
  'label' | 'options'
>;

export function CurrencyField<Values extends FieldValues>(
  props: PresetFieldProps<Values>,
): ReactElement {
  const {t} = useTranslation();
  const options = currencies.map(value => ({value, label: t(`common.currencies.${value}`)}));
  return <SegmentedField {...props} label={t('common.currency')} options={options} />;
}

/** It is absent for a user with one company. */
export function CompanyField<Values extends FieldValues>(
  props: PresetFieldProps<Values>,
): ReactElement | null {
  const {t} = useTranslation();
  const options = useMembership().companies.map(({id, legal_name}) => ({
    value: id,
    label: legal_name,
  }));
  return options.length > 1 ? (
    <SelectField {...props} label={t('common.company')} options={options} />
  ) : null;
}

const styles = StyleSheet.create({
  segments: {flex: 1, flexDirection: 'row', flexWrap: 'wrap'},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field - 1,
  },
  selectedSegment: {backgroundColor: colors.primary},
});
