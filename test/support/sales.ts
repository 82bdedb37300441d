import {screen} from '@testing-library/react-native';

import type {Member} from '../../dev/server/accounts';
import type {Schemas} from '../../src/api/types';
import type {FakeDevice} from '../fakes/device';
import {openModule, pressButton} from './app';
import {createTestPriceList} from './catalog';
import {createTestMember, createTestOrganization} from './organization';
import {waitForReferenceData} from './referenceData';
import {createTestRegister} from './treasury';

export type SalesFixture = Awaited<ReturnType<typeof createSalesFixture>>;

/** Creates the customer "Almacén Centro", and a list with bags of Harina at 1,000 and Azúcar at 500. */
export async function createSalesFixture(customerFields: Partial<Schemas['PartyCreation']> = {}) {
  const organization = await createTestOrganization();
  const {api} = organization.admin;
  const {list, items} = await createTestPriceList(organization, {Harina: '1000', Azúcar: '500'});
  const customer = await api.post('/customers', {
    body: {company_id: organization.companyId, name: 'Almacén Centro', ...customerFields},
  });
  return {organization, api, list, flour: items[0], customer};
}

/** Confirms an order of qty bags of Harina. */
export function createTestOrder(
  {organization, list, flour, customer}: SalesFixture,
  qty: string,
  salesperson: Member = organization.admin,
) {
  return salesperson.api.post('/orders', {
    body: {
      customer_id: customer.id,
      price_list_id: list.id,
      delivery_date: '2026-03-10',
      lines: [{presentation_id: flour.presentation_id, qty}],
      confirm: true,
    },
  });
}

/** Creates a driver with an empty register, and dispatches to them one order for each of quantities. */
export async function createTestRoute(fixture: SalesFixture, ...quantities: string[]) {
  const driver = await createTestMember(fixture.organization, 'driver');
  const register = await createTestRegister(fixture.organization, '0', {
    name: 'Caja de reparto',
    user_id: driver.id,
  });
  const orders = await Promise.all(quantities.map(qty => createTestOrder(fixture, qty)));
  await fixture.api.post('/order-dispatches', {
    body: {driver_id: driver.id, orders: orders.map(({id}) => ({id}))},
  });
  return {driver, register, orders};
}

export async function listOrders({api}: SalesFixture) {
  return (await api.get('/orders', {})).items;
}

export async function getCustomerBalance({api, customer}: SalesFixture) {
  return (await api.get('/customers/{id}', {path: {id: customer.id}})).balances?.ARS;
}

/** Goes from Home to the product list of a new order. */
export async function startOrder() {
  await openModule('Pedidos');
  await pressButton('Nuevo pedido');
  await screen.findByPlaceholderText('¿Para qué cliente es?');
  await pressButton('Almacén Centro');
}

export async function disconnectSeller(device: FakeDevice) {
  await waitForReferenceData(device, 'customer', 'price_list', 'price_item');
  device.connectivity.setOnline(false);
}
