import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {type OrderSummary, useDriverList} from '../../api/orders';
import type {Schemas} from '../../api/types';
import {useDialogs} from '../../components';
import type {Picker} from '../../components/dialogs/PickerSheet';

export function buildDriverPicker(
  companyId: string | undefined,
): Omit<Picker<Schemas['Driver']>, 'title'> {
  const useItems = (search: string) => useDriverList({company_id: companyId, search});
  return {useItems, describeItem: driver => ({title: driver.full_name})};
}

/** Returns a function that asks for a driver and dispatches orders. It resolves to false when the user cancels. */
export function useOrderDispatch(): (orders: OrderSummary[]) => Promise<boolean> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const dispatchOrders = useApiMutation('post', '/order-dispatches');

  return async orders => {
    const driver = await dialogs.pickItem({
      title: t('orders.chooseDriver', {count: orders.length}),
      emptyHint: t('orders.noDriverHint'),
      ...buildDriverPicker(orders[0].company_id),
    });
    if (!driver) {
      return false;
    }
    await dispatchOrders({
      body: {driver_id: driver.id, orders: orders.map(({id, version}) => ({id, version}))},
    });
    dialogs.showToast(t('orders.dispatched', {count: orders.length, name: driver.full_name}));
    return true;
  };
}
