import {readFileSync} from 'node:fs';
import path from 'node:path';

import {screen, waitFor} from '@testing-library/react-native';

import {sampleDirectory} from '../../../dev/server/LocalServer';
import {createFakeDevice} from '../../../test/fakes/device';
import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
  selectTab,
} from '../../../test/support/app';
import {FaultyProxy} from '../../../test/support/FaultyProxy';
import {createTestMember} from '../../../test/support/organization';
import {waitForReferenceData} from '../../../test/support/referenceData';
import {
  createSalesFixture,
  createTestOrder,
  createTestRoute,
  listOrders,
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

/** Marks a driver's only order as not delivered, with no connection. */
async function returnOrderOffline() {
  const fixture = await createSalesFixture();
  const {driver, orders} = await createTestRoute(fixture, '1');
  const proxy = new FaultyProxy();
  const device = await renderApp(driver, await createFakeDevice(await proxy.start()));
  await waitForReferenceData(device, 'delivery');
  device.connectivity.setOnline(false);
  await openModule('Entregas');
  await pressButton('No entregado: Almacén Centro');
  await fillField('Motivo', 'Local cerrado');
  await pressButton('No entregado');
  await screen.findByText('Pendiente de sincronizar');
  return {api: fixture.api, orderId: orders[0].id, device, proxy};
}

test('an order marked offline as not delivered is returned on reconnection', async () => {
  const {api, orderId, device} = await returnOrderOffline();

  device.connectivity.setOnline(true);

  await waitFor(async () => {
    const {timeline} = await api.get('/orders/{id}', {path: {id: orderId}});
    expect(timeline.at(-1)).toMatchObject({status: 'confirmed', reason: 'Local cerrado'});
  });
});

test('discarding an unsent return puts the order back on the route', async () => {
  await returnOrderOffline();
  await screen.findByText('No hay entregas pendientes');

  await pressButton('Local cerrado');
  await pressButton('Descartar');
  await screen.findByText('¿Descartar esta carga?');
  await pressButton('Descartar');
  await pressButton('Volver');

  expect(await screen.findByLabelText('Entregado: Almacén Centro')).toBeVisible();
});

test('a returned order stays off the route when the list cannot be reloaded', async () => {
  const {device, proxy} = await returnOrderOffline();
  proxy.chooseFault = request =>
    request.startsWith('GET /deliveries') ? 'internal_error' : undefined;

  device.connectivity.setOnline(true);
  await waitFor(() => expect(screen.queryAllByText('Pendiente de sincronizar').length).toBe(0));

  expect(screen.getByText('No hay entregas pendientes')).toBeVisible();
});
