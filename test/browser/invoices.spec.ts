import {expect} from '@playwright/test';

import {test} from './Phone';

test('an accountant scans a photo, approves it and finds it on the statement', async ({phone}) => {
  await phone.saveScreenshot('sign-in');
  await phone.signIn('accountant');
  await phone.saveScreenshot('home');
  await phone.openModule('Facturas recibidas');
  await phone.expectText('Sin observaciones');
  await phone.saveScreenshot('inbox');
  await phone.pressButton('Aprobar juntas');
  await phone.saveScreenshot('batch-approval');
  await phone.pressButton('Volver');

  await phone.pressButton(/^Escanear$/);
  await phone.saveScreenshot('scan');
  await phone.pressButton('Sacar una foto');
  await phone.pressButton('factura-molinos.jpg');
  await expect(phone.getField('Total')).toHaveValue('1.508.916,00');
  await phone.saveScreenshot('review');
  await phone.getField('IVA 21 %').click();
  await phone.saveScreenshot('review-amounts');
  await phone.pressButton('Aprobar');
  await phone.expectText('a la deuda con Molinos del Salado');
  await phone.saveScreenshot('review-confirmation');
  await phone.pressButton('Aprobar');
  await expect(phone.getField('Total')).not.toHaveValue('1.508.916,00');

  await phone.page.reload();
  await phone.openModule('Proveedores');
  await phone.saveScreenshot('suppliers');
  await phone.pressButton('Molinos del Salado');
  await phone.saveScreenshot('supplier');
  await phone.pressButton('Cuenta corriente');
  await phone.saveScreenshot('supplier-statement');
  await phone.pressButton('00018452');
  await phone.expectText('Importes');
  await phone.saveScreenshot('invoice');
  await phone.pressButton('Origen');
  await phone.expectText('Ver comprobante');
  await phone.saveScreenshot('invoice-document');
});

test('a form marks what is missing', async ({phone}) => {
  await phone.signIn('accountant');
  await phone.openModule('Proveedores');
  await phone.pressButton('Nuevo proveedor');
  await phone.fillField('CUIT', '30712345670');

  await phone.pressButton('Guardar');

  await phone.expectText('dígito verificador');
  await phone.saveScreenshot('supplier-form');
});

test('an accountant switches to her other organization', async ({phone}) => {
  await phone.signIn('accountant');
  await phone.page.getByLabel('Cambiar de organización').click();
  await phone.saveScreenshot('switcher');

  await phone.pressButton('Tres Acequias S.A.');
  await expect(phone.page.getByLabel('Tres Acequias S.A.. Cambiar')).toBeVisible();
  await phone.openModule('Facturas recibidas');
  await phone.expectText('Otro destinatario');
  await phone.saveScreenshot('inbox-other-recipient');
  await phone.pressButton('Volver');
  await phone.openTab('Ajustes');

  await phone.expectText('Contador · Bodega Tres Acequias');
  await phone.saveScreenshot('settings');
});

test('a tablet shows the document beside its fields', async ({phone}) => {
  await phone.page.setViewportSize({width: 1024, height: 768});
  await phone.signIn('accountant');
  await phone.openModule('Facturas recibidas');
  await phone.pressButton('Frío Industrial');

  await phone.getField('CUIT del proveedor').click();

  expect((await phone.getField('CUIT del proveedor').boundingBox())?.x).toBeGreaterThan(512);
  await phone.saveScreenshot('review-tablet');
});
