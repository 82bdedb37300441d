import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {CODE_PATTERN} from '../../../test/support/mail';
import {
  createSecondCompany,
  createTestMember,
  createTestOrganization,
} from '../../../test/support/organization';

async function openSection(member: {email: string}, title: string) {
  await renderApp(member);
  await openModule('Administración');
  await pressButton(title);
}

async function openSeller() {
  const organization = await createTestOrganization();
  await createSecondCompany(organization);
  const seller = await createTestMember(organization, 'seller');
  await openSection(organization.admin, 'Usuarios');
  await pressButton('Julián Sosa');
  return seller;
}

async function toggleCheckbox(name: string) {
  fireEvent.press(await screen.findByRole('checkbox', {name}));
}

test('editing a user changes their role and companies', async () => {
  const seller = await openSeller();

  await pressButton('Editar');
  await toggleCheckbox('Distribuidora Espiga Sur S.R.L.');
  await chooseOption('Rol', 'Repartidor');
  await pressButton('Guardar');
  await screen.findByRole('button', {name: 'Desactivar'});

  const [membership] = (await seller.api.get('/session', {})).memberships;
  expect([membership.role_key, membership.companies.length]).toEqual(['driver', 2]);
});

test('deactivating a user ends their requests', async () => {
  const seller = await openSeller();

  await pressButton('Desactivar');
  await screen.findByText(/pierde el acceso/);
  await pressButton('Desactivar');
  await screen.findByText('Desactivado');

  await expect(seller.api.get('/customers', {})).rejects.toMatchObject({code: 'no_membership'});
});

test('the reset code that an administrator sees sets a new password', async () => {
  const {api, email} = await openSeller();

  await pressButton('Restablecer contraseña');
  await pressButton('Generar código');
  const code = (await screen.findByText(CODE_PATTERN)).props.children;
  await api.post('/auth/reset-password', {body: {email, code, password: 'una clave nueva'}});

  const login = await api.post('/auth/login', {body: {email, password: 'una clave nueva'}});
  expect(login.user.email).toBe(email);
});

test('a duplicated role starts from the permissions of its source', async () => {
  const {admin} = await createTestOrganization();
  await openSection(admin, 'Roles y permisos');
  await pressButton('Recursos humanos');

  await pressButton('Duplicar');
  await toggleCheckbox('Ver, subir y enviar recibos de sueldo');
  await toggleCheckbox('Rendir sus propios gastos');
  await pressButton('Guardar');
  await screen.findByText('Recursos humanos (copia)');

  const [copy] = (await admin.api.get('/roles', {query: {search: 'copia'}})).items;
  expect(copy.permissions).toEqual(['hr.view', 'hr.manage', 'expenses.create']);
});

test('a deleted role leaves the list', async () => {
  await openSection((await createTestOrganization()).admin, 'Roles y permisos');
  await pressButton('Operario');

  await pressButton('Eliminar');
  await screen.findByText('Eliminar Operario');
  await pressButton('Eliminar');
  await screen.findByRole('button', {name: 'Nuevo rol'});

  await waitFor(() => expect(screen.queryByText('Operario')).toBeNull());
});

test('a new company appears in the switcher', async () => {
  await openSection((await createTestOrganization()).admin, 'Empresas');

  await pressButton('Nueva empresa');
  await fillField('Razón social', 'Espiga Sur S.R.L.');
  await fillField('CUIT', '30717654338');
  await pressButton('Guardar');
  await pressButton(/Cambiar de organización/);

  expect(await screen.findByRole('button', {name: 'Espiga Sur S.R.L.'})).toBeOnTheScreen();
});

test('the company list searches by name', async () => {
  const organization = await createTestOrganization();
  await createSecondCompany(organization);
  await openSection(organization.admin, 'Empresas');
  await screen.findByText('Distribuidora Espiga Sur S.R.L.');

  await fillField('Buscar', 'panificados');

  await waitFor(() => {
    expect(screen.getByText('30-71654321-4')).toBeVisible();
    expect(screen.queryByText('Distribuidora Espiga Sur S.R.L.')).toBeNull();
  });
});

test('a 403 refreshes the permissions and hides the action', async () => {
  const organization = await createTestOrganization();
  const {api} = organization.admin;
  const manager = await createTestMember(organization, 'administrator');
  const role = await api.post('/roles', {body: {name: 'Altas', permissions: ['users.manage']}});
  await openSection(manager, 'Roles y permisos');
  await pressButton('Operario');
  await pressButton('Eliminar');
  await screen.findByText('Eliminar Operario');

  await api.patch('/users/{id}', {path: {id: manager.id}, body: {role_id: role.id}});
  await pressButton('Eliminar');

  expect(await screen.findByText('Tu rol no tiene permiso para esto.')).toBeVisible();
  await waitFor(() => {
    expect(screen.getByText('Cargar partes diarios')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Eliminar'})).toBeNull();
  });
});

test('a completed first step leaves the checklist', async () => {
  await renderApp((await createTestOrganization()).admin);

  await pressButton('Completá el domicilio de tu empresa');
  await pressButton('Falta el domicilio');
  await pressButton('Editar');
  await fillField('Domicilio', 'Av. San Martín 2450');
  await pressButton('Guardar');
  await screen.findByRole('button', {name: 'Editar'});
  await pressButton('Volver');
  await pressButton('Volver');

  expect(await screen.findByText(/^1 de \d$/)).toBeVisible();
  expect(screen.queryByText('Completá el domicilio de tu empresa')).toBeNull();
});
