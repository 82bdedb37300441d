import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {PaymentOrder} from '../../api/payables';
import {DetailRow, SectionTitle} from '../../components';
import {useCompanyName} from '../../hooks/useSession';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatDecimal, formatMoney, toDecimal} from '../../utils/decimals';
import {formatTaxId} from '../../utils/fiscal';
import {CertificateButtons} from './CertificateButtons';
import {IncomeTaxCalculation} from './IncomeTaxCalculation';
import {PaymentOrderBadge} from './PaymentOrderActions';
import {getSignedAmount} from './paymentOrderSchema';

export function PaymentOrderDetails({order}: {order: PaymentOrder}): ReactElement {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const getCompanyName = useCompanyName();

  return (
    <>
      <View>
        <PaymentOrderBadge status={order.status} />
        <DetailRow
          label={t('suppliers.supplier')}
          value={order.supplier_name}
          onPress={getRecordLink('supplier', order.supplier_id)}
        />
        <DetailRow label={t('common.taxId')} value={formatTaxId(order.supplier_tax_id)} />
        <DetailRow label={t('payables.payFrom')} value={order.register_name} />
        <DetailRow
          label={t('payables.paymentDate')}
          value={order.paid_on && formatDate(order.paid_on)}
        />
        <DetailRow
          label={t('withholding.taxExchangeRate')}
          value={order.tax_exchange_rate && formatDecimal(order.tax_exchange_rate)}
        />
        <DetailRow label={t('common.note')} value={order.note} />
      </View>
      <InvoiceLines order={order} />
      {order.withholdings.length > 0 && <WithholdingLines order={order} />}
      <CertificateButtons order={order} />
      {order.income_tax_calculation && (
        <IncomeTaxCalculation calculation={order.income_tax_calculation} />
      )}
      <View>
        <SectionTitle icon="card-account-details-outline" title={t('parties.details')} />
        <DetailRow label={t('common.company')} value={getCompanyName(order.company_id)} />
        <DetailRow
          label={t('payables.preparedBy')}
          value={`${order.created_by_name} · ${formatDate(order.date)}`}
        />
        <DetailRow label={t('payables.approvedBy')} value={order.approved_by_name} />
        <DetailRow label={t('payables.paidBy')} value={order.paid_by_name} />
      </View>
    </>
  );
}

function InvoiceLines({order}: {order: PaymentOrder}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const {currency, exchange_rate: exchangeRate} = order;
  const onAccount = toDecimal(order.on_account);
  const credit = toDecimal(order.credit_applied);

  return (
    <View>
      <SectionTitle icon="file-document-multiple-outline" title={t('payables.invoices')} />
      {order.lines.map(line => (
        <DetailRow
          key={line.invoice.id}
          label={`${t(`invoices.kinds.${line.invoice.kind}`)}\n${line.invoice.reference}`}
          value={formatMoney(getSignedAmount(line), currency)}
          onPress={getRecordLink('invoice', line.invoice.id)}
        />
      ))}
      <DetailRow
        label={t('payables.onAccount')}
        value={onAccount.gt(0) && formatMoney(onAccount, currency)}
      />
      <DetailRow
        label={t('payables.creditApplied')}
        value={credit.gt(0) && formatMoney(credit.neg(), currency)}
      />
      <DetailRow isTotal label={t('common.total')} value={formatMoney(order.total, currency)} />
      {exchangeRate && (
        <DetailRow
          label={t('payables.atExchangeRate', {rate: formatDecimal(exchangeRate)})}
          value={formatMoney(order.gross_amount, order.register_currency)}
        />
      )}
    </View>
  );
}

function WithholdingLines({
  order: {withholdings, register_currency: currency},
}: {
  order: PaymentOrder;
}) {
  const {t} = useTranslation();

  return (
    <View>
      <SectionTitle icon="percent-outline" title={t('payables.withholdings')} />
      {withholdings.map(({id, kind, base, rate, amount}) => {
        const name = t(`common.withholdingKinds.${kind}`);
        const formula =
          base &&
          rate &&
          t('payables.rateOfBase', {rate: formatDecimal(rate), base: formatMoney(base, currency)});
        return (
          <DetailRow
            key={id}
            label={formula ? `${name}\n${formula}` : name}
            value={formatMoney(`-${amount}`, currency)}
          />
        );
      })}
    </View>
  );
}
