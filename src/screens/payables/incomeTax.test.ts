import {screen, waitFor} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {createTestOrganization} from '../../../test/support/organization';
import {
  confirmAction,
  createSupplierInvoice,
  createTestRegister,
} from '../../../test/support/treasury';

/** Fills a withholding agent's order for an invoice of ARS 300,000, and enters the supplier's regime from it. */
async function fillOrder() {
  const organization = await createTestOrganization();
  const {api} = organization.admin;
  await api.patch('/companies/{id}', {
    path: {id: organization.companyId},
    body: {is_withholding_agent: true},
  });
  const register = await createTestRegister(organization, '1000000');
  const {supplier_id} = await createSupplierInvoice(organization, 1, '300000');
  const device = await renderApp(organization.admin);
  await openModule('Órdenes de pago');
  await pressButton('Vencimientos');
  await pressButton('Molinos del Salado');
  await chooseOption('Sale de', 'Caja principal');
  await pressButton('Cargar datos impositivos');
  await chooseOption('Régimen habitual', '78 · Compra de bienes');
  await pressButton('Guardar');
  await screen.findByText('Retención calculada');
  return {api, device, parties: {supplier_id, register_id: register.id}};
}

test('the form subtracts the proposed withholding', async () => {
  await fillOrder();

  expect(await screen.findByText('$ 298.480,00')).toBeVisible();
});

test('an edited amount replaces the proposal', async () => {
  await fillOrder();

  await pressButton('Modificar el cálculo');
  await fillField('Otro importe a retener', '1000');
  await pressButton('Guardar borrador');

  await screen.findByText('Borrador');
  expect(screen.getByText('$ 299.000,00')).toBeVisible();
});

test('paying asks to accept a withholding that another payment has changed', async () => {
  const {api, parties} = await fillOrder();
  await pressButton('Guardar borrador');
  await confirmAction('Aprobar', /298\.480,00.+Molinos/);
  const {id} = await api.post('/payment-orders', {body: {...parties, on_account: '100000'}});
  await api.post('/payment-orders/{id}/approve', {path: {id}, body: {}});
  await api.post('/payment-orders/{id}/pay', {path: {id}, body: {}});

  await confirmAction('Pagar', /^Pagar \$/);
  await screen.findByText(/corresponde retener \$\s3\.520,00/);
  await pressButton('Pagar');

  await screen.findByRole('button', {name: 'Constancia 1 · Ganancias'});
  expect(screen.getByText(/296\.480,00/)).toBeVisible();
});

test('a paid order shares its certificate', async () => {
  const {device} = await fillOrder();
  await pressButton('Guardar borrador');
  await confirmAction('Aprobar', /298\.480,00.+Molinos/);
  await confirmAction('Pagar', /^Pagar \$/);

  await pressButton('Constancia 1 · Ganancias');

  await waitFor(() =>
    expect(device.shareSheet.files).toMatchObject([{name: 'constancia-de-retencion-1.pdf'}]),
  );
});
