import type {ReactElement} from 'react';
import {type Control, useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Regime} from '../../api/taxes';
import {
  Button,
  DateField,
  DecimalField,
  DigitsField,
  FieldRow,
  FormScreen,
  MoneyField,
  RemovableLine,
  SectionTitle,
  TextField,
  useAppForm,
} from '../../components';
import {useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {toDecimal} from '../../utils/decimals';
import {
  buildDecimalSchema,
  buildIntegerSchema,
  buildMoneySchema,
  buildTextSchema,
  yup,
} from '../../utils/validation';

const amountSchema = buildMoneySchema('nonNegative').required();
const rateSchema = buildDecimalSchema({maxPlaceCount: 4, sign: 'nonNegative'})
  .required()
  .test('maximum', 'too_large', rate => toDecimal(rate).lte(100));

const regimeSchema = yup.object({
  code: buildIntegerSchema(1, 999).required(),
  valid_from: buildTextSchema().required(),
  name: buildTextSchema().required(),
  non_taxable_minimum: amountSchema,
  scale: yup
    .array(yup.object({lower_bound: amountSchema, rate: rateSchema}))
    .max(20)
    .defined(),
  minimum_withholding: amountSchema,
  unregistered_rate: rateSchema,
  unregistered_minimum_withholding: amountSchema,
});

type RegimeValues = yup.InferType<typeof regimeSchema>;

const percentProps = {maxPlaceCount: 4, suffix: '%'};

function buildValues(regime: Regime | undefined, validFrom: string): RegimeValues {
  return {
    code: String(regime?.code ?? ''),
    valid_from: validFrom,
    name: regime?.name ?? '',
    non_taxable_minimum: regime?.non_taxable_minimum ?? '',
    scale: regime?.scale ?? [{lower_bound: '0', rate: ''}],
    minimum_withholding: regime?.minimum_withholding ?? '',
    unregistered_rate: regime?.unregistered_rate ?? '',
    unregistered_minimum_withholding: regime?.unregistered_minimum_withholding ?? '',
  };
}

export function RegimeFormScreen({navigation, route}: ScreenProps<'RegimeForm'>): ReactElement {
  const {t} = useTranslation();
  const {regime} = route.params;
  const saveRegime = useApiMutation('post', '/withholding-regimes');
  const form = useAppForm(regimeSchema, buildValues(regime, useToday()));
  const {control} = form;
  const pesoProps = {control, currency: 'ARS'} as const;

  async function saveVersion(values: RegimeValues) {
    const {id} = await saveRegime({body: {...values, code: Number(values.code)}});
    navigation.popTo('Regime', {id});
  }

  return (
    <FormScreen
      title={t(regime ? 'withholding.updateRegime' : 'withholding.createRegime')}
      form={form}
      onSubmit={saveVersion}>
      <SectionTitle icon="percent-outline" title={t('withholding.regime')} />
      <TextField control={control} name="name" label={t('common.name')} />
      <FieldRow>
        <DigitsField
          control={control}
          name="code"
          label={t('withholding.code')}
          maxDigitCount={3}
        />
        <DateField control={control} name="valid_from" label={t('withholding.validFrom')} />
      </FieldRow>
      <SectionTitle icon="account-check-outline" title={t('withholding.statuses.registered')} />
      <MoneyField
        {...pesoProps}
        name="non_taxable_minimum"
        label={t('withholding.nonTaxableMinimum')}
      />
      <ScaleFields control={control} />
      <MoneyField
        {...pesoProps}
        name="minimum_withholding"
        label={t('withholding.minimumWithholding')}
      />
      <SectionTitle icon="account-off-outline" title={t('withholding.statuses.unregistered')} />
      <DecimalField
        {...percentProps}
        control={control}
        name="unregistered_rate"
        label={t('withholding.unregisteredRate')}
      />
      <MoneyField
        {...pesoProps}
        name="unregistered_minimum_withholding"
        label={t('withholding.unregisteredMinimum')}
      />
    </FormScreen>
  );
}

function ScaleFields({control}: {control: Control<RegimeValues>}) {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name: 'scale'});
  const rateProps = {...percentProps, control, label: t('payables.rate')};

  return (
    <>
      {fields.map(({id}, index) =>
        index === 0 ? (
          <DecimalField key={id} {...rateProps} name="scale.0.rate" />
        ) : (
          <RemovableLine key={id} onRemove={() => remove(index)}>
            <FieldRow>
              <MoneyField
                control={control}
                name={`scale.${index}.lower_bound`}
                label={t('withholding.lowerBound')}
                currency="ARS"
              />
              <DecimalField {...rateProps} name={`scale.${index}.rate`} />
            </FieldRow>
          </RemovableLine>
        ),
      )}
      <Button
        variant="text"
        icon="plus"
        label={t('withholding.addBracket')}
        onPress={() => append({lower_bound: '', rate: ''})}
      />
    </>
  );
}
