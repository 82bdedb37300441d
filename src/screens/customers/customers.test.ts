import {screen} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {createTestMember} from '../../../test/support/organization';
import {createSalesFixture, disconnectSeller} from '../../../test/support/sales';

test('a customer keeps their terms when another field is edited', async () => {
  const {organization, api, list} = await createSalesFixture();
  await renderApp(await createTestMember(organization, 'seller'));
  await openModule('Clientes');
  await pressButton('Nuevo cliente');
  await fillField('Nombre', 'Kiosco Sur');
  await chooseOption('Lista de precios', 'Mayorista');
  await fillField('Descuento', '7,5');
  await fillField('Límite de crédito', '50.000');
  await pressButton('Guardar');

  await pressButton('Editar');
  await fillField('Dirección', 'Mitre 100');
  await pressButton('Guardar');
  await screen.findByText('Mitre 100');

  expect((await api.get('/customers', {query: {search: 'kiosco'}})).items).toMatchObject([
    {price_list_id: list.id, discount_percent: '7.5', credit_limit: '50000.00'},
  ]);
});

test('a seller opens offline a customer that they never opened', async () => {
  const {organization} = await createSalesFixture({phone: '11 5555-0101'});
  await disconnectSeller(await renderApp(await createTestMember(organization, 'seller')));

  await openModule('Clientes');
  await pressButton('Almacén Centro');

  expect(await screen.findByText('11 5555-0101')).toBeVisible();
});
