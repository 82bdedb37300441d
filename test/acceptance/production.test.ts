import {screen} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
  restartApp,
} from '../support/app';
import {createTestProduct} from '../support/catalog';
import {createTestMember, createTestOrganization} from '../support/organization';

test('check 7: a report of 20 units, with 5 kg of flour per 10, takes 10 kg and adds 20', async () => {
  const organization = await createTestOrganization();
  await createTestProduct(organization, 'Harina', {opening_stock: {qty: '100'}});
  await createTestProduct(organization, 'Pan', {base_unit: 'u'});
  const device = await renderApp(await createTestMember(organization, 'operator'));
  await openModule('Producción');
  await pressButton('Recetas');
  await pressButton('Nueva receta');
  await chooseOption('Producto que se elabora', 'Pan');
  await fillField('Rinde', '10');
  await chooseOption('Agregar insumo', 'Harina');
  await fillField('Harina', '5');
  await pressButton('Guardar');
  await pressButton('Nueva orden');
  await fillField('Cantidad a producir', '50');
  await pressButton('Guardar');

  await pressButton('Cargar parte');
  await fillField('Cantidad producida', '20');
  await pressButton('Guardar');
  await screen.findByText('20 de 50 u');

  await restartApp(device);
  await openModule('Productos');
  expect(await screen.findByRole('button', {name: 'Harina'})).toHaveTextContent('Harina90 kg');
  expect(screen.getByRole('button', {name: 'Pan'})).toHaveTextContent('Pan20 u');
});
