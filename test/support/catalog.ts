import type {Organization} from '../../dev/server/accounts';
import type {Schemas} from '../../src/api/types';

/** Creates a product in kg with the presentation "Bolsa" of 25 kg, unless fields say otherwise. */
export function createTestProduct(
  {admin, companyId}: Organization,
  name: string,
  fields: Partial<Schemas['ProductCreation']> = {},
) {
  return admin.api.post('/products', {
    body: {
      company_id: companyId,
      name,
      base_unit: 'kg',
      presentations: [{name: 'Bolsa', factor: '25'}],
      ...fields,
    },
  });
}

/** Creates the list "Mayorista" and, for each entry of pricesByName, a product with that price. */
export async function createTestPriceList(
  organization: Organization,
  pricesByName: Record<string, string>,
) {
  const {api} = organization.admin;
  const list = await api.post('/price-lists', {
    body: {company_id: organization.companyId, name: 'Mayorista', currency: 'ARS'},
  });
  const items: Schemas['PriceItem'][] = [];
  for (const [name, price] of Object.entries(pricesByName)) {
    const {presentations} = await createTestProduct(organization, name);
    items.push(
      await api.post('/price-items', {
        body: {list_id: list.id, presentation_id: presentations[0].id, price},
      }),
    );
  }
  return {list, items};
}

/** Creates 100 kg of flour, a recipe in which 5 kg make 10 loaves, and an order for 500. */
export async function createTestProductionOrder(organization: Organization) {
  const {api} = organization.admin;
  const flour = await createTestProduct(organization, 'Harina', {opening_stock: {qty: '100'}});
  const bread = await createTestProduct(organization, 'Pan', {base_unit: 'u'});
  const recipe = await api.post('/recipes', {
    body: {product_id: bread.id, yield: '10', lines: [{product_id: flour.id, qty: '5'}]},
  });
  return api.post('/production-orders', {body: {recipe_id: recipe.id, target_qty: '500'}});
}
