import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/support/app';
import {createTestProductionOrder} from '../../../test/support/catalog';
import {createTestOrganization} from '../../../test/support/organization';

async function openProduction() {
  const organization = await createTestOrganization();
  const order = await createTestProductionOrder(organization);
  const device = await renderApp(organization.admin);
  await openModule('Producción');
  await screen.findByText('0 de 500 u');
  return {api: organization.admin.api, order, device};
}

async function submitReport(qty: string) {
  await pressButton('Cargar parte: Pan');
  await fillField('Cantidad producida', qty);
  await pressButton('Guardar');
}

test('sends a report saved offline after a restart and a reconnection', async () => {
  const {device} = await openProduction();
  device.connectivity.setOnline(false);
  await submitReport('20');
  await screen.findByText('Pendiente de sincronizar');
  await restartApp(device);

  device.connectivity.setOnline(true);
  await openModule('Producción');

  expect(await screen.findByText('20 de 500 u')).toBeVisible();
});

test('warns offline of negative stock, counting the queued reports', async () => {
  const {device} = await openProduction();
  device.connectivity.setOnline(false);
  await submitReport('150');

  await pressButton('Cargar parte: Pan');
  await fillField('Cantidad producida', '60');

  expect(await screen.findByText('Queda con stock negativo: Harina (-5 kg).')).toBeVisible();
});

test('shows offline what an order that was never opened lacks', async () => {
  const {device} = await openProduction();
  device.connectivity.setOnline(false);

  await pressButton('Ver orden: Pan');

  expect(await screen.findByText('Faltan 150 kg')).toBeVisible();
});

/** Opens the form of a report that was rejected because its order was cancelled. Order 2 is open. */
async function editRejectedReport() {
  const {api, order, device} = await openProduction();
  device.connectivity.setOnline(false);
  await submitReport('20');
  await screen.findByText('Pendiente de sincronizar');
  await api.post('/production-orders/{id}/cancel', {path: {id: order.id}, body: {}});
  await api.post('/production-orders', {body: {recipe_id: order.recipe_id, target_qty: '80'}});
  device.connectivity.setOnline(true);
  await pressButton('Rechazado');
  await pressButton('Editar');
  await screen.findByLabelText('Cantidad producida');
}

test('shows the reason of a rejected report on its form', async () => {
  await editRejectedReport();

  expect(screen.getByText(/^La orden fue cancelada/)).toBeVisible();
});

test('moves a rejected report to another order', async () => {
  await editRejectedReport();

  await chooseOption('Orden de producción', 'Pan · Orden N.º 2');
  await pressButton('Guardar');
  await screen.findByText('Todo está sincronizado');
  await pressButton('Volver');

  expect(await screen.findByText('20 de 80 u')).toBeVisible();
});

test('voids a report with a reason', async () => {
  await openProduction();
  await submitReport('20');
  await pressButton('Ver orden: Pan');
  fireEvent.press(await screen.findByRole('tab', {name: 'Partes diarios'}));
  await pressButton('Marta Quiroga');

  await pressButton('Anular');
  await fillField('Motivo', 'Mal cargado');
  await pressButton('Anular');

  expect(await screen.findByText('Se anuló: Mal cargado')).toBeVisible();
});

test('lists the reports of every order', async () => {
  const {api, order} = await openProduction();
  const second = await api.post('/production-orders', {
    body: {recipe_id: order.recipe_id, target_qty: '80'},
  });
  await api.post('/production-reports', {body: {order_id: order.id, qty: '20'}});
  await api.post('/production-reports', {body: {order_id: second.id, qty: '30'}});

  await pressButton('Todos los partes');

  expect(await screen.findByText('20 u')).toBeVisible();
  expect(screen.getByText('30 u')).toBeVisible();
});

test('filters the finished orders by their planned date', async () => {
  const {api, order} = await openProduction();
  await api.post('/production-reports', {body: {order_id: order.id, qty: '500'}});
  fireEvent.press(screen.getByRole('tab', {name: 'Terminadas'}));
  await screen.findByText('500 de 500 u');

  await chooseOption(/^Período/, 'Mes pasado');

  await waitFor(() => expect(screen.queryByText('500 de 500 u')).not.toBeOnTheScreen());
});

test('opens the recipe of an order', async () => {
  await openProduction();
  await pressButton('Ver orden: Pan');

  await pressButton('Receta actual');

  expect(await screen.findByText('Costo por u')).toBeVisible();
});

test('shows on an open order the recipe as it was when ordered', async () => {
  const {api, order} = await openProduction();
  await api.patch('/recipes/{id}', {path: {id: order.recipe_id}, body: {yield: '12'}});

  await pressButton('Ver orden: Pan');

  expect(await screen.findByText('Insumos para 10 u')).toBeVisible();
});
