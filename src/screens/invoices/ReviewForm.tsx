import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type IncomingDocument, useNextDocumentLookup} from '../../api/documents';
import {useApiMutation} from '../../api/mutations';
import type {Schemas} from '../../api/types';
import {AppText, Button, Notice, useAppForm, useDialogs} from '../../components';
import {useMembership} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {formatTaxId} from '../../utils/fiscal';
import {translateErrorCode} from '../../utils/i18n';
import {InvoiceForm} from './InvoiceForm';
import {buildFormValues, invoiceSchema} from './invoiceSchema';

export function ReviewForm({document}: {document: IncomingDocument}): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const findNextDocument = useNextDocumentLookup();
  const approveDocument = useApiMutation('post', '/documents/{id}/approve');
  const rejectDocument = useApiMutation('post', '/documents/{id}/reject');
  const {id, version, extraction = {}} = document;

  const form = useAppForm(invoiceSchema, buildFormValues(document.company_id, extraction));
  const companyId = useWatch({control: form.control, name: 'company_id'});
  const company = useMembership().companies.find(candidate => candidate.id === companyId);
  const qrTotal = document.provenance?.conflicting_qr_total;
  const recipientTaxId = extraction.recipient_tax_id;

  async function openNextDocument(message: string) {
    // The edits are settled, so the discard guard must let the navigation pass.
    form.reset(form.getValues());
    dialogs.showToast(message);
    const next = await findNextDocument();
    if (next) {
      navigation.replace('Document', {id: next.id});
    } else {
      navigation.goBack();
    }
  }

  async function submitApproval(entry: Schemas['InvoiceEntry']) {
    await approveDocument({
      path: {id},
      body: {...entry, recipient_tax_id: recipientTaxId, version},
    });
    await openNextDocument(t('invoices.approved'));
  }

  async function submitRejection() {
    const reason = await dialogs.askReason({
      title: t('invoices.reject'),
      message: t('invoices.rejectMessage'),
      confirmLabel: t('invoices.reject'),
    });
    if (reason) {
      await rejectDocument({path: {id}, body: {reason, version}});
      await openNextDocument(t('invoices.rejected'));
    }
  }

  return (
    <InvoiceForm
      form={form}
      document={document}
      onApprove={submitApproval}
      secondaryButton={
        <Button variant="dangerOutline" label={t('invoices.reject')} onPress={submitRejection} />
      }>
      <DocumentOrigin document={document} />
      {document.failure_code && (
        <Notice
          tone="danger"
          message={t('invoices.failedBecause', {cause: translateErrorCode(document.failure_code)})}
        />
      )}
      {qrTotal && (
        <Notice
          tone="danger"
          message={t('invoices.conflictingQrTotal', {
            total: formatMoney(qrTotal, extraction.currency ?? 'ARS'),
          })}
        />
      )}
      {recipientTaxId && recipientTaxId !== company?.tax_id && (
        <Notice
          tone="warning"
          message={t('invoices.unknownRecipient', {taxId: formatTaxId(recipientTaxId)})}
        />
      )}
    </InvoiceForm>
  );
}

function DocumentOrigin({document}: {document: IncomingDocument}) {
  const {t} = useTranslation();
  const details = [
    t(`invoices.channels.${document.channel}`),
    document.sender,
    formatDateTime(document.received_at),
    // With no file to preview, its name or the message's subject is all that identifies the document.
    !document.file_key && document.file_name,
  ];
  return (
    <AppText variant="caption" color="textMuted" selectable>
      {details.filter(Boolean).join(' · ')}
    </AppText>
  );
}
