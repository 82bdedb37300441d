import {fireEvent, screen} from '@testing-library/react-native';

import {fillField, pressButton} from '../../../test/support/app';
import {approveOpenInvoice, openEmptyInbox, scanFile} from '../../../test/support/invoices';

async function enterInvoiceManually() {
  await pressButton('Cargar a mano');
  await fillField('Proveedor', 'Molinos del Salado');
  await fillField('CUIT del proveedor', '30712345671');
  await fillField('Punto de venta', '3');
  await fillField('Número', '45');
  await fillField('Neto', '100');
  await fillField('IVA 21 %', '21');
  await fillField('Total', '121,01');
  await fillField('CAE', '76091234567890');
  await approveOpenInvoice();
}

test('manual entry records an invoice', async () => {
  await openEmptyInbox();

  await enterInvoiceManually();

  expect(await screen.findByRole('heading', {name: 'A 00003-00000045'})).toBeVisible();
});

test('voiding an invoice keeps its reason', async () => {
  await openEmptyInbox();
  await enterInvoiceManually();

  await pressButton('Anular');
  await fillField('Motivo', 'Cargada dos veces');
  await pressButton('Anular');

  expect(await screen.findByText('Anulada: Cargada dos veces')).toBeVisible();
});

test('rejecting requires a reason', async () => {
  await scanFile(await openEmptyInbox(), 'factura-envases.pdf');
  await pressButton('Rechazar');

  await pressButton('Rechazar');

  expect(await screen.findByText('Completá este dato.')).toBeVisible();
});

test('upload stays available when the camera is denied', async () => {
  const device = await openEmptyInbox();
  device.filePicker.isCameraDenied = true;

  await scanFile(device, 'factura-molinos.jpg');

  expect(await screen.findByText(/Sin acceso a la cámara/)).toBeVisible();
  expect(screen.getByRole('button', {name: 'Subir un PDF'})).toBeVisible();
});

test.each([
  ['an empty file', '', /El archivo está vacío/],
  ['a corrupt file', '%PDF-1.7 truncated', /El archivo está dañado.*cargar los datos a mano/],
])('names the fault of %s', async (_name, content, expectedMessage) => {
  await scanFile(await openEmptyInbox(), 'factura.pdf', Buffer.from(content));

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('approval is refused offline and keeps what was typed', async () => {
  const device = await openEmptyInbox();
  device.connectivity.setOnline(false);

  await enterInvoiceManually();

  expect(await screen.findByText(/Para esto hace falta conexión/)).toBeVisible();
  expect(screen.getByLabelText('Número')).toHaveDisplayValue('45');
});

test('focusing a field marks where it was read', async () => {
  await scanFile(await openEmptyInbox(), 'factura-envases.pdf');

  fireEvent(await screen.findByLabelText('Total'), 'focus');

  expect(await screen.findByLabelText('Dónde se leyó el dato')).toBeOnTheScreen();
});

test('invoices with nothing flagged are approved together', async () => {
  const device = await openEmptyInbox();
  device.filePicker.addNextFile('bandeja-lacteos.pdf');
  await scanFile(device, 'factura-envases.pdf');

  await pressButton('Aprobar juntas');
  await pressButton('Aprobar (2)');
  await pressButton('Aprobar');

  expect(await screen.findByText('Comprobantes aprobados: 2')).toBeVisible();
});

test('several photos become the pages of one document', async () => {
  const device = await openEmptyInbox();
  await pressButton('Escanear');
  await pressButton('Fotos de varias hojas');

  for (const nextStep of ['Otra hoja', 'Listo']) {
    device.filePicker.addNextFile('factura-molinos.jpg');
    await pressButton('Sacar una foto');
    await pressButton(nextStep);
  }

  expect(await screen.findByText('1/2')).toBeVisible();
});

test('the review warns of an invoice addressed to another company', async () => {
  await scanFile(await openEmptyInbox(), 'bandeja-fletes.pdf');

  expect(await screen.findByText(/que no es el de la empresa elegida/)).toBeVisible();
});

test('the inbox marks an invoice addressed to another company', async () => {
  await scanFile(await openEmptyInbox(), 'bandeja-fletes.pdf');
  await screen.findByLabelText('Total');

  await pressButton('Volver');

  expect(await screen.findByText('Otro destinatario')).toBeVisible();
});

test('a recorded invoice opens the document that it came from', async () => {
  await scanFile(await openEmptyInbox(), 'factura-envases.pdf');
  await approveOpenInvoice();
  await pressButton('Comprobantes registrados');
  await pressButton(/Envases del Plata/);

  await pressButton(/^Origen/);

  expect(await screen.findByRole('button', {name: 'Ampliar'})).toBeVisible();
});
