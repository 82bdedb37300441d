import {readFileSync} from 'node:fs';
import path from 'node:path';

import {fireEvent, screen} from '@testing-library/react-native';

import {findCategory} from '../../../dev/demo/treasury';
import {sampleDirectory} from '../../../dev/server/LocalServer';
import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
  restartApp,
} from '../../../test/support/app';
import {createTestMember, createTestOrganization} from '../../../test/support/organization';
import {waitForReferenceData} from '../../../test/support/referenceData';
import {createTestRegister, getRegisterBalance} from '../../../test/support/treasury';
import {ApiClient, createHttpTransport} from '../../api/client';

test('an expense saved offline keeps its photo through a restart and a cleared cache', async () => {
  const seller = await createTestMember(await createTestOrganization(), 'seller');
  const photo = readFileSync(path.join(sampleDirectory, 'factura-molinos.jpg'));
  const device = await renderApp(seller);
  await waitForReferenceData(device, 'categories');
  device.connectivity.setOnline(false);
  await openModule('Rendición de gastos');
  await pressButton('Nuevo gasto');
  await chooseOption('Categoría', 'Combustible y peajes');
  await fillField('Importe', '1.234,50');
  device.filePicker.addNextFile('ticket.jpg', photo);
  await chooseOption('Adjuntar foto o PDF', 'Sacar una foto');
  await screen.findByText('ticket.jpg');
  await pressButton('Guardar');
  await screen.findByText('Pendiente de sincronizar');

  device.fileStorage.clearCacheDirectory();
  await restartApp(device);
  device.connectivity.setOnline(true);
  await openModule('Rendición de gastos');
  await screen.findByText('A reintegrar (1)');

  const {items} = await seller.api.get('/expenses', {});
  expect(items).toMatchObject([{amount: '1234.50'}]);
  const link = await seller.api.get('/files/{key}', {path: {key: items[0].photo_key!}});
  const stored = await new ApiClient(createHttpTransport(link.url)).downloadFile('', {}, link.name);
  expect(Buffer.from(stored.data).equals(photo)).toBe(true);
});

test('a cashier reimburses a seller from a register', async () => {
  const organization = await createTestOrganization();
  const register = await createTestRegister(organization, '1000');
  const {api} = await createTestMember(organization, 'seller');
  const category = await findCategory(api, organization.companyId, 'Comidas');
  await api.post('/expenses', {
    body: {date: '2026-03-01', category_id: category.id, amount: '400', method: 'cash'},
  });
  await renderApp(await createTestMember(organization, 'cashier'));
  await openModule('Rendición de gastos');
  await pressButton(category.name);

  await chooseOption('Reintegrar', 'Caja principal');
  await screen.findByText('Reintegrar $ 400,00 a Julián Sosa desde Caja principal.');
  await pressButton('Reintegrar');

  await screen.findByText('Reintegrado el');
  expect(await getRegisterBalance(organization, register.id)).toBe('600.00');
});

test('an expense paid by transfer cannot come out of a cash register', async () => {
  const organization = await createTestOrganization();
  await createTestRegister(organization, '1000');
  await renderApp(organization.admin);
  await openModule('Rendición de gastos');
  await pressButton('Nuevo gasto');
  await chooseOption('Caja de la que salió', 'Caja principal');
  fireEvent.press(await screen.findByRole('radio', {name: 'Transferencia'}));

  await pressButton('Guardar');

  expect(await screen.findByText(/^No coincide con el medio de pago/)).toBeVisible();
});
