import type Big from 'big.js';

import type {Order} from '../../api/orders';
import {roundMoney, sumDecimals, toDecimal} from '../../utils/decimals';

export type PricedLine = Pick<Order['lines'][number], 'qty' | 'unit_price' | 'vat_rate'>;
export type OrderTerms = Pick<Order, 'includes_vat' | 'discount_percent'>;

const convertPercent = (percent: string) => toDecimal(percent).times('0.01');

/** Applies the discount and any VAT, and rounds once, as the server does. */
export function computeLineAmount(line: PricedLine, terms: OrderTerms): Big {
  const gross = toDecimal(line.qty).times(line.unit_price);
  const net = gross.minus(gross.times(convertPercent(terms.discount_percent)));
  return roundMoney(terms.includes_vat ? net : net.plus(net.times(convertPercent(line.vat_rate))));
}

export function computeTotal(lines: PricedLine[], terms: OrderTerms): Big {
  return sumDecimals(lines.map(line => computeLineAmount(line, terms)));
}

export function computeAmountDue(order: Pick<Order, 'total' | 'paid_amount'>): Big {
  return toDecimal(order.total).minus(order.paid_amount);
}
