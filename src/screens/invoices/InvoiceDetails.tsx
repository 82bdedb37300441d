import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Invoice} from '../../api/invoices';
import {DetailRow, SectionTitle} from '../../components';
import {useCompanyName, useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate, formatMonth} from '../../utils/dates';
import {formatDecimal, formatMoney, toDecimal} from '../../utils/decimals';
import {formatTaxId, formatVoucherNumber, getJurisdictionName} from '../../utils/fiscal';

export function InvoiceDetails({invoice}: {invoice: Invoice}): ReactElement {
  const {t, i18n} = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useHasPermission('invoices.approve', 'taxes.manage');
  const getRecordLink = useRecordLink();
  const getCompanyName = useCompanyName();

  return (
    <>
      <View>
        <SectionTitle icon="file-document-outline" title={formatVoucherNumber(invoice)} />
        <DetailRow
          label={t('invoices.fields.supplier_name')}
          value={invoice.supplier_name}
          onPress={getRecordLink('supplier', invoice.supplier_id)}
        />
        <DetailRow label={t('common.taxId')} value={formatTaxId(invoice.supplier_tax_id)} />
        <DetailRow label={t('common.company')} value={getCompanyName(invoice.company_id)} />
        <DetailRow label={t('invoices.fields.date')} value={formatDate(invoice.date)} />
        <DetailRow label={t('invoices.fields.due_date')} value={formatDate(invoice.due_date)} />
        <DetailRow
          label={t('taxes.vatPeriod')}
          value={invoice.status === 'approved' && formatMonth(invoice.vat_period, i18n.language)}
          onPress={canEdit ? () => navigation.navigate('InvoiceBookForm', {invoice}) : undefined}
        />
        <DetailRow
          label={t('invoices.origin')}
          value={invoice.document_id && t('invoices.viewInInbox')}
          onPress={getRecordLink('document', invoice.document_id)}
        />
      </View>
      <InvoiceAmounts invoice={invoice} />
      <View>
        <SectionTitle icon="shield-check-outline" title={t('invoices.sections.authorization')} />
        <DetailRow label={t('invoices.fields.cae')} value={invoice.cae} />
        <DetailRow
          label={t('invoices.fields.cae_due')}
          value={invoice.cae_due && formatDate(invoice.cae_due)}
        />
        <DetailRow label={t('invoices.fields.voucher_code')} value={String(invoice.voucher_code)} />
        <DetailRow
          label={t('invoices.fields.recipient_tax_id')}
          value={invoice.recipient_tax_id && formatTaxId(invoice.recipient_tax_id)}
        />
      </View>
    </>
  );
}

function InvoiceAmounts({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const formatAmount = (amount: string) => formatMoney(amount, invoice.currency);

  return (
    <View>
      <SectionTitle icon="calculator-variant-outline" title={t('invoices.sections.amounts')} />
      <DetailRow label={t('invoices.fields.net')} value={formatAmount(invoice.net)} />
      {invoice.vat_lines.map(({rate, base = '0', amount}, index) => (
        <DetailRow
          key={index}
          label={t('invoices.vatLineWithBase', {
            rate: formatDecimal(rate),
            base: formatAmount(base),
          })}
          value={formatAmount(amount)}
        />
      ))}
      {invoice.withholdings.map(({kind, jurisdiction, amount}, index) => (
        <DetailRow
          key={index}
          label={t('invoices.withholdingLine', {
            kind: `${t(`common.withholdingKinds.${kind}`)} ${getJurisdictionName(jurisdiction) ?? ''}`,
          })}
          value={formatAmount(amount)}
        />
      ))}
      {(['untaxed', 'exempt', 'rounding'] as const).map(name => (
        <DetailRow
          key={name}
          label={t(`invoices.fields.${name}`)}
          value={!toDecimal(invoice[name]).eq(0) && formatAmount(invoice[name])}
        />
      ))}
      <DetailRow isTotal label={t('common.total')} value={formatAmount(invoice.total)} />
      <DetailRow
        label={t('parties.openAmount')}
        value={
          invoice.status === 'approved' &&
          invoice.open_amount !== invoice.total &&
          formatAmount(invoice.open_amount)
        }
      />
      <DetailRow
        label={t('invoices.fields.exchange_rate')}
        value={invoice.exchange_rate && formatDecimal(invoice.exchange_rate)}
      />
    </View>
  );
}
