import {test} from './Phone';

test.use({viewport: {width: 360, height: 640}});

test('an officer reviews the notices and pays an advance', async ({phone}) => {
  await phone.signIn('hr_officer');
  await phone.saveScreenshot('hr-home');
  await phone.openModule('Recursos humanos');
  await phone.saveScreenshot('hr-panel');
  await phone.pressButton('Nueva novedad');
  await phone.saveScreenshot('hr-notice-form');
  await phone.pressButton('Volver');

  await phone.pressButton('Para la mudanza');
  await phone.saveScreenshot('hr-notice');
  await phone.pressButton(/^Pagar$/);
  await phone.pressButton('Caja principal');
  await phone.expectText('a Carla Domínguez desde Caja principal');
  await phone.pressButton(/^Pagar$/);
  await phone.expectText('Pagado el');
});

test('an officer opens a file and invites another employee', async ({phone}) => {
  await phone.signIn('hr_officer');
  await phone.openModule('Legajos');
  await phone.saveScreenshot('employees');
  await phone.pressButton('Documentos del personal');
  await phone.expectText('Licencia de conducir');
  await phone.saveScreenshot('all-employee-documents');
  await phone.pressButton('Volver');
  await phone.pressButton('Ramón Villalba');
  await phone.saveScreenshot('employee');
  await phone.pressButton('Editar');
  await phone.saveScreenshot('employee-form');
  await phone.pressButton('Volver');
  await phone.openTab('Recibos');
  await phone.pressButton('Agregar recibo');
  await phone.saveScreenshot('pay-stub-form');
  await phone.pressButton('Volver');
  await phone.openTab('Documentos');
  await phone.saveScreenshot('employee-documents');
  await phone.pressButton('Carnet de manipulador');
  await phone.saveScreenshot('employee-document');
  await phone.pressButton('Renovar o editar');
  await phone.saveScreenshot('employee-document-form');

  await phone.page.reload();
  await phone.openModule('Legajos');
  await phone.pressButton('Gustavo Ferreyra');
  await phone.pressButton('Invitar a la app');
  await phone.fillField('Correo electrónico', 'g.ferreyra@laespiga.example');
  await phone.saveScreenshot('employee-invitation');
  await phone.pressButton('Crear invitación');
  await phone.pressButton('Listo');
  await phone.expectText('Generar otro código');
});

test('an officer uploads a payroll and sends it', async ({phone}) => {
  await phone.signIn('hr_officer');
  await phone.openModule('Recibos de sueldo');
  await phone.saveScreenshot('pay-stub-board');
  await phone.pressButton('Ramón Villalba');
  await phone.page.locator('canvas').first().waitFor();
  await phone.saveScreenshot('pay-stub');
  await phone.pressButton('Volver');

  await phone.pressButton('Subir recibos');
  await phone.fillField('Concepto (opcional)', 'Aguinaldo');
  await phone.pressButton('Elegir PDF');
  await phone.pressButton('sueldos-panificados.pdf');
  await phone.getField('Borrar sueldos-panificados.pdf').waitFor();
  await phone.saveScreenshot('pay-stub-upload-form');
  await phone.pressButton('Subir y revisar');
  await phone.expectText('No tiene CUIL ni DNI legible');
  await phone.saveScreenshot('pay-stub-upload-unassigned');
  await phone.pressButton('Excluir: Página 6');
  await phone.expectText('Coincide el CUIL o DNI');
  await phone.saveScreenshot('pay-stub-upload');
  await phone.pressButton('Confirmar (5)');
  await phone.pressButton('Enviar (5)');
  await phone.saveScreenshot('pay-stub-send');
  await phone.pressButton(/^Enviar$/);
  await phone.expectText('Recibos enviados: 5');
});

test('an employee draws a signature', async ({phone, page}) => {
  await phone.signIn('employee');
  await phone.openModule('Mis recibos');
  await phone.saveScreenshot('my-pay-stubs');
  await phone.pressButton('Sin firmar');
  await phone.pressButton(/^Firmar$/);
  await phone.pressButton('Firmar en conformidad');
  await phone.expectText('Dibujá tu firma antes de confirmar');
  await phone.saveScreenshot('signature-empty');

  await page.getByRole('radio', {name: 'En disconformidad'}).click();
  await phone.fillField('¿Con qué no estás de acuerdo?', 'Falta el presentismo.');
  const pad = page.getByTestId('signature-pad');
  await pad.hover({position: {x: 40, y: 120}});
  await page.mouse.down();
  for (const x of [80, 120, 160, 200, 240]) {
    await pad.hover({position: {x, y: 60 + (x % 80)}});
  }
  await page.mouse.up();
  await phone.saveScreenshot('signature');
  await phone.pressButton('Firmar en disconformidad');
  await phone.expectText('Ver el recibo firmado');
  await phone.saveScreenshot('pay-stub-signed');
  await phone.pressButton('Ver el recibo firmado');
  await phone.openTab('Detalle');
  await phone.expectText('Falta el presentismo.');
  await phone.saveScreenshot('pay-stub-details');
});
