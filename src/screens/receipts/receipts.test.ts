import {screen} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {createTestProduct} from '../../../test/support/catalog';
import {createTestMember, createTestOrganization} from '../../../test/support/organization';

test('an operator receives four bags of 25 kg at a cost', async () => {
  const organization = await createTestOrganization();
  await createTestProduct(organization, 'Harina');
  await organization.admin.api.post('/suppliers', {
    body: {company_id: organization.companyId, name: 'Molinos del Salado', tax_id: '30712345671'},
  });
  await renderApp(await createTestMember(organization, 'operator'));
  await openModule('Ingresos de mercadería');

  await pressButton('Nuevo ingreso');
  await chooseOption('Proveedor', 'Molinos del Salado');
  await chooseOption('Agregar producto', 'Harina');
  await fillField('Cantidad', '4');
  await fillField('Costo c/u (opcional)', '18.500');
  await pressButton('Sumar al stock');

  expect(await screen.findByText('100 kg')).toBeVisible();
  expect(screen.getByText('$ 74.000,00')).toBeVisible();
});
