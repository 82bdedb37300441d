import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  type AppForm,
  CompanyField,
  DateField,
  DigitsField,
  FieldRow,
  SectionTitle,
  SelectField,
  TaxIdField,
  TextField,
} from '../../components';
import {usePeriodOptions} from '../taxes/options';
import type {InvoiceValues} from './invoiceSchema';
import type {FieldReview} from './useFieldReview';

const kinds = ['invoice', 'credit_note', 'debit_note'] as const;
const letterOptions = ['A', 'B', 'C', 'M', 'E'].map(value => ({value, label: value}));

export function VoucherFields({
  form,
  review,
}: {
  form: AppForm<InvoiceValues>;
  review: FieldReview;
}): ReactElement {
  const {t} = useTranslation();
  const {getFieldProps} = review;
  const periodOptions = usePeriodOptions(useWatch({control: form.control, name: 'date'}));
  // The server derives the code again from the new kind and letter.
  const clearVoucherCode = () => form.setValue('voucher_code', '');

  return (
    <>
      <SectionTitle icon="file-document-outline" title={t('invoices.sections.voucher')} />
      <TextField {...getFieldProps('supplier_name')} autoCapitalize="words" />
      <TaxIdField {...getFieldProps('supplier_tax_id')} />
      <FieldRow>
        <SelectField
          {...getFieldProps('kind')}
          options={kinds.map(value => ({value, label: t(`invoices.kinds.${value}`)}))}
          onChange={clearVoucherCode}
        />
        <SelectField
          {...getFieldProps('type')}
          options={letterOptions}
          onChange={clearVoucherCode}
        />
      </FieldRow>
      <FieldRow>
        <DigitsField {...getFieldProps('point_of_sale')} maxDigitCount={5} />
        <DigitsField {...getFieldProps('number')} maxDigitCount={8} />
      </FieldRow>
      <FieldRow>
        <DateField {...getFieldProps('date')} isPostingDate />
        <DateField {...getFieldProps('due_date')} isClearable />
      </FieldRow>
      <CompanyField control={form.control} name="company_id" />
      <SelectField
        control={form.control}
        name="vat_period"
        label={t('taxes.vatPeriod')}
        options={[{value: '', label: t('taxes.defaultPeriod')}, ...periodOptions]}
      />
    </>
  );
}
