import {buildConnections} from '../../dev/server/channels';
import {type Phone, test} from './Phone';

async function openChannelList(phone: Phone) {
  await phone.signIn('administrator');
  await phone.openModule('Administración');
  await phone.pressButton('Canales de facturas');
  await phone.expectText('facturas@laespiga.example');
}

test('an administrator tests and edits WhatsApp on a small phone', async ({phone}) => {
  await openChannelList(phone);
  await phone.saveScreenshot('channels');
  await phone.page.setViewportSize({width: 360, height: 640});
  await phone.pressButton('WhatsApp');
  await phone.expectText('Token de verificación');
  await phone.saveScreenshot('channel-whatsapp');
  await phone.pressButton('Editar');
  await phone.getField('Clave secreta de la app').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('channel-form-whatsapp');
  await phone.pressButton('Guardar');
  await phone.pressButton('Probar');
  await phone.expectText('La conexión funciona');
});

test('an administrator corrects a Mercado Libre secret and authorizes it', async ({phone}) => {
  const {settings, credentials} = buildConnections().marketplace;
  await openChannelList(phone);
  await phone.pressButton('Conectar un canal');
  await phone.saveScreenshot('channel-kinds');
  await phone.pressButton('compras y comisiones');
  await phone.saveScreenshot('channel-form');
  await phone.fillField('App ID', settings.client_id);
  await phone.fillField('Clave secreta', 'equivocada');
  await phone.pressButton(/^Conectar$/);
  await phone.pressButton('Autorizar en Mercado Libre');
  await phone.expectText('Último error');
  await phone.saveScreenshot('channel-error');

  await phone.pressButton('Editar');
  await phone.fillField('Clave secreta', credentials.client_secret);
  await phone.pressButton('Guardar');
  await phone.pressButton('Autorizar en Mercado Libre');
  await phone.expectText('Autorizar de nuevo');
});

test('an accountant sees who mailed each document', async ({phone}) => {
  await phone.signIn('accountant');
  await phone.openModule('Facturas recibidas');
  await phone.expectText('solo un enlace');
  await phone.saveScreenshot('inbox-channels');
  await phone.pressButton('ventas@envasesdelplata.example');
  await phone.expectText('Correo · Envases del Plata');
  await phone.saveScreenshot('review-mailed');
  await phone.pressButton('Volver');
  await phone.pressButton('Gas del Oeste');
  await phone.expectText('Podés cargar los datos a mano');
  await phone.saveScreenshot('review-link-only');
});

test('an employee asks for a link code', async ({phone}) => {
  await phone.signIn('employee');
  await phone.openTab('Ajustes');
  await phone.pressButton('Chat para recibos de sueldo');
  await phone.pressButton('Vincular Telegram');
  await phone.expectText('@laespiga_bot');
  await phone.saveScreenshot('chat-link');
});
