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
