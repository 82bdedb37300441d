import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ApiError, hasErrorCode} from '../../api/errors';
import {useDownloadShare} from '../../api/files';
import {useApiMutation} from '../../api/mutations';
import type {PaymentOrder} from '../../api/payables';
import {Badge, Button, useDialogs} from '../../components';
import type {Tone} from '../../constants/theme';
import {useHasPermission, useIsOnline} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';

const statusTones: Record<PaymentOrder['status'], Tone> = {
  draft: 'warning',
  approved: 'info',
  paid: 'success',
  void: 'neutral',
};

export function PaymentOrderBadge({status}: Pick<PaymentOrder, 'status'>): ReactElement {
  const {t} = useTranslation();
  return <Badge tone={statusTones[status]} label={t(`payables.statuses.${status}`)} />;
}

type NextAction = 'approve' | 'pay';

/** Returns the action that moves order forward, if the user may take it. */
export function useNextAction({status}: PaymentOrder): NextAction | undefined {
  const canApprove = useHasPermission('payment_orders.approve');
  const canPay = useHasPermission('payment_orders.pay');
  if (status === 'draft' && canApprove) {
    return 'approve';
  }
  return status === 'approved' && canPay ? 'pay' : undefined;
}

interface NextActionButtonProps {
  order: PaymentOrder;
  action: NextAction;
  /** Today when omitted. */
  paymentDate?: string;
}

export function NextActionButton({
  order,
  action,
  paymentDate,
}: NextActionButtonProps): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const approveOrder = useApiMutation('post', '/payment-orders/{id}/approve');
  const payOrder = usePayment(order);
  const {id, version} = order;

  async function confirmAction() {
    if (!isOnline) {
      throw new ApiError(0, {code: 'payment_needs_connection'});
    }
    const isConfirmed = await dialogs.confirm({
      title: t('payables.orderNumber', {number: order.number}),
      message: t(`payables.actionEffects.${action}`, {
        amount: formatMoney(order.net_paid, order.register_currency),
        supplier: order.supplier_name,
        register: order.register_name,
      }),
      confirmLabel: t(`payables.actions.${action}`),
    });
    if (isConfirmed && action === 'approve') {
      await approveOrder({path: {id}, body: {version}});
      dialogs.showToast(t('payables.approved'));
    } else if (isConfirmed) {
      const paidOrder = await payOrder(paymentDate);
      if (paidOrder) {
        navigation.navigate('PaymentOrderPaid', {order: paidOrder});
      }
    }
  }

  return (
    <Button variant="success" label={t(`payables.actions.${action}`)} onPress={confirmAction} />
  );
}

/** Returns a function that pays order. If its income tax has changed, the user accepts the new amount or nothing is paid. */
function usePayment(order: PaymentOrder): (date?: string) => Promise<PaymentOrder | undefined> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const payOrder = useApiMutation('post', '/payment-orders/{id}/pay');
  const {id, version, register_currency: currency} = order;

  return async date => {
    try {
      return await payOrder({path: {id}, body: {version, date}});
    } catch (error) {
      if (!hasErrorCode(error, 'withholding_changed') || !error.details) {
        throw error;
      }
      const {amount, net_paid} = error.details;
      const isAccepted = await dialogs.confirm({
        title: t('withholding.changedTitle'),
        message: t('withholding.changedEffect', {
          amount: formatMoney(amount, currency),
          net: formatMoney(net_paid, currency),
          register: order.register_name,
        }),
        confirmLabel: t('payables.actions.pay'),
      });
      return isAccepted
        ? payOrder({path: {id}, body: {version, date, income_tax_amount: amount}})
        : undefined;
    }
  };
}

/** Returns a function that opens the share sheet with an order's PDF. */
export function usePaymentOrderShare(): (order: PaymentOrder) => Promise<void> {
  const {t} = useTranslation();
  const sharePdf = useDownloadShare('/payment-orders/{id}/pdf');
  return ({id, number}) => sharePdf({path: {id}}, t('payables.fileName', {number}));
}
