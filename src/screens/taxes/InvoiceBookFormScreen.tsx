import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {DecimalField, FormScreen, SectionTitle, SelectField, useAppForm} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatVoucherNumber} from '../../utils/fiscal';
import type {yup} from '../../utils/validation';
import {invoiceSchema} from '../invoices/invoiceSchema';
import {usePeriodOptions} from './options';

const bookSchema = invoiceSchema.pick(['vat_period', 'currency', 'exchange_rate']);

/** Changes the two fields of an approved invoice that only the VAT book uses. */
export function InvoiceBookFormScreen({
  navigation,
  route,
}: ScreenProps<'InvoiceBookForm'>): ReactElement {
  const {t} = useTranslation();
  const {invoice} = route.params;
  const {id, version, vat_period, currency, exchange_rate = ''} = invoice;
  const periodOptions = usePeriodOptions(invoice.date);
  const updateInvoice = useApiMutation('patch', '/invoices/{id}');
  const form = useAppForm(bookSchema, {vat_period, currency, exchange_rate});

  async function saveFields(values: yup.InferType<typeof bookSchema>) {
    const body = {
      version,
      vat_period: values.vat_period,
      exchange_rate: values.exchange_rate || undefined,
    };
    await updateInvoice({path: {id}, body});
    navigation.goBack();
  }

  return (
    <FormScreen title={t('taxes.vatBook')} form={form} onSubmit={saveFields}>
      <SectionTitle icon="file-document-outline" title={formatVoucherNumber(invoice)} />
      <SelectField
        control={form.control}
        name="vat_period"
        label={t('taxes.vatPeriod')}
        options={periodOptions}
      />
      {currency === 'USD' && (
        <DecimalField
          control={form.control}
          name="exchange_rate"
          label={t('invoices.fields.exchange_rate')}
          maxPlaceCount={6}
        />
      )}
    </FormScreen>
  );
}
