import {screen, waitFor} from '@testing-library/react-native';

import type {FakeDevice} from '../../../test/fakes/device';
import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {createTestOrganization} from '../../../test/support/organization';
import {confirmAction, createSupplierInvoice} from '../../../test/support/treasury';

const RECEIVED_HEADER =
  'Fecha;Tipo;Punto de Venta;Número Desde;Cód. Autorización;Nro. Doc. Emisor;Denominación Emisor;Moneda;Neto Gravado;IVA;Imp. Total';

/** Opens March 2026, whose book has one invoice of ARS 1,500. */
async function openMarch() {
  const organization = await createTestOrganization();
  await createSupplierInvoice(organization, 1, '1500');
  const device = await renderApp(organization.admin);
  await openModule('Impuestos');
  await chooseOption(/^Período: /, 'Marzo de 2026');
  await screen.findAllByText('$ 1.500,00');
  return {organization, device};
}

async function importVoucher(total: string) {
  const {device} = await openMarch();
  const row = `15/03/2026;1 - Factura A;7;99;76091234567890;30711122334;ENVASES SA;$;1000,00;210,00;${total}`;
  await pressButton('Conciliar con Mis Comprobantes');
  device.filePicker.addNextFile('recibidos.csv', Buffer.from(`${RECEIVED_HEADER}\n${row}\n`));
  await pressButton('Importar archivo de ARCA');
}

async function expectSharedFile(device: FakeDevice, name: string) {
  await waitFor(() => expect(device.shareSheet.files).toMatchObject([{name}]));
}

test('shares the month as one ZIP', async () => {
  const {device} = await openMarch();

  await pressButton('Compartir ZIP');

  await expectSharedFile(device, 'impuestos-30716543214-2026-03.zip');
});

test('totals in dollars what a customer withheld in dollars', async () => {
  const organization = await createTestOrganization();
  const {api} = organization.admin;
  const record = {company_id: organization.companyId, name: 'Exportación'};
  const register = await api.post('/registers', {body: {...record, currency: 'USD'}});
  const customer = await api.post('/customers', {
    body: {...record, opening_balance: {currency: 'USD', amount: '1000'}},
  });
  await api.post('/payments', {
    body: {
      customer_id: customer.id,
      register_id: register.id,
      date: '2026-03-15',
      method: 'cash',
      amount: '980',
      withholdings: [{kind: 'income_tax', amount: '20'}],
    },
  });
  await renderApp(organization.admin);
  await openModule('Impuestos');

  await chooseOption(/^Período: /, 'Marzo de 2026');

  expect(await screen.findByText('US$ 20,00')).toBeVisible();
});

test('closing a period sends a late invoice to the next one', async () => {
  const {organization} = await openMarch();

  await confirmAction('Cerrar período', /queda congelado/);

  await screen.findByText('Cerrado');
  expect(await createSupplierInvoice(organization, 2, '10')).toMatchObject({vat_period: '2026-04'});
});

test('moves an invoice of the book to a later period', async () => {
  await openMarch();
  await pressButton(/^Comprobantes/);
  await pressButton('Molinos del Salado');
  await pressButton(/^Período de IVA/);
  await screen.findByRole('button', {name: 'Guardar'});

  await chooseOption('Período de IVA', 'Abril de 2026');
  await pressButton('Guardar');

  await screen.findByText('Anular');
  expect(await screen.findByText('Abril de 2026')).toBeVisible();
});

test('enters a voucher that only ARCA has from its prefilled review', async () => {
  await importVoucher('1210,00');

  await pressButton('ENVASES SA');
  await confirmAction('Aprobar', /1\.210,00 a la deuda con ENVASES SA/);
  await screen.findByText('Anular');
  await pressButton('Volver');

  expect(await screen.findByText('No hay comprobantes en esta lista')).toBeVisible();
});

test('names the cell that stops an import', async () => {
  await importVoucher('mucho');

  expect(await screen.findByText(/Fila 2, Imp\. Total: «mucho»\. Escribí un número/)).toBeVisible();
});

test('new figures of a regime supersede the built-in ones', async () => {
  await openMarch();
  await pressButton('Regímenes de retención');
  await pressButton('78 · Compra de bienes');
  await pressButton('Actualizar valores');

  await fillField('Mínimo no sujeto', '500000');
  await pressButton('Guardar');
  await screen.findByText('$ 500.000,00');
  await pressButton('Volver');

  expect(await screen.findByRole('button', {name: 'No vigente'})).toHaveTextContent(/224\.000,00/);
});

test('exports a statement to Excel', async () => {
  const organization = await createTestOrganization();
  await createSupplierInvoice(organization, 1, '1500');
  const device = await renderApp(organization.admin);
  await openModule('Proveedores');
  await pressButton('Molinos del Salado');
  await pressButton('Cuenta corriente');

  await pressButton('Exportar a Excel');

  await expectSharedFile(device, 'Cuenta corriente.xlsx');
});
