import {type Phone, test} from './Phone';

async function openBakeryMonth(phone: Phone) {
  await phone.signIn('accountant');
  await phone.openModule('Impuestos');
  await phone.pressButton(/^Empresa: /);
  await phone.pressButton(/^Panificados/);
  await phone.expectText('Ingresos brutos · Buenos Aires');
}

test('an accountant reviews the month and reconciles it', async ({phone}) => {
  await openBakeryMonth(phone);
  await phone.saveScreenshot('month-end');
  await phone.pressButton('Exportar un archivo');
  await phone.saveScreenshot('month-files');
  await phone.pressButton('Retenciones para SICORE');
  await phone.pressButton('Ingresos brutos · Buenos Aires');
  await phone.expectText('Molinos del Salado');
  await phone.saveScreenshot('tax-lines');
  await phone.pressButton('Volver');

  await phone.pressButton('Conciliar con Mis Comprobantes');
  await phone.saveScreenshot('reconciliations');
  await phone.pressButton('recibidos-');
  await phone.openTab('Distintos');
  await phone.expectText(/^Total: .+ en ARCA/);
  await phone.saveScreenshot('reconciliation-different');
  await phone.openTab('Faltan acá');
  await phone.saveScreenshot('reconciliation-missing');
  await phone.pressButton('COMBUSTIBLES');
  await phone.expectText('Período de IVA');
  await phone.saveScreenshot('reconciliation-review');
});

test('withholdings have a total per currency', async ({phone}) => {
  await phone.signIn('accountant');
  await phone.page.getByLabel('Cambiar de organización').click();
  await phone.pressButton('Tres Acequias S.A.');
  await phone.page.getByLabel('Tres Acequias S.A.. Cambiar').waitFor();
  await phone.openModule('Impuestos');
  await phone.expectText(/US\$\s84,00/);
  await phone.saveScreenshot('month-end-currencies');
  await phone.pressButton('Ganancias');
  await phone.expectText('Hotel Cordón del Plata');
  await phone.saveScreenshot('tax-lines-currencies');
});

test('the VAT book and the regimes fit a small phone', async ({phone}) => {
  await phone.page.setViewportSize({width: 360, height: 640});
  await openBakeryMonth(phone);
  await phone.saveScreenshot('month-end-small');
  await phone.pressButton('Regímenes de retención');
  await phone.saveScreenshot('regimes');
  await phone.pressButton('Comisiones');
  await phone.saveScreenshot('regime');
  await phone.pressButton('Actualizar valores');
  await phone.getField('Excedente de').nth(1).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('regime-form');
  for (const expectedText of ['Retención mínima', 'Nuevo régimen', 'Compartir ZIP']) {
    await phone.pressButton('Volver');
    await phone.expectText(expectedText);
  }

  await phone.pressButton(/^Comprobantes/);
  await phone.saveScreenshot('vat-book');
  await phone.pressButton('Molinos del Salado');
  await phone.pressButton('Período de IVA');
  await phone.expectText('Guardar');
  await phone.saveScreenshot('invoice-book-form');
});

test('a payment order shows its income tax calculation', async ({phone}) => {
  await phone.signIn('accountant');
  await phone.openModule('Proveedores');
  await phone.pressButton('Envases del Plata');
  await phone.saveScreenshot('supplier-tax-profile');
  await phone.pressButton('Condición');
  await phone.expectText('Régimen habitual');
  await phone.saveScreenshot('tax-profile-form');

  await phone.page.reload();
  await phone.openModule('Órdenes de pago');
  await phone.pressButton('Vencimientos');
  await phone.pressButton('Envases del Plata');
  await phone.pressButton('Sale de');
  await phone.pressButton('Banco Galicia');
  await phone.pressButton('Modificar el cálculo');
  await phone.fillField('Otra base', '500000');
  await phone.expectText(/^\$\s500\.000,00$/);
  await phone.saveScreenshot('income-tax-proposal');
  await phone.pressButton('Guardar borrador');
  await phone.expectText(/^Borrador$/);
  await phone.saveScreenshot('income-tax-order');
});
