import {expect} from '@playwright/test';

import {test} from './Phone';

test.use({viewport: {width: 360, height: 640}});

test('an operator reports production in three taps and follows it to the stock', async ({
  phone,
}) => {
  await phone.signIn('operator');
  await phone.openModule('Producción');
  await phone.saveScreenshot('production');
  await phone.pressButton('Cargar parte: Pan lactal');
  await phone.fillField('Cantidad producida', '120');
  await phone.saveScreenshot('production-report-form');
  await phone.pressButton('Guardar');
  await phone.expectText('900 de 1.200');

  await phone.pressButton('Ver orden: Pan lactal');
  await phone.saveScreenshot('production-order');
  await phone.openTab('Partes diarios');
  await phone.saveScreenshot('production-order-reports');
  await phone.openTab('Avance e insumos');
  await phone.pressButton('Harina 000');
  await phone.pressButton('Ajustar stock');
  await phone.saveScreenshot('stock-adjustment');
  await phone.pressButton('Volver');
  await phone.pressButton('Movimientos de stock');
  await phone.saveScreenshot('stock-history');
  await phone.pressButton('-43,2');
  await phone.expectText('Rosa Ledesma');
  await phone.saveScreenshot('production-report');
});

test('an operator looks back over finished orders and every report', async ({phone}) => {
  await phone.signIn('operator');
  await phone.openModule('Producción');
  await phone.openTab('Terminadas');
  await phone.expectText('Todas las fechas');
  await phone.saveScreenshot('production-finished');
  await phone.pressButton('Todos los partes');
  await phone.expectText('Rosa Ledesma');
  await phone.saveScreenshot('production-reports');
});

test('an operator plans an order from a recipe and cancels it', async ({phone}) => {
  await phone.signIn('operator');
  await phone.openModule('Producción');
  await phone.pressButton('Recetas');
  await phone.saveScreenshot('recipes');
  await phone.pressButton('Medialunas');
  await phone.expectText('Costo por u');
  await phone.saveScreenshot('recipe');
  await phone.pressButton('Editar');
  await phone.saveScreenshot('recipe-form');
  await phone.pressButton('Volver');
  await phone.pressButton('Nueva orden');
  await phone.fillField('Cantidad a producir', '12000');
  await phone.saveScreenshot('production-order-form');
  await phone.pressButton('Guardar');
  await phone.expectText('Faltan');

  await phone.pressButton('Cancelar orden');
  await phone.expectText('El stock no cambia');
  await phone.pressButton('Cancelar orden');
  await phone.expectText(/^Cancelada$/);
});

test('an administrator receives the merchandise of an invoice and voids it', async ({phone}) => {
  await phone.signIn('administrator');
  await phone.openModule('Ingresos de mercadería');
  await phone.saveScreenshot('receipts');
  await phone.pressButton('Azucarera');
  await phone.pressButton('Factura');
  await phone.pressButton('Ingresar la mercadería');
  await phone.pressButton('Agregar producto');
  await phone.pressButton('Azúcar');
  await phone.fillField('Cantidad', '2');
  await phone.fillField('Costo c/u (opcional)', '61.500');
  await phone.saveScreenshot('receipt-form');
  await phone.pressButton('Sumar al stock');
  await phone.expectText('2 × Bolsa 50 kg');
  await phone.saveScreenshot('receipt');

  await phone.pressButton('Anular');
  await phone.fillField('Motivo', 'Llegó húmeda');
  await phone.pressButton('Anular');
  await phone.expectText('Se anuló: Llegó húmeda');
});

test('an administrator copies a price list, raises it and shares it', async ({phone}) => {
  await phone.signIn('administrator');
  await phone.openModule('Listas de precios');
  await phone.saveScreenshot('price-lists');
  await phone.pressButton('Mayorista');
  await phone.saveScreenshot('price-list');
  await phone.pressButton('Más acciones');
  await phone.pressButton('Copiar lista');
  await phone.fillField('Nombre', 'Supermercados');
  await phone.saveScreenshot('price-list-form');
  await phone.pressButton('Guardar');

  await phone.pressButton(/^Aumentar$/);
  await phone.fillField('Porcentaje', '8');
  await phone.saveScreenshot('reprice');
  await phone.pressButton('Ver cómo quedan');
  await phone.saveScreenshot('reprice-preview');
  await phone.pressButton('Aplicar');
  const download = phone.page.waitForEvent('download');
  await phone.pressButton('Compartir en PDF');
  expect((await download).suggestedFilename()).toBe('Lista de precios.pdf');

  await phone.pressButton('Medialunas');
  await phone.saveScreenshot('price-form');
  await phone.pressButton('Historial de precios');
  await phone.expectText('4.680,00');
  await phone.saveScreenshot('price-history');
});

test('an administrator imports products after a refused file', async ({phone}) => {
  await phone.signIn('administrator');
  await phone.openModule('Productos');
  await phone.saveScreenshot('products');
  await phone.pressButton('Importar y exportar');
  await phone.saveScreenshot('spreadsheets');
  await phone.pressButton('Elegir archivo');
  await phone.pressButton('planilla-productos-con-errores.csv');
  await phone.expectText('Fila 3, columna B');
  await phone.saveScreenshot('import-errors');

  await phone.pressButton('Elegir otro archivo');
  await phone.pressButton('Elegir archivo');
  await phone.pressButton('planilla-productos.csv');
  await phone.saveScreenshot('import-preview');
  await phone.pressButton('Importar todo');
  await phone.expectText('Nuevos: 4');
  await phone.saveScreenshot('import-done');

  await phone.pressButton('Listo');
  await phone.pressButton('Volver');
  await phone.pressButton('Alfajor de maicena');
  await phone.expectText('12.500,00');
  await phone.saveScreenshot('product');
  await phone.pressButton('Editar');
  await phone.saveScreenshot('product-form');
});
