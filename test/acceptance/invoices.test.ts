import {screen} from '@testing-library/react-native';

import {fillField, openModule, pressButton} from '../support/app';
import {approveOpenInvoice, openEmptyInbox, scanFile} from '../support/invoices';

test('check 2: a photographed invoice is read, and approving it debits the supplier', async () => {
  await scanFile(await openEmptyInbox(), 'factura-molinos.jpg');

  expect(await screen.findByLabelText('CUIT del proveedor')).toHaveDisplayValue('30-71234567-1');
  expect(screen.getByLabelText('Neto')).toHaveDisplayValue('1.313.400,00');
  expect(screen.getByLabelText('Total')).toHaveDisplayValue('1.508.916,00');

  await approveOpenInvoice();
  await screen.findByRole('button', {name: 'Escanear'});
  await pressButton('Volver');
  await openModule('Proveedores');
  await pressButton(/Molinos ?del ?Salado/i);
  await pressButton('Cuenta corriente');

  expect(await screen.findByText('Saldo $ 1.508.916,00')).toBeVisible();
});

test('check 3: a total that is off by 5.00 blocks the approval', async () => {
  await scanFile(await openEmptyInbox(), 'factura-envases.pdf');
  await fillField('Total', '652.493,00');

  await pressButton('Aprobar');

  expect(await screen.findByText(/El total no coincide/)).toBeVisible();
  expect(screen.getByText(/Diferencia con el total: \$ 5,00/)).toBeVisible();
});

test('check 4: a second copy of an approved invoice is flagged as a duplicate', async () => {
  const device = await openEmptyInbox();
  await scanFile(device, 'factura-envases.pdf');
  await approveOpenInvoice();

  await scanFile(device, 'factura-envases.pdf');

  expect(await screen.findByText('Este comprobante ya está registrado.')).toBeVisible();
  await pressButton('Ver original');
  expect(await screen.findByRole('heading', {name: /00007731$/})).toBeVisible();
});
