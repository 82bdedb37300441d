import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Order} from '../../api/orders';
import type {Permission} from '../../api/types';
import {useDialogs} from '../../components';
import {hasPermission, useMembership, useUser} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {useOrderReturn} from '../deliveries/useOrderReturn';
import {computeAmountDue} from './amounts';
import {isActive, isAwaitingDelivery, isDelivered, isUndelivered} from './statuses';
import {useOrderDispatch} from './useOrderDispatch';

interface OrderAction {
  label: string;
  /** True for the next step of the usual flow. The others go in a menu. */
  isNextStep: boolean;
  onPress(): unknown;
}

/** Returns what the user may do to order. */
export function useOrderActions(order: Order): OrderAction[] {
  const {t} = useTranslation();
  const membership = useMembership();
  const userId = useUser().id;
  const handlers = {...useFlowHandlers(order), ...useRemovalHandlers(order)};
  const {status} = order;
  const hasAny = (...permissions: Permission[]) => hasPermission(membership, ...permissions);
  const canEdit =
    hasAny('orders.create') && (order.salesperson_id === userId || hasAny('orders.view_all'));
  const canManage = canEdit || hasAny('orders.dispatch');
  const canDeliver =
    hasAny('orders.dispatch') ||
    (hasAny('deliveries.deliver') && (order.driver_id === userId || hasAny('deliveries.view_all')));
  const canCollect = hasAny('payments.collect') && computeAmountDue(order).gt(0);

  const candidates: {name: keyof typeof handlers; isAllowed: boolean; isNextStep?: boolean}[] = [
    {name: 'confirm', isAllowed: canManage && status === 'draft', isNextStep: true},
    {name: 'edit', isAllowed: canEdit && status === 'draft'},
    {
      name: 'dispatch',
      isAllowed: hasAny('orders.dispatch') && status === 'confirmed',
      isNextStep: true,
    },
    {name: 'deliver', isAllowed: canDeliver && status === 'out_for_delivery', isNextStep: true},
    {name: 'return', isAllowed: canDeliver && status === 'out_for_delivery'},
    {name: 'collect', isAllowed: canCollect && status === 'delivered', isNextStep: true},
    {name: 'pickUp', isAllowed: canDeliver && status === 'confirmed'},
    {name: 'reassign', isAllowed: hasAny('orders.dispatch') && status === 'out_for_delivery'},
    {name: 'collectDeposit', isAllowed: canCollect && isAwaitingDelivery(status)},
    {name: 'recordInvoice', isAllowed: canManage && isActive(status)},
    {name: 'repeat', isAllowed: hasAny('orders.create') && status !== 'draft'},
    {name: 'reopen', isAllowed: canManage && status === 'confirmed'},
    {name: 'cancel', isAllowed: canManage && isUndelivered(status)},
    {name: 'delete', isAllowed: canEdit && status === 'draft' && order.created_by === userId},
    {name: 'void', isAllowed: hasAny('orders.void') && isDelivered(status)},
  ];
  return candidates
    .filter(candidate => candidate.isAllowed)
    .map(({name, isNextStep = false}) => ({
      label: t(`orders.actions.${name}`),
      isNextStep,
      onPress: handlers[name],
    }));
}

function useFlowHandlers(order: Order) {
  const navigation = useAppNavigation();
  const dispatchOrders = useOrderDispatch();
  const returnOrder = useOrderReturn();
  const confirmOrder = useApiMutation('post', '/orders/{id}/confirm');
  const reopenOrder = useApiMutation('post', '/orders/{id}/reopen');
  const request = {path: {id: order.id}, body: {version: order.version}};
  const openDelivery = () => navigation.navigate('DeliveryForm', {order});
  const openPayment = () => navigation.navigate('PaymentForm', {order});

  return {
    confirm: () => confirmOrder(request),
    reopen: () => reopenOrder(request),
    edit: () => navigation.navigate('OrderEntry', {draft: order}),
    repeat: () =>
      navigation.navigate('OrderEntry', {customerId: order.customer_id, repeatedOrder: order}),
    dispatch: () => dispatchOrders([order]),
    reassign: () => dispatchOrders([order]),
    deliver: openDelivery,
    pickUp: openDelivery,
    // A driver cannot read the order once it is unassigned.
    return: async () => {
      if (await returnOrder(order)) {
        navigation.goBack();
      }
    },
    collect: openPayment,
    collectDeposit: openPayment,
    recordInvoice: () => navigation.navigate('OrderInvoice', {order}),
  };
}

function useRemovalHandlers({id, version, number, total, currency, customer_name}: Order) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const cancelOrder = useApiMutation('post', '/orders/{id}/cancel');
  const voidOrder = useApiMutation('post', '/orders/{id}/void');
  const deleteOrder = useApiMutation('delete', '/orders/{id}');

  const buildConfirmation = (action: 'cancel' | 'void' | 'delete') => ({
    title: t('orders.orderNumber', {number}),
    message: t(`orders.effects.${action}`, {
      name: customer_name,
      amount: formatMoney(total, currency),
    }),
    confirmLabel: t(`orders.actions.${action}`),
    cancelLabel: t('orders.keepOrder'),
    isDestructive: true,
  });

  return {
    cancel: async () => {
      const reason = await dialogs.askReason(buildConfirmation('cancel'));
      return reason && cancelOrder({path: {id}, body: {reason, version}});
    },
    void: async () => {
      const reason = await dialogs.askReason(buildConfirmation('void'));
      return reason && voidOrder({path: {id}, body: {reason, version}});
    },
    delete: async () => {
      if (await dialogs.confirm(buildConfirmation('delete'))) {
        await deleteOrder({path: {id}});
        navigation.goBack();
      }
    },
  };
}
