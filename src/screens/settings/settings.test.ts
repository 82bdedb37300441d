import {screen} from '@testing-library/react-native';

import {TEST_PASSWORD} from '../../../dev/server/accounts';
import {fillField, openTab, pressButton, renderApp} from '../../../test/support/app';
import {createTestOrganization} from '../../../test/support/organization';

async function openSetting(title: string) {
  const {admin} = await createTestOrganization();
  await renderApp(admin);
  await openTab('Ajustes');
  await pressButton(title);
  return admin;
}

test('a changed password signs in', async () => {
  const {api, email} = await openSetting('Cambiar contraseña');

  await fillField('Contraseña actual', TEST_PASSWORD);
  await fillField('Contraseña nueva', 'una clave nueva');
  await fillField('Repetí la contraseña nueva', 'una clave nueva');
  await pressButton('Guardar');
  await screen.findByText('Cambiaste tu contraseña');

  const login = await api.post('/auth/login', {body: {email, password: 'una clave nueva'}});
  expect(login.user.email).toBe(email);
});

test('signing another device out ends its session', async () => {
  const otherDevice = await openSetting('Dispositivos activos');

  await pressButton('Cerrar sesión en Dispositivo sin nombre');
  await screen.findByText(/Pierde el acceso/);
  await pressButton('Cerrar sesión');
  await screen.findByText('Sesión cerrada');

  await expect(otherDevice.api.get('/session', {})).rejects.toMatchObject({status: 401});
});
