import {screen} from '@testing-library/react-native';

import {createFakeDevice} from '../../../test/fakes/device';
import {
  chooseOption,
  fillField,
  launchApp,
  openModule,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  submitSignIn,
} from '../../../test/support/app';
import {FaultyProxy} from '../../../test/support/FaultyProxy';
import {readMailedCode} from '../../../test/support/mail';
import {createTestOrganization} from '../../../test/support/organization';

test('tells an unknown account that its organization must create it', async () => {
  await launchApp();

  await submitSignIn('nadie@example.com');

  expect(await screen.findByText(/Pedile a tu organización que la cree/)).toBeVisible();
});

test('reports a wrong password', async () => {
  const {admin} = await createTestOrganization();
  await launchApp();

  await submitSignIn(admin.email, 'incorrecta');

  expect(await screen.findByText('La contraseña no es correcta.')).toBeVisible();
});

test('asks to retry when the server cannot be reached', async () => {
  const proxy = new FaultyProxy();
  await launchApp(await createFakeDevice(await proxy.start()));
  proxy.loseNextResponse(/login/);

  await submitSignIn('alguien@example.com');

  expect(await screen.findByText(/Revisá tu conexión y reintentá/)).toBeVisible();
});

test('an invitation code signs a new user in', async () => {
  const {admin, companyId} = await createTestOrganization();
  const [role] = (await admin.api.get('/roles', {})).items;
  const user = await admin.api.post('/users', {
    body: {
      email: `invitada.${admin.email}`,
      full_name: 'Ana Paz',
      role_id: role.id,
      company_ids: [companyId],
    },
  });
  await launchApp();

  await pressButton('Tengo un código de invitación');
  await fillField('Código de invitación', user.invitation_code!.toLowerCase());
  await fillField('Correo electrónico', user.email);
  await fillField('Contraseña', 'una clave nueva');
  await pressButton('Aceptar e ingresar');

  expect(await screen.findByText('Hola, Ana')).toBeVisible();
});

test('a mailed code replaces a forgotten password and signs in', async () => {
  const {admin} = await createTestOrganization();
  await launchApp();
  await fillField('Correo electrónico', admin.email);

  await pressButton('Olvidé mi contraseña');
  await pressButton('Enviarme un código');
  await fillField(
    'Código de recuperación',
    await readMailedCode(admin.email, 'recuperar la contraseña'),
  );
  await fillField('Contraseña nueva', 'una clave nueva');
  await pressButton('Guardar e ingresar');

  expect(await screen.findByText('Hola, Marta')).toBeVisible();
});

test('concurrent requests with an expired token share one refresh', async () => {
  const proxy = new FaultyProxy();
  const device = await renderApp(
    (await createTestOrganization()).admin,
    await createFakeDevice(await proxy.start()),
  );
  device.tokenStore.tokens = {...device.tokenStore.tokens!, accessToken: 'expired'};

  await restartApp(device);
  await openModule('Proveedores');
  await screen.findByText('Todavía no hay proveedores');

  expect(proxy.requests.filter(request => request === 'POST /auth/refresh')).toHaveLength(1);
});

test('signing out erases the tokens and the cached data', async () => {
  const device = await renderApp((await createTestOrganization()).admin);

  await openTab('Ajustes');
  await pressButton('Cerrar sesión');
  await pressButton('Cerrar sesión');
  await screen.findByRole('button', {name: 'Ingresar'});

  expect(device.tokenStore.tokens).toBeNull();
  expect(await device.database.execute('SELECT * FROM cached_queries')).toEqual([]);
});

test('the chosen language survives a restart', async () => {
  const device = await renderApp((await createTestOrganization()).admin);
  await openTab('Ajustes');
  await chooseOption('Idioma', 'English');
  await screen.findByText('Language');

  screen.unmount();
  await launchApp(device);

  expect(await screen.findByText('Hello, Marta')).toBeVisible();
});
