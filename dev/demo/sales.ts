import type {Schemas} from '../../src/api/types';
import {type Demo, getPastDate} from './organizations';
import {findRegisterId} from './treasury';

const HISTORY_DAYS = 119;
const ORDER_INTERVAL_DAYS = 14;

/** The name, address, price list, payment term in days and payment method of each customer. */
const customerRows: [string, string, string, number, Schemas['PaymentMethod']][] = [
  ['Almacén Don Pedro', 'Urquiza 4620, Caseros', 'Mayorista', 0, 'cash'],
  ['Autoservicio La Familia', 'Av. Alvear 2890, Villa Ballester', 'Mayorista', 15, 'transfer'],
  ['Café de la Estación', 'Valentín Gómez 4710, Caseros', 'Minorista', 0, 'cash'],
  ['Hamburguesería El Galpón', 'Av. de Mayo 780, Ramos Mejía', 'Mayorista', 7, 'cash'],
  ['Supermercados Del Oeste', 'Av. Rivadavia 17450, Morón', 'Mayorista', 30, 'check'],
  ['Colegio San José', 'Belgrano 3540, San Martín', 'Minorista', 30, 'transfer'],
  ['Despensa Las Marías', 'Av. Mitre 915, Quilmes', 'Comercios', 15, 'transfer'],
  ['Minimercado Bernal', '9 de Julio 240, Bernal', 'Comercios', 7, 'card'],
];

/** For each of customerRows: its day within ORDER_INTERVAL_DAYS, and the relative size of its orders. */
const orderDays = [1, 8, 3, 10, 5, 12, 13, 6];
const orderSizes = [1.6, 3.2, 0.7, 2, 4.2, 1, 1, 0.8];

/** Orders were smaller in the past, by this fraction per day. */
const DAILY_GROWTH = 0.003;

type DemoCustomer = Schemas['Party'] & {
  items: Schemas['PriceItem'][];
  method: Schemas['PaymentMethod'];
  registerId: string;
  orderSize: number;
};

export async function seedSales(demo: Demo): Promise<void> {
  const customers = await createCustomers(demo);
  for (let ageDays = HISTORY_DAYS; ageDays > 0; ageDays--) {
    const customer = customers[orderDays.indexOf(ageDays % ORDER_INTERVAL_DAYS)];
    if (!customer) {
      continue;
    }
    const order = await deliverOrder(demo, await createOrder(demo, customer, ageDays), ageDays);
    const isLate = customer.name.startsWith('Colegio') && ageDays < 100;
    if (ageDays > customer.payment_term_days && !isLate) {
      await collectOrder(demo, customer, order, ageDays - customer.payment_term_days);
    }
  }
  await seedCurrentOrders(demo, customers);
}

async function seedCurrentOrders(demo: Demo, customers: DemoCustomer[]) {
  const [grocery, selfService, cafe, restaurant, supermarket, school] = customers;
  await collectOrder(demo, cafe, await deliverOrder(demo, await createOrder(demo, cafe, 0), 0), 0);
  await deliverOrder(demo, await createOrder(demo, restaurant, 0), 0);
  for (const customer of [grocery, selfService, supermarket]) {
    const note = customer === supermarket ? 'Descargar por la calle lateral, antes de las 11.' : '';
    await dispatchOrder(demo, await createOrder(demo, customer, 0, {note}));
  }
  const {id} = await createOrder(demo, school, 0);
  await demo.group.admin.api.post('/orders/{id}/cancel', {
    path: {id},
    body: {reason: 'Se suspendió el acto'},
  });
  for (const customer of [cafe, restaurant, school]) {
    await createOrder(demo, customer, -1);
  }
  await createOrder(demo, selfService, -2, {confirm: false});
}

async function createCustomers({group}: Demo): Promise<DemoCustomer[]> {
  const {api} = group.admin;
  const prices = (await api.get('/price-items', {})).items.sort(
    (first, second) =>
      first.product_name.localeCompare(second.product_name) ||
      Number(first.factor) - Number(second.factor),
  );
  const customers: DemoCustomer[] = [];
  for (const [index, [name, address, listName, termDays, method]] of customerRows.entries()) {
    const items = prices.filter(item => item.list_name === listName);
    const {company_id, list_id} = items[0];
    const customer = await api.post('/customers', {
      body: {
        company_id,
        name,
        address,
        phone: `11 5555-01${10 + index}`,
        price_list_id: list_id,
        payment_term_days: termDays,
        discount_percent: method === 'check' ? '5' : '0',
        credit_limit: (termDays * 30_000 * orderSizes[index]).toFixed(0),
      },
    });
    const registerName = {
      cash: 'Caja principal',
      check: 'Cheques',
      card: 'Banco',
      transfer: 'Banco',
    }[method];
    customers.push({
      ...customer,
      items,
      method,
      orderSize: orderSizes[index],
      registerId: await findRegisterId(api, company_id, registerName),
    });
  }
  return customers;
}

function createOrder(
  {members, bakeryId}: Demo,
  customer: DemoCustomer,
  ageDays: number,
  fields: Partial<Schemas['OrderCreation']> = {},
) {
  const seed = Math.abs(ageDays) + customer.name.length;
  const scale = customer.orderSize * (1 - DAILY_GROWTH * ageDays);
  const lines = customer.items
    .filter((_item, index) => (seed + index) % 3 !== 0)
    .filter((item, index, items) => item.product_id !== items[index - 1]?.product_id)
    .map((item, index) => {
      const baseQty =
        item.factor === '1' ? 12 + ((seed + 5 * index) % 11) : 1 + ((seed + index) % 2);
      return {presentation_id: item.presentation_id, qty: String(Math.ceil(baseQty * scale))};
    });
  const salesperson = customer.company_id === bakeryId ? members.seller : members.administrator;
  return salesperson.api.post('/orders', {
    body: {
      customer_id: customer.id,
      price_list_id: customer.items[0].list_id,
      delivery_date: getPastDate(ageDays),
      lines,
      confirm: true,
      ...fields,
    },
  });
}

function dispatchOrder({members}: Demo, {id}: Schemas['Order']) {
  return members.administrator.api.post('/orders/{id}/dispatch', {
    path: {id},
    body: {driver_id: members.driver.id},
  });
}

/** Orders older than a week are pickups, which keeps the driver's notifications few. */
async function deliverOrder(demo: Demo, order: Schemas['Order'], ageDays: number) {
  const isPickup = ageDays > 7;
  if (!isPickup) {
    await dispatchOrder(demo, order);
  }
  const {api} = isPickup ? demo.members.administrator : demo.members.driver;
  return api.post('/orders/{id}/deliver', {
    path: {id: order.id},
    body: {date: getPastDate(ageDays)},
  });
}

async function collectOrder(
  {members}: Demo,
  {id, method, registerId}: DemoCustomer,
  order: Schemas['Order'],
  ageDays: number,
) {
  const collector = order.driver_id && method === 'cash' ? members.driver : members.cashier;
  const check = {
    bank: 'Banco Provincia',
    number: String(40_218_300 + order.number),
    due_date: getPastDate(ageDays - 30),
  };
  return collector.api.post('/payments', {
    body: {
      customer_id: id,
      order_id: order.id,
      register_id:
        collector === members.driver
          ? await findRegisterId(collector.api, order.company_id, 'reparto')
          : registerId,
      amount: order.total,
      date: getPastDate(ageDays),
      method,
      check: method === 'check' ? check : undefined,
    },
  });
}
