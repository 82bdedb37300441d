import type Big from 'big.js';
import type {StoreApi} from 'zustand';

import type {Order} from '../../../api/orders';
import {buildPriceKey, type PriceItem, type PriceList} from '../../../api/prices';
import type {Schemas} from '../../../api/types';
import type {CustomerChoice} from '../../customers/customerPicker';
import {computeTotal, type OrderTerms, type PricedLine} from '../amounts';

export type CartLine = PricedLine &
  Pick<PriceItem, 'presentation_id' | 'product_name' | 'presentation_name'>;

/** An order being entered. It is stored as JSON, in form_drafts and in the sync queue. */
export interface OrderEntry {
  /** The server's draft that is being edited, with its stored prices by buildPriceKey. */
  draft?: Pick<Order, 'id' | 'version'> & {prices: Record<string, string>};
  customer: CustomerChoice;
  discountPercent: string;
  list: Pick<PriceList, 'id' | 'name' | 'currency' | 'includes_vat'>;
  /** By presentation id, in the order added. A line set to zero stays, so that its row does not vanish while edited. */
  lines: Record<string, CartLine>;
  deliveryDate: string;
  salesperson: Schemas['Member'];
  note: string;
}

/** Each row subscribes to its own line, so that changing a quantity renders no other row. */
export type EntryStore = StoreApi<OrderEntry>;

function getTerms(entry: OrderEntry): OrderTerms {
  return {includes_vat: entry.list.includes_vat, discount_percent: entry.discountPercent};
}

export function listOrderedLines(entry: OrderEntry): CartLine[] {
  return Object.values(entry.lines).filter(line => line.qty !== '0');
}

export function computeEntryTotal(entry: OrderEntry): Big {
  return computeTotal(listOrderedLines(entry), getTerms(entry));
}

export function indexLines(lines: CartLine[]): OrderEntry['lines'] {
  return Object.fromEntries(lines.map(line => [line.presentation_id, line]));
}

export function saveLine(store: EntryStore, line: CartLine): void {
  store.setState(({lines}) => ({lines: {...lines, [line.presentation_id]: line}}));
}

/** A presentation that is on the server's draft keeps the price stored there. */
export function buildCartLine(item: PriceItem, qty: string, draft: OrderEntry['draft']): CartLine {
  const {presentation_id, product_name, presentation_name, vat_rate} = item;
  const unit_price = draft?.prices[buildPriceKey(item.list_id, presentation_id)] ?? item.price;
  return {presentation_id, product_name, presentation_name, vat_rate, unit_price, qty};
}

export function buildDraftEntry(order: Order): OrderEntry {
  const {id, version, price_list_id, currency, includes_vat, lines} = order;
  const prices = lines.map(line => [
    buildPriceKey(price_list_id, line.presentation_id),
    line.unit_price,
  ]);
  return {
    draft: {id, version, prices: Object.fromEntries(prices)},
    customer: {id: order.customer_id, company_id: order.company_id, name: order.customer_name},
    discountPercent: order.discount_percent,
    list: {id: price_list_id, name: order.price_list_name, currency, includes_vat},
    lines: indexLines(lines),
    deliveryDate: order.delivery_date,
    salesperson: {id: order.salesperson_id, full_name: order.salesperson_name},
    note: order.note,
  };
}

export function buildOrderBody(entry: OrderEntry, confirm: boolean): Schemas['OrderCreation'] {
  return {
    customer_id: entry.customer.id,
    price_list_id: entry.list.id,
    salesperson_id: entry.salesperson.id,
    delivery_date: entry.deliveryDate,
    note: entry.note.trim(),
    lines: listOrderedLines(entry).map(({presentation_id, qty, unit_price}) => ({
      presentation_id,
      qty,
      unit_price,
    })),
    confirm,
  };
}
