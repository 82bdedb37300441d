import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {type PaymentOrder, usePaymentOrderQuery} from '../../api/payables';
import {
  ActionBar,
  Button,
  FilterBand,
  FilterRow,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
  TotalBar,
  useDialogs,
} from '../../components';
import {useHasPermission, useToday, useUser} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {VoidButton, VoidNotice} from '../treasury/VoidControls';
import {NextActionButton, useNextAction, usePaymentOrderShare} from './PaymentOrderActions';
import {PaymentOrderDetails} from './PaymentOrderDetails';

export function PaymentOrderScreen({route}: ScreenProps<'PaymentOrder'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = usePaymentOrderQuery(id);
  const shareOrder = usePaymentOrderShare();
  const {data} = query;

  return (
    <Screen
      title={data ? t('payables.orderNumber', {number: data.number}) : t('payables.order')}
      record={{entity: 'payment_order', id}}
      actions={
        data && (
          <IconButton
            icon="share-variant"
            label={t('common.share')}
            onPress={() => shareOrder(data)}
          />
        )
      }>
      <QueryView query={query}>{order => <PaymentOrderBody order={order} />}</QueryView>
    </Screen>
  );
}

function PaymentOrderBody({order}: {order: PaymentOrder}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const today = useToday();
  const user = useUser();
  const action = useNextAction(order);
  const canEdit = useHasPermission('payment_orders.prepare') && order.status === 'draft';
  const canDelete = canEdit && order.created_by === user.id;
  const canVoid = useHasPermission('payment_orders.void') && order.status !== 'void' && !canDelete;
  const [paymentDate, setPaymentDate] = useState<string>();

  async function pickPaymentDate() {
    const date = await dialogs.pickDate({
      title: t('payables.paymentDate'),
      value: paymentDate ?? today,
      maximum: today,
    });
    setPaymentDate(date ?? paymentDate);
  }

  return (
    <>
      {action === 'pay' && (
        <FilterBand>
          <FilterRow
            icon="calendar"
            label={t('common.date')}
            value={`${t('payables.paymentDate')}: ${formatDate(paymentDate ?? today)}`}
            onPress={pickPaymentDate}
          />
        </FilterBand>
      )}
      <ScrollBody>
        <VoidNotice reason={order.void_reason} />
        <PaymentOrderDetails order={order} />
      </ScrollBody>
      <TotalBar
        label={t(order.paid_on ? 'payables.netPaid' : 'payables.netToPay')}
        value={formatMoney(order.net_paid, order.register_currency)}
      />
      <ActionBar>
        {canDelete && <DeleteDraftButton order={order} />}
        {canVoid && <VoidOrderButton order={order} />}
        {canEdit && (
          <Button
            variant="outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('PaymentOrderForm', {order})}
          />
        )}
        {action && <NextActionButton order={order} action={action} paymentDate={paymentDate} />}
      </ActionBar>
    </>
  );
}

function DeleteDraftButton({order}: {order: PaymentOrder}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const deleteOrder = useApiMutation('delete', '/payment-orders/{id}');

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: t('payables.deleteTitle'),
      message: t('payables.noMoneyMoved'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteOrder({path: {id: order.id}});
      navigation.goBack();
    }
  }

  return <Button variant="dangerOutline" label={t('common.delete')} onPress={confirmDeletion} />;
}

function VoidOrderButton({order}: {order: PaymentOrder}) {
  const {t} = useTranslation();
  const voidOrder = useApiMutation('post', '/payment-orders/{id}/void');
  const reversalEffect = t('payables.voidEffect', {
    amount: formatMoney(order.net_paid, order.register_currency),
    register: order.register_name,
    total: formatMoney(order.total, order.currency),
    supplier: order.supplier_name,
  });

  return (
    <VoidButton
      title={t('payables.orderNumber', {number: order.number})}
      effect={order.status === 'paid' ? reversalEffect : t('payables.noMoneyMoved')}
      onVoid={reason => voidOrder({path: {id: order.id}, body: {reason, version: order.version}})}
    />
  );
}
