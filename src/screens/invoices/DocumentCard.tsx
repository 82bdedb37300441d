import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {IncomingDocument} from '../../api/documents';
import {AppText, Badge, Card, LedgerLines} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import {formatDate, formatDateTime} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {formatTaxId, formatVoucherNumber} from '../../utils/fiscal';
import {translateErrorCode} from '../../utils/i18n';

const statusTones = {
  received: 'neutral',
  extracting: 'info',
  to_review: 'warning',
  approved: 'success',
  rejected: 'neutral',
  failed: 'danger',
  void: 'neutral',
} as const;

export function DocumentCard({
  document,
  onPress,
}: {
  document: IncomingDocument;
  onPress?(): void;
}): ReactElement {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  const {summary = {}, failure_code: failureCode} = document;
  const status = document.invoice_status === 'void' ? 'void' : document.status;
  const supplierTaxId = summary.supplier_tax_id && formatTaxId(summary.supplier_tax_id);

  return (
    <Card onPress={onPress}>
      <LedgerLines
        title={summary.supplier_name || supplierTaxId || document.file_name || document.sender}
        amount={summary.total && formatMoney(summary.total, summary.currency ?? 'ARS')}
        details={[
          summary.kind && `${t(`invoices.kinds.${summary.kind}`)} ${formatVoucherNumber(summary)}`,
          summary.date ? formatDate(summary.date) : formatDateTime(document.received_at),
          getCompanyTag(document.company_id),
          document.sender,
        ]}
        badge={
          <>
            <Badge tone={statusTones[status]} label={t(`invoices.statuses.${status}`)} />
            <Badge label={t(`invoices.channels.${document.channel}`)} />
            {document.is_duplicate && <Badge tone="danger" label={t('invoices.duplicate')} />}
            {status === 'to_review' && document.is_recipient_unknown && (
              <Badge tone="danger" label={t('invoices.otherRecipient')} />
            )}
          </>
        }
      />
      {failureCode && (
        <AppText variant="caption" color="danger">
          {translateErrorCode(failureCode)}
        </AppText>
      )}
    </Card>
  );
}
