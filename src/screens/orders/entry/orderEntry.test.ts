import {screen, waitFor} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
  restartApp,
  selectTab,
} from '../../../../test/support/app';
import {createTestMember} from '../../../../test/support/organization';
import {waitForReferenceData} from '../../../../test/support/referenceData';
import {
  createSalesFixture,
  createTestOrder,
  disconnectSeller,
  listOrders,
  startOrder,
} from '../../../../test/support/sales';
import * as stepperRowModule from '../StepperRow';

afterEach(() => jest.restoreAllMocks());

test('a half-entered order survives a restart', async () => {
  const device = await renderApp((await createSalesFixture()).organization.admin);
  await startOrder();
  await fillField('Cantidad de Harina, Bolsa', '2,5');

  await restartApp(device);
  await openModule('Pedidos');
  await pressButton('Nuevo pedido');

  expect(await screen.findByLabelText('Cantidad de Harina, Bolsa')).toHaveDisplayValue('2,5');
});

test('a saved order is not restored as a half-entered one', async () => {
  await renderApp((await createSalesFixture()).organization.admin);
  await startOrder();
  await pressButton('Sumar Harina, Bolsa');
  await pressButton('Confirmar pedido');
  await screen.findByText('Pedido confirmado');

  await pressButton('Nuevo pedido');

  expect(await screen.findByPlaceholderText('¿Para qué cliente es?')).toBeVisible();
});

test.each([/^Productos/, /^Carrito/])(
  'changing a quantity in %s renders no other line',
  async tab => {
    const renderRow = jest.spyOn(stepperRowModule, 'StepperRow');
    await renderApp((await createSalesFixture()).organization.admin);
    await startOrder();
    await pressButton('Sumar Azúcar, Bolsa');
    await pressButton('Sumar Harina, Bolsa');
    await selectTab(tab);
    await screen.findByLabelText('Cantidad de Azúcar, Bolsa');
    renderRow.mockClear();

    await pressButton('Sumar Harina, Bolsa');

    expect(renderRow.mock.calls.map(([{line}]) => line.product_name)).toEqual(['Harina']);
  },
);

test('the last order is repeated offline at the current prices', async () => {
  const fixture = await createSalesFixture();
  const seller = await createTestMember(fixture.organization, 'seller');
  await createTestOrder(fixture, '3', seller);
  await fixture.api.post('/price-lists/{id}/reprice', {
    path: {id: fixture.list.id},
    body: {percent: '10'},
  });
  const device = await renderApp(seller);
  await waitForReferenceData(device, 'last_order');
  await disconnectSeller(device);
  await startOrder();

  await pressButton('Repetir último');

  expect(await screen.findByText('$ 3.300,00')).toBeVisible();
});

test('entry warns when the discounted total takes the debt past the credit limit', async () => {
  const opening_balance = {amount: '400', currency: 'ARS'} as const;
  const {organization} = await createSalesFixture({
    credit_limit: '1000',
    discount_percent: '10',
    opening_balance,
  });
  await renderApp(organization.admin);
  await startOrder();

  await pressButton('Sumar Harina, Bolsa');

  expect(await screen.findByText('Supera su límite de crédito por $ 300,00.')).toBeVisible();
});

test('a draft is edited and confirmed at its stored price', async () => {
  const fixture = await createSalesFixture();
  await renderApp(await createTestMember(fixture.organization, 'seller'));
  await startOrder();
  await pressButton('Sumar Harina, Bolsa');
  await pressButton('Guardar borrador');
  await pressButton('Ver pedido');
  await fixture.api.post('/price-lists/{id}/reprice', {
    path: {id: fixture.list.id},
    body: {percent: '10'},
  });

  await chooseOption('Más acciones', 'Editar pedido');
  await pressButton('Sumar Harina, Bolsa');
  await pressButton('Confirmar pedido');
  await screen.findByText('Se confirmó');

  expect(await listOrders(fixture)).toMatchObject([{status: 'confirmed', total: '2000.00'}]);
});

test('a rejected order is corrected and sent again', async () => {
  const fixture = await createSalesFixture();
  const device = await renderApp(await createTestMember(fixture.organization, 'seller'));
  await disconnectSeller(device);
  await startOrder();
  await pressButton('Sumar Harina, Bolsa');
  await pressButton('Sumar Azúcar, Bolsa');
  await pressButton('Confirmar pedido');
  await pressButton('Listo');
  await fixture.api.patch('/products/{id}', {
    path: {id: fixture.flour.product_id},
    body: {archived: true},
  });
  device.connectivity.setOnline(true);
  await screen.findByText(/^Rechazado/);

  await pressButton('Pedido: Almacén Centro');
  await pressButton('Editar');
  await screen.findByText(/^Harina ya no se vende/);
  await pressButton('Restar Harina, Bolsa');
  await pressButton('Confirmar pedido');
  await screen.findByText('Pedido guardado');

  expect(await listOrders(fixture)).toMatchObject([{total: '500.00'}]);
});

test('another salesperson can be chosen offline', async () => {
  const fixture = await createSalesFixture();
  await createTestMember(fixture.organization, 'seller');
  const device = await renderApp(fixture.organization.admin);
  await waitForReferenceData(device, 'salesperson');
  await disconnectSeller(device);
  await startOrder();
  await pressButton('Sumar Harina, Bolsa');
  await selectTab('Detalles');

  await pressButton(/^Vendedor/);
  await pressButton('Julián Sosa');
  await pressButton('Confirmar pedido');
  await pressButton('Listo');
  device.connectivity.setOnline(true);

  await waitFor(async () =>
    expect(await listOrders(fixture)).toMatchObject([{salesperson_name: 'Julián Sosa'}]),
  );
});
