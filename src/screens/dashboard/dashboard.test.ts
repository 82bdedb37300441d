import {fireEvent, screen, waitFor, within} from '@testing-library/react-native';

import {chooseOption, openModule, renderApp, selectTab} from '../../../test/support/app';
import {createTestProductionOrder} from '../../../test/support/catalog';
import {createTestMember, createTestOrganization} from '../../../test/support/organization';
import {createSalesFixture, createTestOrder} from '../../../test/support/sales';
import {createSupplierInvoice, createTestRegister} from '../../../test/support/treasury';

async function openDashboard(member: {email: string}) {
  await renderApp(member);
  await openModule('Tablero');
}

/** Waits for the control that shows both label and amount. */
function findFigure(label: string, amount: string) {
  return waitFor(() => within(screen.getByRole('button', {name: label})).getByText(amount));
}

async function expectTotalBar(label: string, expectedAmount: string) {
  let bar = await screen.findByText(label);
  while (String(bar.type) !== 'View' && bar.parent) {
    bar = bar.parent;
  }
  expect(within(bar).getByText(expectedAmount)).toBeVisible();
}

/** Delivers orders of 2,000 and 3,000 today, and leaves one of 9,000 undelivered. */
async function createSales() {
  const fixture = await createSalesFixture();
  await createTestOrder(fixture, '9');
  for (const qty of ['2', '3']) {
    const {id} = await createTestOrder(fixture, qty);
    await fixture.api.post('/orders/{id}/deliver', {path: {id}, body: {}});
  }
  return fixture;
}

test('the sales figure opens the delivered orders', async () => {
  await openDashboard((await createSales()).organization.admin);

  fireEvent.press(await findFigure('Ventas', '$ 5.000,00'));

  await expectTotalBar('2 pedidos', '$ 5.000,00');
});

test('a product of the ranking opens its orders', async () => {
  await openDashboard((await createSales()).organization.admin);
  await selectTab('Productos');

  fireEvent.press(await findFigure('Harina', '$ 5.000,00'));

  await expectTotalBar('2 pedidos', '$ 5.000,00');
});

test('receivables open orders that show their unpaid amounts', async () => {
  const {organization, api, customer} = await createSales();
  const register = await createTestRegister(organization, '0');
  await api.post('/payments', {
    body: {customer_id: customer.id, register_id: register.id, amount: '500', method: 'cash'},
  });
  await openDashboard(organization.admin);

  fireEvent.press(await findFigure('A vencer', '$ 4.500,00'));

  expect(await screen.findByText('$ 1.500,00')).toBeVisible();
  expect(await screen.findByText('$ 4.500,00')).toBeVisible();
});

test('an age of payables opens its invoices, without credit notes', async () => {
  const organization = await createTestOrganization();
  await createSupplierInvoice(organization, 1, '700');
  await createSupplierInvoice(organization, 2, '200');
  await createSupplierInvoice(organization, 3, '50', {kind: 'credit_note'});
  await createSupplierInvoice(organization, 4, '30', {due_date: '2099-01-01'});
  await openDashboard(organization.admin);

  fireEvent.press(await findFigure('Vencido más de 90 días', '$ 900,00'));

  expect(await screen.findAllByText('Molinos del Salado')).toHaveLength(2);
  await expectTotalBar('Vencido más de 90 días', '$ 900,00');
});

test('the bank figure opens only the bank accounts', async () => {
  const organization = await createTestOrganization();
  await createTestRegister(organization, '100');
  await createTestRegister(organization, '800', {name: 'Galicia', kind: 'bank'});
  await openDashboard(organization.admin);

  fireEvent.press(await findFigure('Banco', '$ 800,00'));

  await expectTotalBar('Total', '$ 800,00');
});

test('a category in dollars opens only its movements in dollars', async () => {
  const organization = await createTestOrganization();
  const {api} = organization.admin;
  const [category] = (await api.get('/categories', {query: {search: 'mantenimiento'}})).items;
  for (const currency of ['ARS', 'USD'] as const) {
    const {id} = await createTestRegister(organization, '100', {name: currency, currency});
    await api.post('/cash-movements', {
      body: {register_id: id, direction: 'out', category_id: category.id, amount: '40'},
    });
  }
  await openDashboard(organization.admin);
  await chooseOption('Moneda: Pesos', 'Dólares');

  fireEvent.press(await findFigure(category.name, 'US$ 40,00'));

  await screen.findByText('USD');
  await expectTotalBar('Egresos', 'US$ 40,00');
  expect(screen.queryByText('ARS')).toBeNull();
});

test('a product in production opens its orders', async () => {
  const organization = await createTestOrganization();
  await createTestProductionOrder(organization);
  await openDashboard(organization.admin);

  fireEvent.press(await findFigure('Pan', '0 %'));

  await expectTotalBar('Total', '0 de 500 u');
});

test('an accountant, who may not see orders, gets no sales cards', async () => {
  await openDashboard(await createTestMember(await createTestOrganization(), 'accountant'));

  expect(await screen.findByText('Disponible hoy')).toBeVisible();
  expect(screen.queryByText('Ventas por mes')).toBeNull();
});
