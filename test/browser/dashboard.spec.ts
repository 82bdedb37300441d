import {test} from './Phone';

test.beforeEach(async ({phone}) => {
  await phone.signIn('administrator');
  await phone.openTab('Tablero');
  await phone.expectText('Disponible hoy');
});

test('the owner reads the dashboard in each currency', async ({phone, page}) => {
  await phone.expectText('Supermercados Del Oeste');
  await phone.saveScreenshot('dashboard');
  await page.setViewportSize({width: 360, height: 640});
  await phone.saveScreenshot('dashboard-small');
  for (const [name, title] of Object.entries({
    ranking: 'Ranking de ventas',
    flow: 'Ingresos y egresos',
    aging: 'Por cobrar, por antigüedad',
    production: 'Producción y objetivo',
  })) {
    await page.getByText(title).evaluate(element => element.scrollIntoView());
    await phone.saveScreenshot(`dashboard-${name}`);
  }

  await phone.pressButton('Moneda');
  await phone.pressButton('Dólares');

  await phone.expectText(/US\$\s4\.500,00/);
  await page.getByText('Disponible hoy').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('dashboard-dollars');
});

test('each figure opens its list', async ({phone}) => {
  const journeys: [string, RegExp, string][] = [
    ['registers', /^Banco/, 'Banco Galicia'],
    ['payables', /^Por pagar/, 'Molinos'],
    ['receivables', /^Vencido 1 a 30/, 'Impagos que vencen'],
    ['month', /: Ingresos/, 'Ingresos menos egresos'],
    ['customers', /ranking completo/, 'Ventas por cliente'],
    ['balances', /^Saldos de proveedores/, 'Molinos'],
    ['production-orders', /^Pan lactal/, 'Total'],
  ];
  for (const [name, figure, expectedText] of journeys) {
    await phone.pressButton(figure);
    await phone.expectText(expectedText);
    await phone.saveScreenshot(`dashboard-${name}`);
    await phone.pressButton('Volver');
  }
});
