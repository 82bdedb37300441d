import {type Phone, test} from './Phone';

async function chooseMenuAction(phone: Phone, name: string) {
  await phone.pressButton('Más acciones');
  await phone.pressButton(name);
}

test('a cashier records a movement, counts the register and buys dollars', async ({phone}) => {
  await phone.signIn('cashier');
  await phone.openModule('Cajas');
  await phone.saveScreenshot('registers');
  await phone.pressButton('Caja principal');
  await phone.pressButton('Saldo actual');
  await phone.saveScreenshot('register');

  await phone.pressButton('Registrar egreso');
  await phone.pressButton(/^Categoría$/);
  await phone.pressButton(/^Otros gastos$/);
  await phone.fillField('Importe', '12.500');
  await phone.saveScreenshot('movement-form');
  await phone.pressButton('Guardar');
  await phone.pressButton('Registrar egreso');
  await phone.pressButton(/Otros gastos.*12\.500,00.*Saldo/);
  await phone.expectText('Lo cargó');
  await phone.saveScreenshot('movement');
  await phone.pressButton('Volver');

  await chooseMenuAction(phone, 'Arqueo de caja');
  await phone.fillField('Saldo contado', '3.000.000');
  await phone.saveScreenshot('cash-count');
  await phone.pressButton('Guardar');
  await phone.pressButton('Registrar arqueo');
  await phone.expectText(/Saldo \$\s3\.000\.000,00/);

  await phone.pressButton('Transferir');
  await phone.pressButton('Entra en');
  await phone.saveScreenshot('register-picker');
  await phone.pressButton('Caja dólares');
  await phone.fillField('Importe', '1.450.000');
  await phone.fillField('Pesos por dólar', '1.450');
  await phone.saveScreenshot('transfer-form');
  await phone.pressButton('Guardar');
  await phone.pressButton('Transferir');
  await phone.expectText(/^US\$\s1\.000,00$/);
  await phone.saveScreenshot('transfer');
});

test('a cashier browses the lists and adds a category and a register', async ({phone}) => {
  await phone.signIn('cashier');
  await phone.openModule('Cajas');
  await phone.pressButton(/^Total/);
  await phone.saveScreenshot('register-totals');
  await chooseMenuAction(phone, 'Todos los movimientos');
  await phone.expectText('Ingresos menos egresos');
  await phone.saveScreenshot('movements');
  await phone.pressButton('Volver');
  await chooseMenuAction(phone, 'Transferencias');
  await phone.expectText('De Banco Galicia a Caja dólares');
  await phone.saveScreenshot('transfers');
  await phone.pressButton('Volver');

  await chooseMenuAction(phone, 'Categorías');
  await phone.saveScreenshot('categories');
  await phone.pressButton('Nueva categoría');
  await phone.fillField('Nombre', 'Artículos de limpieza');
  await phone.saveScreenshot('category-form');
  await phone.pressButton('Guardar');
  await phone.pressButton('Artículos de limpieza');
  await phone.saveScreenshot('category');

  await phone.page.reload();
  await phone.openModule('Cajas');
  await chooseMenuAction(phone, 'Nueva caja');
  await phone.fillField('Nombre', 'Banco Credicoop');
  await phone.page.getByRole('radio', {name: 'Banco'}).click();
  await phone.saveScreenshot('register-form');
  await phone.fillField('Importe', '123.456.789');
  await phone.pressButton('Guardar');
  await phone.expectText(/Saldo \$\s123\.456\.789,00/);
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.saveScreenshot('register-small');
  await phone.pressButton('Volver');
  await phone.pressButton('Caja de reparto');
  await phone.saveScreenshot('driver-register-small');
});

test('an accountant pays an overdue invoice with a withholding', async ({phone}) => {
  await phone.signIn('accountant');
  await phone.openModule('Órdenes de pago');
  await phone.saveScreenshot('payment-orders');
  await phone.pressButton('Vencimientos');
  await phone.saveScreenshot('due-invoices');
  await phone.pressButton('Combustibles Calchaquí');
  await phone.saveScreenshot('payment-order-form');
  await phone.pressButton('Sale de');
  await phone.pressButton('Banco Provincia');
  await phone.pressButton('Agregar retención');
  await phone.fillField('Alícuota', '2');
  await phone.saveScreenshot('payment-order-withholding');
  await phone.pressButton('Guardar borrador');
  await phone.expectText('Preparó');
  await phone.saveScreenshot('payment-order');

  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.pressButton('Aprobar');
  await phone.expectText('Autorizar el pago');
  await phone.pressButton('Aprobar');
  await phone.expectText('Fecha de pago');
  await phone.saveScreenshot('payment-order-small');
  await phone.pressButton(/^Pagar$/);
  await phone.expectText(/^Pagar \$/);
  await phone.pressButton(/^Pagar$/);
  await phone.expectText('Pago registrado');
  await phone.saveScreenshot('payment-order-paid');
});

test('a cashier is told that a transfer cannot come out of a cash register', async ({phone}) => {
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.signIn('cashier');
  await phone.openModule('Rendición de gastos');
  await phone.expectText('Peajes del acceso oeste');
  await phone.saveScreenshot('expenses-of-everyone');
  await phone.pressButton('Nuevo gasto');
  await phone.page.getByRole('radio', {name: 'Transferencia'}).click();
  await phone.pressButton('Caja de la que salió');
  await phone.pressButton(/^Caja .*Pesos/);
  await phone.pressButton('Guardar');
  await phone.page.getByText('No coincide con el medio de pago').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('expense-form-mismatch');
});

test('a driver saves an expense offline, and it is sent on reconnection', async ({phone}) => {
  await phone.signIn('driver');
  await phone.openModule('Rendición de gastos');
  await phone.expectText('Peajes del acceso oeste');
  await phone.saveScreenshot('expenses');
  await phone.pressButton('Nuevo gasto');
  await phone.pressButton('Categoría');
  await phone.pressButton('Comidas y viáticos');
  await phone.fillField('Importe', '9.800');
  await phone.saveScreenshot('expense-form');

  await phone.page.context().setOffline(true);
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.page.getByRole('radio', {name: 'Pesos'}).click();
  await phone.saveScreenshot('expense-form-small');
  await phone.pressButton('Guardar');
  await phone.expectText('Pendiente de sincronizar');
  await phone.saveScreenshot('expenses-offline');
  await phone.pressButton(/^Ver$/);
  await phone.saveScreenshot('pending-writes');

  await phone.page.context().setOffline(false);
  await phone.expectText('Todo está sincronizado');
  await phone.pressButton('Volver');
  await phone.pressButton('Comidas y viáticos');
  await phone.expectText('Medio de pago');
  await phone.saveScreenshot('expense');
});
