import Big from 'big.js';

import type {ApiClient} from '../../src/api/client';
import type {Schemas} from '../../src/api/types';
import {type Demo, getPastDate} from './organizations';

type ProductsBySku = Record<string, Schemas['Product']>;

/** What each supplier delivers with every invoice, as [SKU, quantity, first month's unit cost]. */
const deliveriesByTaxId: Record<string, [string, string, number][]> = {
  30712345671: [['HAR', '64', 18_500]],
  30708765437: [
    ['MAN', '9', 75_400],
    ['LEC', '8', 21_000],
  ],
  30711122334: [['BOL', '5', 82_550]],
  30709988774: [['AZU', '11', 54_400]],
  27231456789: [['HUE', '4', 59_225]],
};

/** `reports` are those of the open order, one per day up to yesterday. */
const recipes = [
  {
    sku: 'PAN-01',
    yield: '100',
    lines: {HAR: '36', AZU: '2', MAN: '1.5', LEC: '6', BOL: '100'},
    target: '1200',
    reports: ['380', '400'],
  },
  {
    sku: 'PAN-02',
    yield: '100',
    lines: {HAR: '22', AZU: '1.5', MAN: '1', BOL: '100'},
    target: '900',
    reports: ['250'],
  },
  {
    sku: 'FAC-01',
    yield: '240',
    lines: {HAR: '6', AZU: '1.2', MAN: '1.8', LEC: '2', HUE: '12'},
    target: '3600',
    reports: ['960'],
  },
  {
    sku: 'BUD-01',
    yield: '50',
    lines: {HAR: '6', AZU: '4', MAN: '2', HUE: '100', BOL: '50'},
    target: '300',
    reports: [],
  },
];

/** The age of each month's completed order, in days. */
const completedOrderAges = [96, 66, 36, 10];

/** Needs the suppliers, invoices and products of the other seeds. */
export async function seedProduction({group, bakeryId, members}: Demo): Promise<void> {
  const {api} = members.operator;
  const query = {company_id: bakeryId, limit: 200};
  const {items} = await api.get('/products', {query});
  const products = Object.fromEntries(items.map(product => [product.sku, product]));
  await seedReceipts(api, products, (await group.admin.api.get('/invoices', {query})).items);

  const recipeIds: Record<string, string> = {};
  for (const recipe of recipes) {
    const lines = Object.entries(recipe.lines).map(([sku, qty]) => ({
      product_id: products[sku].id,
      qty,
    }));
    const body = {product_id: products[recipe.sku].id, yield: recipe.yield, lines};
    recipeIds[recipe.sku] = (await api.post('/recipes', {body})).id;
  }

  for (const ageDays of completedOrderAges) {
    for (const {sku, target} of recipes) {
      const reports = ['0.4', '0.35', '0.25'].map(share => Big(target).times(share).toFixed());
      await seedOrder(api, {recipe_id: recipeIds[sku], target_qty: target}, ageDays, reports);
    }
  }
  for (const {sku, target, reports} of recipes) {
    await seedOrder(api, {recipe_id: recipeIds[sku], target_qty: target}, reports.length, reports);
  }
}

async function seedReceipts(
  api: ApiClient,
  products: ProductsBySku,
  invoices: Schemas['Invoice'][],
): Promise<void> {
  const oldestFirst = invoices
    .filter(({kind, status}) => kind === 'invoice' && status === 'approved')
    .filter(invoice => invoice.supplier_tax_id in deliveriesByTaxId)
    .sort((first, second) => first.date.localeCompare(second.date));

  for (const [index, {id, supplier_id, supplier_tax_id, date}] of oldestFirst.entries()) {
    const inflation = Big('0.007').times(index).plus(1);
    const lines = deliveriesByTaxId[supplier_tax_id].map(([sku, qty, cost]) => ({
      product_id: products[sku].id,
      presentation_id: products[sku].presentations[0].id,
      qty,
      unit_cost: inflation.times(cost).toFixed(0),
    }));
    await api.post('/receipts', {body: {supplier_id, invoice_id: id, date, lines}});
  }
}

async function seedOrder(
  api: ApiClient,
  body: Schemas['ProductionOrderCreation'],
  ageDays: number,
  dailyQuantities: string[],
): Promise<void> {
  const order = await api.post('/production-orders', {body: {...body, date: getPastDate(ageDays)}});
  for (const [dayIndex, qty] of dailyQuantities.entries()) {
    await api.post('/production-reports', {
      body: {order_id: order.id, qty, date: getPastDate(ageDays - dayIndex)},
    });
  }
}
