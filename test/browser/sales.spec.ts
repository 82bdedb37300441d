import {test} from './Phone';

test('a seller orders three products in seven taps on a small phone', async ({phone}) => {
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.signIn('seller');
  await phone.openModule('Pedidos');
  await phone.saveScreenshot('orders');
  await phone.pressButton('Nuevo pedido');
  await phone.saveScreenshot('order-customer');
  await phone.pressButton(/Supermercados Del Oeste.*Rivadavia/);
  for (const name of ['Budín de vainilla, Caja', 'Medialunas', 'Pan lactal, Caja']) {
    await phone.pressButton(`Sumar ${name}`);
  }
  await phone.saveScreenshot('order-entry');
  await phone.pressButton('Confirmar pedido');
  await phone.expectText('Pedido confirmado');
  await phone.saveScreenshot('order-saved');
});

test('an administrator repeats an order at a special price and dispatches it', async ({phone}) => {
  await phone.signIn('administrator');
  await phone.openModule('Pedidos');
  await phone.pressButton(/^\d+ pedidos/);
  await phone.saveScreenshot('order-totals');
  await phone.openTab('Cobrados');
  await phone.pressButton(/Café de la Estación.*Cobrado/);
  await phone.saveScreenshot('order');
  await phone.page.getByText('Se terminó de cobrar').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('order-timeline');
  await phone.pressButton('Más acciones');
  await phone.pressButton('Anotar la factura');
  await phone.fillField('Número de factura', 'B 00002-00000418');
  await phone.saveScreenshot('order-invoice');
  await phone.pressButton('Guardar');

  await phone.pressButton('Más acciones');
  await phone.pressButton('Repetir pedido');
  await phone.pressButton('Cambiar el precio');
  await phone.fillField('Precio unitario', '1.999');
  await phone.saveScreenshot('order-price');
  await phone.pressButton('Aplicar precio');
  await phone.expectText('1.999,00');
  await phone.saveScreenshot('order-cart');
  await phone.openTab('Detalles');
  await phone.fillField('Nota', 'Tocar timbre');
  await phone.saveScreenshot('order-details');
  await phone.pressButton('Confirmar pedido');
  await phone.pressButton('Listo');
  await phone.pressButton('Volver');

  await phone.pressButton('Despachar');
  await phone.page.getByRole('checkbox', {name: 'Café de la Estación'}).first().click();
  await phone.saveScreenshot('order-dispatch');
  await phone.pressButton('Elegir repartidor');
  await phone.pressButton('Diego Acuña');
  await phone.expectText('Diego Acuña lleva 1 pedido.');
});

test('a driver delivers in three taps and collects in two more', async ({phone}) => {
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.signIn('driver');
  await phone.openModule('Entregas');
  await phone.saveScreenshot('deliveries');
  await phone.pressButton(/^Entregado: Almacén Don Pedro/);
  await phone.saveScreenshot('delivery-form');
  await phone.pressButton('Confirmar entrega');
  await phone.saveScreenshot('delivery-saved');
  await phone.pressButton(/^Cobrar/);
  await phone.fillField('Paga con', '200.000');
  await phone.expectText(/^Entran .* a Caja de reparto/);
  await phone.saveScreenshot('collection-form');
  await phone.pressButton('Confirmar cobro');
  await phone.expectText('Cobro registrado');
  await phone.saveScreenshot('payment-saved');

  await phone.pressButton('Listo');
  await phone.openTab('Por cobrar');
  await phone.saveScreenshot('deliveries-uncollected');
  await phone.openTab('Carga');
  await phone.pressButton('Cobrado hoy');
  await phone.expectText('Efectivo');
  await phone.saveScreenshot('load-list');
});

test('an administrator reviews a customer and their payments', async ({phone}) => {
  await phone.signIn('administrator');
  await phone.openModule('Cobros');
  await phone.saveScreenshot('payments');
  await phone.pressButton('Supermercados Del Oeste');
  await phone.expectText('Número de cheque');
  await phone.saveScreenshot('payment');
  await phone.pressButton('Volver');
  await phone.pressButton('Volver');

  await phone.openModule('Clientes');
  await phone.saveScreenshot('customers');
  await phone.pressButton('Supermercados Del Oeste');
  await phone.saveScreenshot('customer');
  for (const [buttonName, expectedText, screenshotName] of [
    ['Editar', 'Editar cliente', 'customer-form'],
    ['Cobrar', 'Medio de pago', 'payment-form'],
    ['Cuenta corriente', /^Cobro \d+/, 'customer-statement'],
    ['Ver sus pedidos', /^\d+ pedidos/, 'customer-orders'],
  ] as const) {
    await phone.pressButton(buttonName);
    await phone.expectText(expectedText);
    await phone.saveScreenshot(screenshotName);
    await phone.pressButton('Volver');
  }
});

test('a collection records the jurisdiction and certificate of a withholding', async ({phone}) => {
  await phone.signIn('administrator');
  await phone.openModule('Clientes');
  await phone.pressButton('Supermercados Del Oeste');
  await phone.pressButton(/^Cobrar$/);
  await phone.page.getByRole('radio', {name: 'Transferencia'}).click();
  await phone.fillField('Importe', '9.700');
  await phone.pressButton('Agregar retención');
  await phone.fillField('Importe retenido', '300');
  await phone.pressButton('Jurisdicción');
  await phone.saveScreenshot('collection-jurisdictions');
  await phone.pressButton('Santiago del Estero');
  await phone.fillField('Número de certificado', '0001-00004521');
  await phone.page.getByText('Agregar retención').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('collection-withholding');
  await phone.pressButton('Confirmar cobro');
  await phone.pressButton('Ver cobro');

  await phone.expectText('0001-00004521');
  await phone.saveScreenshot('payment-withholding');
});

test('an administrator chooses the salesperson of an order offline', async ({phone, context}) => {
  await phone.signIn('administrator');
  await phone.openModule('Pedidos');
  await phone.pressButton('Nuevo pedido');
  await phone.pressButton(/Supermercados Del Oeste.*Rivadavia/);
  await phone.pressButton('Sumar Medialunas');
  await context.setOffline(true);
  await phone.openTab('Detalles');
  await phone.pressButton(/^Vendedor/);
  await phone.saveScreenshot('order-salespeople');
  await phone.pressButton('Julián Sosa');

  await phone.expectText('Julián Sosa');
  await phone.saveScreenshot('order-salesperson');
});

test('a driver marks an order as not delivered offline', async ({phone, context}) => {
  await phone.signIn('driver');
  await phone.saveScreenshot('home-driver');
  await phone.openModule('Entregas');
  await phone.expectText('Autoservicio La Familia');
  await context.setOffline(true);

  await phone.pressButton('No entregado: Autoservicio La Familia');
  await phone.fillField('Motivo', 'Local cerrado');
  await phone.pressButton(/^No entregado$/);

  await phone.expectText('Pendiente de sincronizar');
  await phone.saveScreenshot('delivery-returned-offline');
});
