import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Schemas} from '../../api/types';
import {Screen, useAppForm, useDialogs} from '../../components';
import {useDefaultCompanyId, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {InvoiceForm} from './InvoiceForm';
import {buildFormValues, invoiceSchema} from './invoiceSchema';

export function ManualInvoiceScreen({
  navigation,
  route,
}: ScreenProps<'ManualInvoice'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const createInvoice = useApiMutation('post', '/invoices');
  const defaults = {companyId: useDefaultCompanyId(), fields: {date: useToday()}};
  const {companyId, fields} = route.params ?? defaults;
  const form = useAppForm(invoiceSchema, buildFormValues(companyId, fields));

  async function submitInvoice(body: Schemas['InvoiceEntry']) {
    const {id} = await createInvoice({body});
    dialogs.showToast(t('invoices.approved'));
    navigation.replace('Invoice', {id});
  }

  return (
    <Screen title={t('invoices.manualTitle')} isForm>
      <InvoiceForm form={form} onApprove={submitInvoice} />
    </Screen>
  );
}
