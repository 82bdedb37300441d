import {fireEvent, screen} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pickDate,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {createTestMember} from '../../../test/support/organization';
import {createSalesFixture, getCustomerBalance} from '../../../test/support/sales';
import {createTestRegister} from '../../../test/support/treasury';

/** Opens, as a cashier, a payment of 970 from a customer who owes 1,000. */
async function startPayment() {
  const fixture = await createSalesFixture({opening_balance: {amount: '1000', currency: 'ARS'}});
  await createTestRegister(fixture.organization, '0');
  await createTestRegister(fixture.organization, '0', {name: 'Cartera', kind: 'checks'});
  const device = await renderApp(await createTestMember(fixture.organization, 'cashier'));
  await openModule('Cobros');
  await pressButton('Nuevo cobro');
  await chooseOption('Cliente', 'Almacén Centro');
  await fillField('Importe', '970');
  await screen.findByText('Entran $ 970,00 a Caja principal.');
  return {fixture, device};
}

test('shows the change to give', async () => {
  await startPayment();

  await fillField('Paga con', '2.000');

  expect(await screen.findByText('$ 1.030,00')).toBeVisible();
});

test('a check with a withholding goes to the register of checks and settles the debt', async () => {
  const {fixture} = await startPayment();
  fireEvent.press(screen.getByRole('radio', {name: 'Cheque'}));
  await fillField('Banco', 'Nación');
  await fillField('Número de cheque', '412');
  await pickDate('Fecha de pago del cheque', '2030-05-10');
  await pressButton('Agregar retención');
  await fillField('Importe retenido', '30');
  await chooseOption('Jurisdicción', 'CABA');
  await fillField('Número de certificado', '0001-4521');

  await pressButton('Confirmar cobro');
  await screen.findByText('Cobro registrado');

  expect((await fixture.api.get('/payments', {})).items).toMatchObject([
    {
      register_name: 'Cartera',
      check: {bank: 'Nación', number: '412', due_date: '2030-05-10'},
      withholdings: [{jurisdiction: 901, certificate_number: '0001-4521'}],
    },
  ]);
  expect(await getCustomerBalance(fixture)).toBe('0.00');
});

test('a payment is refused offline and keeps what was typed', async () => {
  const {device} = await startPayment();
  device.connectivity.setOnline(false);

  await pressButton('Confirmar cobro');

  await screen.findByText(/^Para esto hace falta conexión/);
  expect(screen.getByLabelText('Importe')).toHaveDisplayValue('970');
});

test('voiding a payment restores the debt', async () => {
  const {fixture} = await startPayment();
  await pressButton('Confirmar cobro');
  await pressButton('Ver cobro');

  await pressButton('Anular');
  await fillField('Motivo', 'Billete falso');
  await pressButton('Anular');
  await screen.findByText(/Billete falso/);

  expect(await getCustomerBalance(fixture)).toBe('1000.00');
});

test('the customer filter hides the payments of other customers', async () => {
  const {fixture} = await startPayment();
  await fixture.api.post('/customers', {
    body: {company_id: fixture.organization.companyId, name: 'Kiosco Norte'},
  });
  await pressButton('Confirmar cobro');
  await pressButton('Listo');
  await screen.findByRole('button', {name: /Almacén Centro/});

  await chooseOption(/^Filtro Cliente/, 'Kiosco Norte');

  expect(await screen.findByText('No hay resultados')).toBeVisible();
});
