import {screen} from '@testing-library/react-native';

import {addMember, type Organization} from '../../dev/server/accounts';
import {openModule, pressButton, renderApp} from '../support/app';
import {createTestOrganization} from '../support/organization';

function createSupplier({admin, companyId}: Organization, name: string) {
  return admin.api.post('/suppliers', {body: {company_id: companyId, name, tax_id: '30712345671'}});
}

test('check 11: switching organization changes the data without a sign-in, and is audited', async () => {
  const bakery = await createTestOrganization();
  const winery = await createTestOrganization({name: 'Bodega', companyName: 'Tres Acequias S.A.'});
  await createSupplier(bakery, 'Molinos del Salado');
  await createSupplier(winery, 'Cristalería Andina');
  await addMember(winery, 'accountant', bakery.admin);
  await renderApp(bakery.admin);

  await pressButton(/Cambiar de organización/);
  await pressButton('Tres Acequias S.A.');
  await screen.findByLabelText(/Tres Acequias S.A.. Cambiar/);
  await openModule('Proveedores');

  expect(await screen.findByText('Cristalería Andina')).toBeVisible();
  expect(screen.queryByText('Molinos del Salado')).toBeNull();
  const events = await winery.admin.api.get('/audit-events', {query: {action: 'session.switch'}});
  expect(events.items.map(event => event.user_id)).toEqual([bakery.admin.id]);
});
