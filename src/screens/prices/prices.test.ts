import {fireEvent, screen} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {createTestPriceList} from '../../../test/support/catalog';
import {createTestOrganization} from '../../../test/support/organization';

test('raises only the selected prices, after a preview', async () => {
  const organization = await createTestOrganization();
  await createTestPriceList(organization, {Harina: '1000', Sal: '500'});
  await renderApp(organization.admin);
  await openModule('Listas de precios');
  await pressButton('Mayorista');
  await chooseOption(/^Qué precios aumentar/, 'Elegir productos');
  fireEvent.press(await screen.findByRole('checkbox', {name: 'Harina'}));

  await pressButton('Aumentar los elegidos (1)');
  await fillField('Porcentaje', '12,5');
  await pressButton('Ver cómo quedan');
  await pressButton('Aplicar');

  expect(await screen.findByText('Bolsa · $ 1.130,00')).toBeVisible();
  expect(screen.getByText('Bolsa · $ 500,00')).toBeVisible();
});

test('shows the current price when the added product is already on the list', async () => {
  const organization = await createTestOrganization();
  await createTestPriceList(organization, {Harina: '1000'});
  await renderApp(organization.admin);
  await openModule('Listas de precios');
  await pressButton('Mayorista');

  await chooseOption('Agregar precio', '0 kg');

  expect(await screen.findByLabelText('Precio')).toHaveDisplayValue('1.000,00');
});

test('marks an archived list on its screen', async () => {
  const organization = await createTestOrganization();
  const {list} = await createTestPriceList(organization, {});
  await organization.admin.api.patch('/price-lists/{id}', {
    path: {id: list.id},
    body: {archived: true},
  });
  await renderApp(organization.admin);
  await openModule('Listas de precios');
  await chooseOption(/^Estado/, /^Archivad/);

  await pressButton('Mayorista');

  expect(await screen.findByText('Archivada')).toBeVisible();
});
