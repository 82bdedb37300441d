import {readFileSync} from 'node:fs';
import path from 'node:path';

import {screen} from '@testing-library/react-native';

import {sampleDirectory} from '../../../dev/server/LocalServer';
import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {createTestMember} from '../../../test/support/organization';
import {waitForReferenceData} from '../../../test/support/referenceData';
import {
  createSalesFixture,
  createTestOrder,
  createTestRoute,
  listOrders,
  selectTab,
} from '../../../test/support/sales';

test('several orders are dispatched to a driver at once', async () => {
  const fixture = await createSalesFixture();
  const driver = await createTestMember(fixture.organization, 'driver');
  await Promise.all(['1', '2'].map(qty => createTestOrder(fixture, qty)));
  await renderApp(fixture.organization.admin);
  await openModule('Pedidos');
  await pressButton('Despachar');
  await screen.findAllByRole('checkbox');

  await pressButton('Marcar todos');
  await chooseOption('Elegir repartidor', driver.fullName);
  await screen.findByText('Julián Sosa lleva 2 pedidos.');

  expect((await driver.api.get('/deliveries', {})).items).toHaveLength(2);
});

test('the load list sums the orders by product', async () => {
  const {driver} = await createTestRoute(await createSalesFixture(), '2', '3');
  await renderApp(driver);
  await openModule('Entregas');

  await selectTab('Carga');

  expect(await screen.findByText('5 × Bolsa')).toBeVisible();
  expect(screen.getByText('125 kg')).toBeVisible();
});

test('a partial delivery with a photo is saved offline and then awaits collection', async () => {
  const fixture = await createSalesFixture();
  const {driver, orders} = await createTestRoute(fixture, '5');
  const device = await renderApp(driver);
  await waitForReferenceData(device, 'delivery');
  device.connectivity.setOnline(false);
  await openModule('Entregas');
  await pressButton('Entregado: Almacén Centro');
  await pressButton('Restar Harina, Bolsa');
  device.filePicker.addNextFile(
    'entrega.jpg',
    readFileSync(path.join(sampleDirectory, 'factura-molinos.jpg')),
  );
  await chooseOption('Adjuntar foto', 'Sacar una foto');
  await screen.findByText('entrega.jpg');
  await pressButton('Confirmar entrega');
  await pressButton('Listo');
  await screen.findByText('Pendiente de sincronizar');

  device.connectivity.setOnline(true);
  await selectTab('Por cobrar (1)');

  expect(await fixture.api.get('/orders/{id}', {path: {id: orders[0].id}})).toMatchObject({
    open_amount: '4000.00',
    delivery_photo_key: expect.any(String),
  });
});

test('an order that was not delivered leaves the route', async () => {
  const fixture = await createSalesFixture();
  await renderApp((await createTestRoute(fixture, '1')).driver);
  await openModule('Entregas');

  await pressButton('No entregado: Almacén Centro');
  await fillField('Motivo', 'Local cerrado');
  await pressButton('No entregado');
  await screen.findByText('No hay entregas pendientes');

  expect(await listOrders(fixture)).toMatchObject([{status: 'confirmed'}]);
});
