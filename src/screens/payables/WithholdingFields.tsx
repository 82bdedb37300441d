import type {ReactElement} from 'react';
import {type Control, useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  type AppForm,
  Button,
  DecimalField,
  MoneyField,
  RemovableLine,
  SectionTitle,
  SegmentedField,
  SelectField,
} from '../../components';
import {formatMoney} from '../../utils/decimals';
import {withholdingKinds} from '../../utils/fiscal';
import {
  computeDefaultBase,
  computeWithholding,
  type PaymentOrderValues,
} from './paymentOrderSchema';

export function WithholdingFields({form}: {form: AppForm<PaymentOrderValues>}): ReactElement {
  const {t} = useTranslation();
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'withholdings'});

  function addWithholding() {
    const base = computeDefaultBase(form.getValues());
    append(
      {kind: 'income_tax', mode: 'percent', base, rate: '', amount: ''},
      {focusName: `withholdings.${fields.length}.rate`},
    );
  }

  return (
    <>
      <SectionTitle icon="percent-outline" title={t('payables.withholdings')} />
      {fields.map((field, index) => (
        <RemovableLine key={field.id} onRemove={() => remove(index)}>
          <WithholdingLine control={control} index={index} initialValues={field} />
        </RemovableLine>
      ))}
      <Button
        variant="text"
        icon="plus"
        label={t('payables.addWithholding')}
        onPress={addWithholding}
      />
    </>
  );
}

interface WithholdingLineProps {
  control: Control<PaymentOrderValues>;
  index: number;
  /** Used for the one render in which the watched array does not have the line yet. */
  initialValues: PaymentOrderValues['withholdings'][number];
}

function WithholdingLine({control, index, initialValues}: WithholdingLineProps) {
  const {t} = useTranslation();
  const [withholdings, register, orderCurrency] = useWatch({
    control,
    name: ['withholdings', 'register', 'currency'],
  });
  const values = withholdings[index] ?? initialValues;
  const currency = register?.currency ?? orderCurrency;
  const path = `withholdings.${index}` as const;

  return (
    <>
      <SelectField
        control={control}
        name={`${path}.kind`}
        label={t('payables.tax')}
        options={withholdingKinds.map(value => ({
          value,
          label: t(`common.withholdingKinds.${value}`),
        }))}
      />
      <SegmentedField
        control={control}
        name={`${path}.mode`}
        label={t('payables.withholdingMode')}
        options={(['percent', 'amount'] as const).map(value => ({
          value,
          label: t(`payables.withholdingModes.${value}`),
        }))}
      />
      {values.mode === 'percent' ? (
        <>
          <MoneyField
            control={control}
            name={`${path}.base`}
            label={t('payables.base')}
            currency={currency}
          />
          <DecimalField
            control={control}
            name={`${path}.rate`}
            label={t('payables.rate')}
            hint={t('payables.withheldAmount', {
              amount: formatMoney(computeWithholding(values), currency),
            })}
            maxPlaceCount={4}
            suffix="%"
          />
        </>
      ) : (
        <MoneyField
          control={control}
          name={`${path}.amount`}
          label={t('payables.amountWithheld')}
          currency={currency}
        />
      )}
    </>
  );
}
