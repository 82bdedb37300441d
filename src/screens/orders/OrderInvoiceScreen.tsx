import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {FormScreen, SectionTitle, TextField, useAppForm} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {buildTextSchema, yup} from '../../utils/validation';

const schema = yup.object({invoice_number: buildTextSchema(50)});

export function OrderInvoiceScreen({navigation, route}: ScreenProps<'OrderInvoice'>): ReactElement {
  const {t} = useTranslation();
  const {id, number, version, invoice_number} = route.params.order;
  const recordInvoice = useApiMutation('post', '/orders/{id}/record-invoice');
  const form = useAppForm(schema, {invoice_number});

  async function saveInvoiceNumber(values: yup.InferType<typeof schema>) {
    await recordInvoice({path: {id}, body: {...values, version}});
    navigation.goBack();
  }

  return (
    <FormScreen title={t('orders.actions.recordInvoice')} form={form} onSubmit={saveInvoiceNumber}>
      <SectionTitle icon="cart-outline" title={t('orders.orderNumber', {number})} />
      <TextField
        control={form.control}
        name="invoice_number"
        label={t('orders.invoiceNumber')}
        hint={t('orders.invoiceNumberHint')}
        autoCapitalize="characters"
        autoFocus
      />
    </FormScreen>
  );
}
