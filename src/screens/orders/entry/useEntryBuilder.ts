import {useTranslation} from 'react-i18next';

import {customerSource} from '../../../api/customers';
import {ApiError} from '../../../api/errors';
import type {Order} from '../../../api/orders';
import {buildPriceKey, priceItemSource, priceListSource} from '../../../api/prices';
import type {Schemas} from '../../../api/types';
import {useDialogs} from '../../../components';
import {useToday, useUser} from '../../../hooks/useSession';
import {useWorkspace} from '../../../store/contexts';
import {shiftDate} from '../../../utils/dates';
import {buildCartLine, indexLines, type OrderEntry} from './orderEntry';

const ALL_PRICE_LISTS = {offset: 0, limit: 1000};

type Quantity = Pick<Schemas['OrderLineEntry'], 'presentation_id' | 'qty'>;

interface EntryBuilder {
  /** Starts an order on the customer's terms, with the list and quantities of repeatedOrder if there is one. */
  createEntry(customerId: string, repeatedOrder?: Order): Promise<OrderEntry>;
  /** Prices quantities with today's prices of entry's list, and warns of those that it does not sell. */
  priceLines(entry: OrderEntry, quantities: Quantity[]): Promise<OrderEntry['lines']>;
}

/** Builds entries from the reference data on the phone. */
export function useEntryBuilder(): EntryBuilder {
  const {t} = useTranslation();
  const {showToast} = useDialogs();
  const {referenceStore} = useWorkspace();
  const user = useUser();
  const today = useToday();

  async function priceLines({list, draft}: OrderEntry, quantities: Quantity[]) {
    await referenceStore.ensureCopy(priceItemSource);
    const keys = quantities.map(line => buildPriceKey(list.id, line.presentation_id));
    const items = await referenceStore.findItems(priceItemSource, keys);
    const lines = quantities.flatMap(({presentation_id, qty}) => {
      const item = items.find(candidate => candidate.presentation_id === presentation_id);
      return item ? [buildCartLine(item, qty, draft)] : [];
    });
    if (lines.length < quantities.length) {
      showToast(
        t('orders.linesLeftOut', {count: quantities.length - lines.length, name: list.name}),
        'warning',
      );
    }
    return indexLines(lines);
  }

  async function createEntry(customerId: string, repeatedOrder?: Order) {
    await Promise.all([
      referenceStore.ensureCopy(customerSource),
      referenceStore.ensureCopy(priceListSource),
    ]);
    const [customer] = await referenceStore.findItems(customerSource, [customerId]);
    if (!customer) {
      throw new ApiError(0, {code: 'customer_archived'});
    }
    const {id, name, company_id, price_list_id, discount_percent = '0'} = customer;
    const lists = await referenceStore.listItems(
      priceListSource,
      {companyId: company_id},
      ALL_PRICE_LISTS,
    );
    const findList = (listId?: string) => lists.find(list => list.id === listId);
    const list = findList(repeatedOrder?.price_list_id) ?? findList(price_list_id) ?? lists[0];
    if (!list) {
      throw new ApiError(0, {code: 'no_price_list'});
    }

    const entry: OrderEntry = {
      customer: {id, name, company_id},
      discountPercent: discount_percent,
      list,
      lines: {},
      deliveryDate: shiftDate(today, 1),
      salesperson: {id: user.id, full_name: user.full_name},
      note: '',
    };
    return repeatedOrder ? {...entry, lines: await priceLines(entry, repeatedOrder.lines)} : entry;
  }

  return {createEntry, priceLines};
}
