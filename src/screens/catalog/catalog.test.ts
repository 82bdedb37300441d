import {fireEvent, screen} from '@testing-library/react-native';

import {fillField, openModule, pressButton, renderApp} from '../../../test/support/app';
import {createTestPriceList, createTestProduct} from '../../../test/support/catalog';
import {createTestMember, createTestOrganization} from '../../../test/support/organization';

test('flags a new product whose opening stock is below its minimum', async () => {
  await renderApp((await createTestOrganization()).admin);
  await openModule('Productos');

  await pressButton('Nuevo producto');
  await fillField('Nombre', 'Pan lactal');
  await fillField('Stock mínimo', '50');
  await fillField('Stock inicial', '12');
  await pressButton('Guardar');

  expect(await screen.findByText('12 u')).toBeVisible();
  expect(screen.getByText('Stock bajo')).toBeVisible();
});

test('shows the difference of a count in the stock history', async () => {
  const organization = await createTestOrganization();
  await createTestProduct(organization, 'Harina', {opening_stock: {qty: '100'}});
  await renderApp(await createTestMember(organization, 'operator'));
  await openModule('Productos');
  await pressButton('Harina');

  await pressButton('Ajustar stock');
  await fillField('Cantidad', '92,5');
  await fillField('Motivo', 'Inventario');
  await pressButton('Guardar');
  await pressButton('Ajustar stock');
  await pressButton('Movimientos de stock');

  expect(await screen.findByText('-7,5 kg')).toBeVisible();
});

test('refuses to subtract a quantity of zero', async () => {
  const organization = await createTestOrganization();
  await createTestProduct(organization, 'Harina');
  await renderApp(organization.admin);
  await openModule('Productos');
  await pressButton('Harina');
  await pressButton('Ajustar stock');
  fireEvent.press(await screen.findByRole('radio', {name: 'Restar'}));

  await fillField('Cantidad', '0');
  await pressButton('Guardar');

  expect(await screen.findByText('Debe ser mayor que cero.')).toBeVisible();
});

test('keeps the price of a presentation that is renamed', async () => {
  const organization = await createTestOrganization();
  await createTestPriceList(organization, {Harina: '1000'});
  await renderApp(organization.admin);
  await openModule('Productos');
  await pressButton('Harina');

  await pressButton('Editar');
  await fillField('Presentación 1', 'Saco');
  await pressButton('Guardar');

  expect(await screen.findByRole('button', {name: 'Saco'})).toHaveTextContent(/1\.000,00/);
});
