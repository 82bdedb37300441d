import path from 'node:path';

import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';

import type {Organization} from '../../../dev/server/accounts';
import {buildConnections} from '../../../dev/server/channels';
import {sampleDirectory} from '../../../dev/server/LocalServer';
import {
  chooseOption,
  fillField,
  openModule,
  openTab,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {connectChannel, getSimulators, linkChat} from '../../../test/support/channels';
import {CODE_PATTERN} from '../../../test/support/mail';
import {createTestMember, createTestOrganization} from '../../../test/support/organization';
import {translateErrorCode} from '../../utils/i18n';

const supplier = {senderId: 'ventas@envases.example', senderName: 'Envases'};
const employeeChat = {senderId: '5491155550123', senderName: 'Julián'};

beforeEach(() => jest.mocked(Linking.openURL).mockClear());

async function openChannelList(organization: Organization) {
  await renderApp(organization.admin);
  await openModule('Administración');
  await pressButton('Canales de facturas');
}

async function openChatLinks(member: {email: string}) {
  await renderApp(member);
  await openTab('Ajustes');
  await pressButton('Chat para recibos de sueldo');
}

async function openInboxWithMail(content: {text?: string; filePath?: string}) {
  const organization = await createTestOrganization();
  const channel = await connectChannel(organization, 'email');
  await getSimulators().deliverMessage(channel, {...supplier, ...content});
  await waitFor(async () =>
    expect((await organization.admin.api.get('/documents', {})).items).toHaveLength(1),
  );
  await renderApp(organization.admin);
  await openModule('Facturas recibidas');
}

function waitForOpenedUrl() {
  return waitFor(() => jest.mocked(Linking.openURL).mock.calls[0][0]);
}

test('a wrong mailbox password is explained, and the corrected form connects', async () => {
  const {settings, credentials} = buildConnections().email;
  await openChannelList(await createTestOrganization());
  await chooseOption('Conectar un canal', /Correo/);
  await fillField('Usuario de la casilla', settings.username);
  await fillField('Servidor IMAP', settings.host);
  await fillField('Contraseña de la casilla', 'equivocada');
  await pressButton('Conectar');
  await screen.findByText(/rechazó la contraseña/);

  await fillField('Contraseña de la casilla', credentials.password);
  await pressButton('Conectar');
  await pressButton('Probar');

  expect(await screen.findByText('La conexión funciona')).toBeOnTheScreen();
});

test('a new channel asks only for the values of its own kind', async () => {
  await openChannelList(await createTestOrganization());
  await chooseOption('Conectar un canal', /Mercado Libre/);

  await pressButton('Conectar');

  expect(await screen.findAllByText(translateErrorCode('required'))).toHaveLength(2);
});

test('Mercado Libre becomes active once it is authorized in the browser', async () => {
  const {settings, credentials} = buildConnections().marketplace;
  await openChannelList(await createTestOrganization());
  await chooseOption('Conectar un canal', /Mercado Libre/);
  await fillField('App ID', settings.client_id);
  await fillField('Clave secreta', credentials.client_secret);
  await pressButton('Conectar');
  await pressButton('Autorizar en Mercado Libre');

  await fetch(await waitForOpenedUrl());

  expect(await screen.findByText('Activo')).toBeOnTheScreen();
});

test('editing a channel keeps the credentials that are left empty', async () => {
  const organization = await createTestOrganization();
  const {id} = await connectChannel(organization, 'whatsapp');
  await openChannelList(organization);
  await pressButton(/WhatsApp/);
  await pressButton('Editar');

  await fillField('Plantilla de los recibos de sueldo', 'recibo_mensual');
  await pressButton('Guardar');

  await screen.findByText('Webhook en Meta');
  expect(await organization.admin.api.get('/channels/{id}', {path: {id}})).toMatchObject({
    status: 'active',
    settings: {template_name: 'recibo_mensual'},
  });
});

test('a channel can be paused and resumed', async () => {
  const organization = await createTestOrganization();
  await connectChannel(organization, 'telegram');
  await openChannelList(organization);
  await pressButton(/Telegram/);

  await pressButton('Pausar');
  await screen.findByText('Pausado');
  await pressButton('Reanudar');

  expect(await screen.findByText('Activo')).toBeOnTheScreen();
});

test('a removed channel leaves the list', async () => {
  const organization = await createTestOrganization();
  await connectChannel(organization, 'telegram');
  await openChannelList(organization);
  await pressButton(/Telegram/);

  await pressButton('Quitar el canal');
  await pressButton('Quitar');

  expect(await screen.findByText('Todavía no hay canales')).toBeOnTheScreen();
});

test('the review screen shows the channel and the sender', async () => {
  await openInboxWithMail({filePath: path.join(sampleDirectory, 'factura-envases.pdf')});

  await pressButton(/Envases del Plata/);

  expect(await screen.findByText(/^Correo · Envases \(ventas@envases.example\)/)).toBeOnTheScreen();
});

test('a mail with only a link shows in the inbox with its reason', async () => {
  await openInboxWithMail({text: 'Descargala en https://envases.example/f/7731'});

  expect(
    await screen.findByText('El mensaje no trae la factura, solo un enlace.'),
  ).toBeOnTheScreen();
});

test('an employee links Telegram by its deep link', async () => {
  const organization = await createTestOrganization();
  const channel = await connectChannel(organization, 'telegram');
  await openChatLinks(await createTestMember(organization, 'employee'));
  await pressButton('Vincular Telegram');
  await pressButton('Abrir Telegram');
  const [botUrl, payload] = (await waitForOpenedUrl()).split('?start=');

  await getSimulators().deliverMessage(channel, {...employeeChat, text: `/start ${payload}`});

  expect(botUrl).toBe(`https://t.me/${channel.account.slice(1)}`);
  expect(await screen.findByText('Vinculado')).toBeOnTheScreen();
});

test('an employee links WhatsApp by typing the code', async () => {
  const organization = await createTestOrganization();
  const channel = await connectChannel(organization, 'whatsapp');
  await openChatLinks(await createTestMember(organization, 'employee'));
  await pressButton('Vincular WhatsApp');
  const code = (await screen.findByText(CODE_PATTERN)).props.children;

  await getSimulators().deliverMessage(channel, {...employeeChat, text: code});

  expect(await screen.findByText('Julián (+5491155550123)')).toBeOnTheScreen();
});

test('an employee unlinks a chat', async () => {
  const organization = await createTestOrganization();
  const employee = await createTestMember(organization, 'employee');
  await linkChat(await connectChannel(organization, 'whatsapp'), employee);
  await openChatLinks(employee);

  await pressButton('Desvincular WhatsApp');
  await pressButton('Desvincular');

  expect(await screen.findByText('Sin vincular')).toBeOnTheScreen();
});
