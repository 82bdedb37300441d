import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {createTestMember, createTestOrganization} from '../../../test/support/organization';
import {
  confirmAction,
  createSupplierInvoice,
  createTestRegister,
} from '../../../test/support/treasury';

/** Opens, as its author, a draft that pays invoices of ARS 300 and ARS 200. */
async function openDraft(roleKey: 'accountant' | 'cashier') {
  const organization = await createTestOrganization();
  const register = await createTestRegister(organization, '1000');
  const first = await createSupplierInvoice(organization, 1, '300');
  const second = await createSupplierInvoice(organization, 2, '200');
  const author = await createTestMember(organization, roleKey);
  const {id} = await author.api.post('/payment-orders', {
    body: {
      supplier_id: first.supplier_id,
      register_id: register.id,
      invoice_ids: [first.id, second.id],
    },
  });
  const device = await renderApp(author);
  await openModule('Órdenes de pago');
  await pressButton('Molinos del Salado');
  await screen.findByText('Neto a pagar');
  return {device, getOrder: () => author.api.get('/payment-orders/{id}', {path: {id}})};
}

/** Starts an order for an invoice of USD 100, paid from "Caja dólares". "Caja principal" is in pesos. */
async function startDollarOrder() {
  const organization = await createTestOrganization();
  await createTestRegister(organization, '0');
  await createTestRegister(organization, '0', {name: 'Caja dólares', currency: 'USD'});
  await createSupplierInvoice(organization, 1, '100', {currency: 'USD'});
  await renderApp(organization.admin);
  await openModule('Órdenes de pago');
  await chooseOption('Vencimientos', 'Molinos del Salado');
  await chooseOption('Sale de', 'Caja dólares');
}

test('an approval is refused offline and is not queued', async () => {
  const {device} = await openDraft('accountant');
  device.connectivity.setOnline(false);
  await screen.findByText('Sin conexión');

  await pressButton('Aprobar');

  expect(await screen.findByText(/^Sin conexión no se puede aprobar ni pagar/)).toBeOnTheScreen();
  expect(await device.database.execute('SELECT id FROM queued_writes')).toEqual([]);
});

test('a cashier is not offered the approval', async () => {
  await openDraft('cashier');

  expect(screen.queryByRole('button', {name: 'Aprobar'})).not.toBeOnTheScreen();
});

test('the author deletes a draft', async () => {
  await openDraft('cashier');

  await confirmAction('Eliminar', '¿Eliminar este borrador?');

  expect(await screen.findByText('Todavía no hay órdenes de pago')).toBeVisible();
});

test('editing a draft drops one invoice and pays the other in part', async () => {
  const {getOrder} = await openDraft('cashier');
  await pressButton('Editar');

  fireEvent.press(await screen.findByRole('checkbox', {name: /00000001/}));
  expect(await screen.findByLabelText('Importe a pagar')).toHaveDisplayValue('200,00');
  await fillField('Importe a pagar', '150');
  await pressButton('Guardar borrador');

  await screen.findByText('Preparó');
  expect((await getOrder()).lines).toMatchObject([{amount: '150.00', invoice: {total: '200.00'}}]);
});

test('a due invoice in dollars is drafted from a register in pesos, with a fixed withholding', async () => {
  await startDollarOrder();

  await chooseOption('Sale de', 'Caja principal');
  await fillField('Pesos por dólar', '1.450');
  await pressButton('Agregar retención');
  fireEvent.press(await screen.findByRole('radio', {name: 'Importe fijo'}));
  await fillField('Importe retenido', '5.000');
  await screen.findByText('$ 140.000,00');
  await pressButton('Guardar borrador');

  await screen.findByText('A 1.450 pesos por dólar');
  expect(screen.getByText('$ 140.000,00')).toBeVisible();
});

test('a register in another currency clears the base of a withholding', async () => {
  await startDollarOrder();
  await pressButton('Agregar retención');
  await screen.findByLabelText('Base');

  await chooseOption('Sale de', 'Caja principal');

  await waitFor(() => expect(screen.getByLabelText('Base')).toHaveDisplayValue(''));
});

test('an invalid tax exchange rate does not block the draft once its field is hidden', async () => {
  await startDollarOrder();
  await fillField('Pesos por dólar, para retenciones', '0');
  await chooseOption('Sale de', 'Caja principal');
  await fillField('Pesos por dólar', '1.450');

  await pressButton('Guardar borrador');

  expect(await screen.findByText('Borrador')).toBeVisible();
});

test('an order shows the tax ID of its supplier', async () => {
  await openDraft('cashier');

  expect(screen.getByText('30-71234567-1')).toBeVisible();
});

test('choosing another supplier clears the invoices and the register', async () => {
  const organization = await createTestOrganization();
  await createTestRegister(organization, '0');
  await createSupplierInvoice(organization, 1, '100');
  await createSupplierInvoice(organization, 2, '70', {
    supplier_tax_id: '30708765437',
    supplier_name: 'Lácteos Campo Verde',
  });
  await renderApp(organization.admin);
  await openModule('Órdenes de pago');
  await chooseOption('Vencimientos', 'Molinos del Salado');
  await chooseOption('Sale de', 'Caja principal');

  await chooseOption('Proveedor', 'Lácteos Campo Verde');

  await screen.findByRole('checkbox', {name: /00000002/, checked: false});
  expect(screen.queryByText(/00000001|Caja principal/)).not.toBeOnTheScreen();
});

test('an order opens in the share sheet as a PDF', async () => {
  const {device} = await openDraft('accountant');

  await pressButton('Compartir');

  await waitFor(() =>
    expect(device.shareSheet.files).toMatchObject([
      {name: 'orden-de-pago-1.pdf', contentType: 'application/pdf'},
    ]),
  );
});
