import {demoLogins} from '../../dev/demo/organizations';
import {TEST_PASSWORD} from '../../dev/server/accounts';
import {Phone, test} from './Phone';

test('an administrator invites a user and deactivates them', async ({phone}) => {
  await phone.signIn('administrator');
  await phone.openModule('Administración');
  await phone.saveScreenshot('admin');
  await phone.pressButton('Usuarios');
  await phone.expectText('Invitación pendiente');
  await phone.saveScreenshot('users');

  await phone.pressButton('Nuevo usuario');
  await phone.fillField('Nombre y apellido', 'Ana Paz');
  await phone.fillField('Correo electrónico', 'ana@laespiga.example');
  await phone.pressButton(/^Rol$/);
  await phone.saveScreenshot('role-picker');
  await phone.pressButton('Vendedor');
  await phone.saveScreenshot('user-form');
  await phone.pressButton('Crear e invitar');
  await phone.expectText(/^[A-Z2-9]{5}-[A-Z2-9]{5}$/);
  await phone.saveScreenshot('invitation-code');

  await phone.pressButton('Listo');
  await phone.pressButton('Ana Paz');
  await phone.saveScreenshot('user');
  await phone.pressButton('Desactivar');
  await phone.expectText('pierde el acceso');
  await phone.pressButton('Desactivar');
  await phone.expectText('Reactivar');
});

test('an administrator reads a role and its history on a small phone', async ({phone}) => {
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.signIn('administrator');
  await phone.openModule('Administración');
  await phone.pressButton('Roles y permisos');
  await phone.saveScreenshot('roles');
  await phone.pressButton('Jefatura de reparto');
  await phone.saveScreenshot('role');
  await phone.pressButton('Editar');
  await phone.saveScreenshot('role-form');
  await phone.pressButton('Volver');

  await phone.pressButton('Ver historial');
  await phone.saveScreenshot('record-history');
  await phone.pressButton('modificó el rol');

  await phone.expectText('Cobros: Ver los cobros de todos');
  await phone.saveScreenshot('audit-event');
});

test('an administrator filters the audit log on a small phone', async ({phone}) => {
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.signIn('administrator');
  await phone.openModule('Administración');
  await phone.pressButton('Auditoría');
  await phone.saveScreenshot('audit-log');

  await phone.pressButton('Tipo de registro');
  await phone.pressButton(/^Comprobante$/);
  await phone.pressButton('el comprobante');

  await phone.expectText('Datos en ese momento');
  await phone.saveScreenshot('audit-event-creation');
});

test('a new administrator follows the first steps', async ({phone}) => {
  await phone.fillField('Correo electrónico', 'admin@tresacequias.example');
  await phone.fillField('Contraseña', TEST_PASSWORD);
  await phone.pressButton('Ingresar');
  await phone.expectText('Primeros pasos');
  await phone.saveScreenshot('first-steps');

  await phone.pressButton('Completá el domicilio');
  await phone.saveScreenshot('companies');
  await phone.pressButton('Falta el domicilio');
  await phone.pressButton('Editar');
  await phone.fillField('Domicilio', 'Ruta 60 km 12, Maipú');
  await phone.saveScreenshot('company-form');
  await phone.pressButton('Guardar');

  await phone.expectText('Ruta 60 km 12, Maipú');
  await phone.saveScreenshot('company');
});

test('a notification opens its invoice', async ({phone}) => {
  await phone.signIn('administrator');
  await phone.saveScreenshot('home-administrator');
  await phone.pressButton('Notificaciones, sin leer');
  await phone.saveScreenshot('notifications');

  await phone.pressButton('Factura nueva para revisar');

  await phone.pressButton('Ver historial');
  await phone.expectText('Hornero leyó la factura recibida');
});

test('a device signed out from another one returns to the sign-in screen', async ({
  phone,
  browser,
}) => {
  const lostPhone = new Phone(await browser.newPage());
  await phone.signIn('administrator');
  await phone.openTab('Ajustes');
  await phone.saveScreenshot('settings');
  await phone.pressButton('Cambiar contraseña');
  await phone.saveScreenshot('change-password');
  await phone.pressButton('Volver');
  await lostPhone.page.goto(phone.page.url());
  await lostPhone.signIn('administrator');

  await phone.pressButton('Dispositivos activos');
  await phone.saveScreenshot('devices');
  await phone.pressButton('Cerrar sesión en Vista previa');
  await phone.pressButton(/^Cerrar sesión$/);

  await lostPhone.expectText('Tu sesión terminó');
  await lostPhone.page.close();
});

test('a forgotten password asks for the mailed code', async ({phone}) => {
  await phone.fillField('Correo electrónico', demoLogins.employee.email);
  await phone.saveScreenshot('sign-in');
  await phone.pressButton('Olvidé mi contraseña');
  await phone.saveScreenshot('forgot-password');

  await phone.pressButton('Enviarme un código');

  await phone.expectText('vence en una hora');
  await phone.saveScreenshot('reset-password');
});
