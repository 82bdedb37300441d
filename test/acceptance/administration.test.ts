import {screen, within} from '@testing-library/react-native';

import {
  chooseOption,
  fillField,
  launchApp,
  openModule,
  pressButton,
  renderApp,
} from '../support/app';
import {CODE_PATTERN} from '../support/mail';
import {createTestOrganization} from '../support/organization';

function listTileTitles() {
  const grid = screen.queryByLabelText('Módulos');
  return grid
    ? within(grid)
        .getAllByRole('button')
        .map(tile => tile.props.accessibilityLabel)
    : [];
}

test('check 1: a user created with the Seller role sees only the modules of that role', async () => {
  const expectedTileTitles = ['Pedidos', 'Clientes', 'Rendición de gastos'];
  const {admin} = await createTestOrganization();
  const email = `vendedora.${admin.email}`;
  const adminDevice = await renderApp(admin);
  expect(listTileTitles()).toContain('Administración');

  await openModule('Administración');
  await pressButton('Usuarios');
  await pressButton('Nuevo usuario');
  await fillField('Nombre y apellido', 'Ana Paz');
  await fillField('Correo electrónico', email);
  await chooseOption('Rol', 'Vendedor');
  await pressButton('Crear e invitar');
  await pressButton('Compartir el código');
  const [code] = adminDevice.shareSheet.texts[0].match(CODE_PATTERN)!;
  screen.unmount();

  await launchApp();
  await pressButton('Tengo un código de invitación');
  await fillField('Código de invitación', code);
  await fillField('Correo electrónico', email);
  await fillField('Contraseña', 'una clave nueva');
  await pressButton('Aceptar e ingresar');
  await screen.findByText('Hola, Ana');

  expect(listTileTitles()).toEqual(expectedTileTitles);
});
