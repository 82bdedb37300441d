import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {createFakeDevice} from '../../../test/fakes/device';
import {fillField, openModule, pressButton, renderApp, restartApp} from '../../../test/support/app';
import {FaultyProxy} from '../../../test/support/FaultyProxy';
import {createTestOrganization} from '../../../test/support/organization';
import {strings} from '../../constants/strings';

async function openSupplier() {
  const {admin, companyId} = await createTestOrganization();
  const {id} = await admin.api.post('/suppliers', {
    body: {company_id: companyId, name: 'Molinos del Salado', tax_id: '30712345671'},
  });
  const proxy = new FaultyProxy();
  const device = await renderApp(admin, await createFakeDevice(await proxy.start()));
  await openModule('Proveedores');
  await pressButton('Molinos del Salado');
  return {device, proxy, api: admin.api, id};
}

test('the list shows an edit after going back to it', async () => {
  await openSupplier();

  await pressButton('Editar');
  await fillField('Nombre', 'Molinos del Oeste');
  await pressButton('Guardar');
  await screen.findByText('Molinos del Oeste');
  await pressButton('Volver');

  expect(await screen.findByRole('button', {name: 'Molinos del Oeste'})).toBeVisible();
});

test('asks before discarding edits', async () => {
  await openSupplier();
  await pressButton('Editar');
  await fillField('Nombre', 'Molinos del Oeste');

  await pressButton('Volver');

  expect(await screen.findByText('¿Descartar los cambios?')).toBeVisible();
});

function goBackDuringSave(proxy: FaultyProxy) {
  proxy.chooseFault = request => {
    if (/^(PATCH|POST) \/suppliers/.test(request)) {
      fireEvent.press(screen.getByRole('button', {name: 'Volver'}));
    }
    return undefined;
  };
}

test('a save that ends after its form was closed does not replace the list', async () => {
  const {proxy} = await openSupplier();
  await pressButton('Volver');
  await pressButton('Nuevo proveedor');
  await fillField('Nombre', 'Lácteos del Valle');
  await fillField('CUIT', '30708765437');
  goBackDuringSave(proxy);

  await pressButton('Guardar');

  expect(await screen.findByRole('button', {name: 'Lácteos del Valle'})).toBeVisible();
  expect(screen.getByRole('button', {name: 'Molinos del Salado'})).toBeVisible();
});

test('reports a save that is rejected after its form was closed', async () => {
  const {proxy, api, id} = await openSupplier();
  await pressButton('Editar');
  await api.patch('/suppliers/{id}', {path: {id}, body: {name: 'Molinos del Sur'}});
  goBackDuringSave(proxy);

  await pressButton('Guardar');

  expect(await screen.findByText(strings.es.common.errors.stale_version)).toBeVisible();
});

async function submitAdjustmentLosingResponse(proxy: FaultyProxy) {
  await pressButton('Ajustar saldo');
  await fillField('Importe', '1.500');
  await fillField('Motivo', 'Diferencia de cambio');
  await pressButton('Guardar');

  proxy.loseNextResponse(/^POST .*adjust$/);
  await pressButton('Ajustar saldo');
  await screen.findByText('No recibimos la respuesta');
}

const countAdjustments = (proxy: FaultyProxy) =>
  proxy.requests.filter(request => request.endsWith('/adjust')).length;

test('retrying after a lost response posts an adjustment once', async () => {
  const {proxy} = await openSupplier();
  await submitAdjustmentLosingResponse(proxy);

  await pressButton('Reintentar');

  expect(await screen.findByText('$ 1.500,00')).toBeVisible();
});

test('the queue resolves an adjustment that was left pending', async () => {
  const {proxy, api, id} = await openSupplier();
  await submitAdjustmentLosingResponse(proxy);

  await pressButton('Dejar pendiente');

  await waitFor(() => expect(countAdjustments(proxy)).toBe(2));
  expect((await api.get('/suppliers/{id}', {path: {id}})).balances?.ARS).toBe('1500.00');
});

test('the queue resolves an adjustment whose outcome was unknown when the app closed', async () => {
  const {device, proxy, api, id} = await openSupplier();
  await submitAdjustmentLosingResponse(proxy);

  await restartApp(device);

  await waitFor(() => expect(countAdjustments(proxy)).toBe(2));
  expect((await api.get('/suppliers/{id}', {path: {id}})).balances?.ARS).toBe('1500.00');
});

test('opens offline and shows the cached list with its age', async () => {
  const {device} = await openSupplier();
  device.connectivity.setOnline(false);

  await restartApp(device);
  await openModule('Proveedores');

  expect(await screen.findByText('Molinos del Salado')).toBeVisible();
  expect(await screen.findByText(/^Datos guardados el /)).toBeVisible();
});

test('the statement opens in the share sheet as a PDF', async () => {
  const {device} = await openSupplier();
  await pressButton('Cuenta corriente');

  await pressButton('Compartir');

  await waitFor(() =>
    expect(device.shareSheet.files).toMatchObject([
      {name: 'cuenta-corriente.pdf', contentType: 'application/pdf'},
    ]),
  );
});
