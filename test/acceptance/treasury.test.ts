import {fireEvent, screen} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
  restartApp,
} from '../support/app';
import {createTestMember, createTestOrganization} from '../support/organization';
import {
  confirmAction,
  createSupplierInvoice,
  createTestRegister,
  expectListedBalance,
} from '../support/treasury';

test('check 5: transferring ARS 100,000 at rate 0.001 leaves ARS 0 and USD 100', async () => {
  const organization = await createTestOrganization();
  await createTestRegister(organization, '100000');
  await createTestRegister(organization, '0', {name: 'Caja dólares', currency: 'USD'});
  await renderApp(await createTestMember(organization, 'cashier'));
  await openModule('Cajas');

  await pressButton('Transferir');
  await chooseOption('Sale de', 'Caja principal');
  await chooseOption('Entra en', 'Caja dólares');
  await fillField('Importe', '100.000');
  await fillField('Pesos por dólar', '1.000');
  await pressButton('Guardar');
  await screen.findByText(
    'Salen $ 100.000,00 de Caja principal y entran US$ 100,00 en Caja dólares.',
  );
  await pressButton('Transferir');
  await screen.findByText('Transferencia N.º 1');
  await pressButton('Volver');

  await expectListedBalance('Caja principal', '$ 0,00');
  await expectListedBalance('Caja dólares', 'US$ 100,00');
  expect((await organization.admin.api.get('/transfers', {})).items).toMatchObject([
    {rate: '0.001'},
  ]);
});

test('check 6: paying 50,000 with 2% withheld takes 49,000 from the register', async () => {
  const organization = await createTestOrganization();
  await createTestRegister(organization, '100000');
  await createSupplierInvoice(organization, 1, '30000');
  await createSupplierInvoice(organization, 2, '20000');
  const device = await renderApp(await createTestMember(organization, 'accountant'));
  await openModule('Órdenes de pago');

  await pressButton('Nueva orden');
  await chooseOption('Proveedor', 'Molinos del Salado');
  fireEvent.press(await screen.findByRole('checkbox', {name: /00000001/}));
  fireEvent.press(await screen.findByRole('checkbox', {name: /00000002/}));
  await chooseOption('Sale de', 'Caja principal');
  await pressButton('Agregar retención');
  await fillField('Alícuota', '2');
  expect(screen.getByLabelText('Base')).toHaveDisplayValue('50.000,00');
  await pressButton('Guardar borrador');
  await confirmAction('Aprobar', /^Autorizar el pago de \$ 49\.000,00/);
  await confirmAction('Pagar', 'Pagar $ 49.000,00 a Molinos del Salado desde Caja principal.');

  expect(await screen.findByText('$ 49.000,00 desde Caja principal')).toBeVisible();
  await restartApp(device);
  await openModule('Cajas');
  await expectListedBalance('Caja principal', '$ 51.000,00');
});
