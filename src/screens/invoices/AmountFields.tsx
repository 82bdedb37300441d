import type {ReactElement} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {Currency} from '../../api/types';
import {
  type AppForm,
  Button,
  CurrencyField,
  DecimalField,
  FieldRow,
  MoneyField,
  RemovableLine,
  SectionTitle,
  SelectField,
} from '../../components';
import {formatDecimal} from '../../utils/decimals';
import {jurisdictionOptions, vatRates, withholdingKinds} from '../../utils/fiscal';
import type {InvoiceValues} from './invoiceSchema';
import type {FieldReview} from './useFieldReview';

interface AmountFieldsProps {
  form: AppForm<InvoiceValues>;
  review: FieldReview;
}

export function AmountFields({form, review}: AmountFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {getFieldProps, getReviewProps} = review;
  const currency = useWatch({control: form.control, name: 'currency'});

  return (
    <>
      <SectionTitle icon="calculator-variant-outline" title={t('invoices.sections.amounts')} />
      <CurrencyField {...getReviewProps('currency')} name="currency" />
      {currency === 'USD' && (
        <DecimalField {...getFieldProps('exchange_rate')} maxPlaceCount={16} />
      )}
      <MoneyField {...getFieldProps('net')} currency={currency} />
      <VatLines form={form} review={review} currency={currency} />
      <WithholdingLines form={form} review={review} currency={currency} />
      <FieldRow>
        <MoneyField {...getFieldProps('untaxed')} currency={currency} />
        <MoneyField {...getFieldProps('exempt')} currency={currency} />
      </FieldRow>
      <MoneyField
        {...getFieldProps('rounding')}
        hint={t('invoices.roundingHint')}
        currency={currency}
        allowsNegative
      />
      <MoneyField {...getFieldProps('total')} currency={currency} />
    </>
  );
}

function VatLines({form: {control}, review, currency}: AmountFieldsProps & {currency: Currency}) {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name: 'vat_lines'});
  const lines = useWatch({control, name: 'vat_lines'});

  return (
    <>
      {fields.map((field, index) => (
        <RemovableLine key={field.id} onRemove={() => remove(index)}>
          <MoneyField
            {...review.getReviewProps(`vat_lines.${index}.amount`)}
            label={t('invoices.vatLine', {rate: formatDecimal((lines[index] ?? field).rate)})}
            currency={currency}
          />
          <SelectField
            control={control}
            name={`vat_lines.${index}.rate`}
            label={t('invoices.vatRate')}
            options={vatRates.map(value => ({value, label: `${formatDecimal(value)} %`}))}
          />
        </RemovableLine>
      ))}
      <Button
        variant="text"
        icon="plus"
        label={t('invoices.addVatLine')}
        onPress={() => append({rate: vatRates[fields.length] ?? vatRates[0], amount: ''})}
      />
    </>
  );
}

function WithholdingLines({
  form: {control},
  review,
  currency,
}: AmountFieldsProps & {currency: Currency}) {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name: 'withholdings'});
  const lines = useWatch({control, name: 'withholdings'});
  const kindOptions = withholdingKinds.map(value => ({
    value,
    label: t(`common.withholdingKinds.${value}`),
  }));

  return (
    <>
      {fields.map((field, index) => {
        const {kind} = lines[index] ?? field;
        return (
          <RemovableLine key={field.id} onRemove={() => remove(index)}>
            <SelectField
              control={control}
              name={`withholdings.${index}.kind`}
              label={t('invoices.withholdingKind')}
              options={kindOptions}
            />
            <MoneyField
              {...review.getReviewProps(`withholdings.${index}.amount`)}
              label={t('invoices.withholdingAmount', {kind: t(`common.withholdingKinds.${kind}`)})}
              currency={currency}
            />
            {kind === 'gross_income' && (
              <SelectField
                control={control}
                name={`withholdings.${index}.jurisdiction`}
                label={t('invoices.jurisdiction')}
                options={jurisdictionOptions}
              />
            )}
          </RemovableLine>
        );
      })}
      <Button
        variant="text"
        icon="plus"
        label={t('invoices.addWithholding')}
        onPress={() => append({kind: 'gross_income', amount: '', jurisdiction: ''})}
      />
    </>
  );
}
