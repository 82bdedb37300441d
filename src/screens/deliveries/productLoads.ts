import Big from 'big.js';

import type {Order} from '../../api/orders';

interface ProductLoad {
  id: string;
  name: string;
  baseUnit: string;
  baseQty: Big;
  presentations: Map<string, {name: string; qty: Big}>;
}

/** Sums the lines of orders by product, in base units, and by presentation. */
export function sumProductLoads(orders: Order[]): ProductLoad[] {
  const loads = new Map<string, ProductLoad>();
  for (const line of orders.flatMap(order => order.lines)) {
    const load: ProductLoad = loads.get(line.product_id) ?? {
      id: line.product_id,
      name: line.product_name,
      baseUnit: line.base_unit,
      baseQty: Big(0),
      presentations: new Map(),
    };
    const qty = Big(line.qty).plus(load.presentations.get(line.presentation_id)?.qty ?? 0);
    load.presentations.set(line.presentation_id, {name: line.presentation_name, qty});
    load.baseQty = load.baseQty.plus(Big(line.qty).times(line.factor));
    loads.set(load.id, load);
  }
  return [...loads.values()].sort((first, second) => first.name.localeCompare(second.name));
}
