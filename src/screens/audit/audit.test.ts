import {screen, waitFor} from '@testing-library/react-native';

import {chooseOption, openModule, pressButton, renderApp} from '../../../test/support/app';
import {createTestMember, createTestOrganization} from '../../../test/support/organization';

const creation = 'Marta Quiroga creó el proveedor Molinos del Salado';
const update = 'Julián Sosa modificó el proveedor Molinos del Salado';

async function renderAppWithEditedSupplier() {
  const organization = await createTestOrganization();
  const accountant = await createTestMember(organization, 'accountant');
  const {id} = await organization.admin.api.post('/suppliers', {
    body: {company_id: organization.companyId, name: 'Molinos del Salado', tax_id: '30712345671'},
  });
  await accountant.api.patch('/suppliers/{id}', {path: {id}, body: {payment_term_days: 30}});
  await renderApp(organization.admin);
}

async function openAuditLog() {
  await renderAppWithEditedSupplier();
  await openModule('Administración');
  await pressButton('Auditoría');
}

function expectSentences(expected: string[]) {
  return waitFor(() => {
    const rows = screen.getAllByText(/^(Marta Quiroga|Julián Sosa|Hornero) /);
    expect(rows.map(row => row.props.children)).toEqual(expected);
  });
}

test('a record links to its history, where an event shows the values before and after', async () => {
  await renderAppWithEditedSupplier();
  await openModule('Proveedores');
  await pressButton('Molinos del Salado');

  await pressButton('Ver historial');
  await expectSentences([update, creation]);
  await pressButton(update);

  expect(await screen.findByText('Plazo de pago (días)')).toBeVisible();
  expect(screen.getByLabelText('Antes: 0')).toBeVisible();
  expect(screen.getByLabelText('Después: 30')).toBeVisible();
});

test('the log filters by record type and user together', async () => {
  await openAuditLog();

  await chooseOption(/^Tipo de registro: /, 'Proveedor');
  await chooseOption(/^Usuario: /, 'Julián Sosa');

  await expectSentences([update]);
});

test('the log lists sign-ins with their device', async () => {
  await openAuditLog();

  await chooseOption(/^Acción: /, 'Inicio de sesión');

  await expectSentences([
    'Marta Quiroga inició sesión desde Teléfono de prueba',
    'Julián Sosa inició sesión desde un dispositivo sin nombre',
    'Marta Quiroga inició sesión desde un dispositivo sin nombre',
  ]);
});
