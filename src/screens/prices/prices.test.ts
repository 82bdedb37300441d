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
