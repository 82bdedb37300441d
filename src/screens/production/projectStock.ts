import Big from 'big.js';

import type {ProductionOrder} from '../../api/production';
import {sumDecimals, toDecimal} from '../../utils/decimals';
import type {NegativeStock} from '../catalog/useStockWarnings';

export interface PendingReport {
  order: ProductionOrder;
  qty: string;
}

/** Returns the ingredients that report leaves below zero, after the reports that are queued before it. */
export function listNegativeIngredients(
  report: PendingReport,
  queuedReports: PendingReport[],
): NegativeStock[] {
  return report.order.ingredients.flatMap(ingredient => {
    const changes = [...queuedReports, report].map(pending =>
      calculateStockChange(pending, ingredient.product_id),
    );
    const stock = sumDecimals([ingredient.stock, ...changes]);
    return stock.lt(0) ? [{...ingredient, stock: stock.toFixed()}] : [];
  });
}

function calculateStockChange({order, qty}: PendingReport, productId: string): Big {
  if (order.product_id === productId) {
    return toDecimal(qty);
  }
  const line = order.ingredients.find(ingredient => ingredient.product_id === productId);
  return toDecimal(line?.qty).times(toDecimal(qty)).div(order.yield).round(6).neg();
}
