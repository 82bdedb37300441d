import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Screen, SuccessView} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {CertificateButtons} from './CertificateButtons';
import {usePaymentOrderShare} from './PaymentOrderActions';

export function PaymentOrderPaidScreen({
  navigation,
  route,
}: ScreenProps<'PaymentOrderPaid'>): ReactElement {
  const {t} = useTranslation();
  const {order} = route.params;
  const shareOrder = usePaymentOrderShare();
  const canPrepare = useHasPermission('payment_orders.prepare');
  const amount = formatMoney(order.net_paid, order.register_currency);

  return (
    <Screen title={t('payables.order')}>
      <SuccessView
        title={t('payables.paid')}
        lines={[
          t('payables.orderNumber', {number: order.number}),
          order.supplier_name,
          t('payables.paidFrom', {amount, register: order.register_name}),
        ]}>
        <Button
          icon="share-variant"
          label={t('payables.sharePdf')}
          onPress={() => shareOrder(order)}
        />
        <CertificateButtons order={order} />
        <Button
          variant="outline"
          label={t('payables.viewOrder')}
          onPress={() => navigation.popTo('PaymentOrder', {id: order.id})}
        />
        {canPrepare && (
          <Button
            variant="text"
            label={t('payables.create')}
            onPress={() => navigation.replace('PaymentOrderForm', {})}
          />
        )}
      </SuccessView>
    </Screen>
  );
}
