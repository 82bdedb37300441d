import {createTestProduct} from '../support/catalog';
import {createTestOrganization} from '../support/organization';
import {type Phone, test} from './Phone';

async function openDemoDashboard(phone: Phone): Promise<void> {
  await phone.signIn('administrator');
  await phone.openTab('Tablero');
  await phone.expectText('Disponible hoy');
}

test('the owner reads the dashboard in each currency', async ({phone, page}) => {
  await openDemoDashboard(phone);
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
  await openDemoDashboard(phone);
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

test('the production card opens the products that it has no room for', async ({phone}) => {
  const organization = await createTestOrganization();
  const {api, email} = organization.admin;
  const flour = await createTestProduct(organization, 'Harina');
  const producedQuantities = {
    Alfajor: '500',
    Budín: '420',
    Chipá: '310',
    Grisín: '250',
    Prepizza: '90',
    Vainilla: '40',
  };
  for (const [name, qty] of Object.entries(producedQuantities)) {
    const product = await createTestProduct(organization, name, {base_unit: 'u'});
    const recipe = await api.post('/recipes', {
      body: {product_id: product.id, yield: '10', lines: [{product_id: flour.id, qty: '1'}]},
    });
    const order = await api.post('/production-orders', {
      body: {recipe_id: recipe.id, target_qty: '500'},
    });
    await api.post('/production-reports', {body: {order_id: order.id, qty, date: order.date}});
  }
  await phone.signInWithEmail(email);
  await phone.openTab('Tablero');

  await phone.pressButton('Ver todos los productos');

  await phone.expectText('Vainilla');
  await phone.saveScreenshot('dashboard-production-list');
});
