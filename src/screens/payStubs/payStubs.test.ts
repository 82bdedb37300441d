import {fireEvent, screen, waitFor} from '@testing-library/react-native';

import {signLatestStub} from '../../../dev/demo/hr';
import type {Organization} from '../../../dev/server/accounts';
import {
  chooseOption,
  fillField,
  openModule,
  pressButton,
  renderApp,
} from '../../../test/support/app';
import {connectChannel, linkChat} from '../../../test/support/channels';
import {
  createSentStub,
  createTestEmployee,
  openAsOfficer,
  readPdfText,
} from '../../../test/support/hr';
import {createTestMember, createTestOrganization} from '../../../test/support/organization';

async function openSignatureForm() {
  const device = await renderApp((await createSentStub()).member);
  await openModule('Mis recibos');
  await pressButton('Marzo de 2026');
  await pressButton('Firmar');
  return device;
}

async function submitUpload(organization: Organization, fileName: string, data?: Buffer) {
  const device = await openAsOfficer(organization, 'Recibos de sueldo');
  device.filePicker.addNextFile(fileName, data);
  await chooseOption('Subir recibos', 'Elegir PDF');
  await screen.findByText(fileName);
  await pressButton('Subir y revisar');
}

test('a cleared signature is refused', async () => {
  const device = await openSignatureForm();
  device.filePicker.addNextFile('firma.png');
  await pressButton('Trazar firma');
  await pressButton('Borrar la firma');

  await pressButton('Firmar en conformidad');

  expect(await screen.findByText('Dibujá tu firma antes de confirmar.')).toBeVisible();
});

test('the copy signed in disagreement carries the comment', async () => {
  const device = await openSignatureForm();
  fireEvent.press(await screen.findByRole('radio', {name: 'En disconformidad'}));
  await fillField('¿Con qué no estás de acuerdo?', 'Faltan horas extra');
  device.filePicker.addNextFile('firma.png');
  await pressButton('Trazar firma');

  await pressButton('Firmar en disconformidad');
  await screen.findByText('Recibo firmado');
  await pressButton('Guardar o compartir');

  await waitFor(() => expect(device.shareSheet.files).toHaveLength(1));
  expect(readPdfText(Buffer.from(device.shareSheet.files[0].data))).toContain('Faltan horas extra');
});

test('a stub is marked when its signer is no longer the employee’s user', async () => {
  const {organization, member} = await createSentStub();
  await signLatestStub(member);
  const {api} = organization.admin;
  const newMember = await createTestMember(organization, 'employee');
  const [{id}] = (await api.get('/employees', {})).items;
  await api.patch('/employees/{id}', {path: {id}, body: {user_id: newMember.id}});

  await renderApp(newMember);
  await openModule('Mis recibos');

  expect(await screen.findByText('Lo firmó otro usuario')).toBeVisible();
});

test('an upload cannot be confirmed until its unmatched page is assigned', async () => {
  const organization = await createTestOrganization();
  await createTestEmployee(organization, {full_name: 'Gustavo Ferreyra', doc_number: '33210987'});
  await createTestEmployee(organization, {full_name: 'Mariela Ojeda', doc_number: '11222333'});
  await submitUpload(organization, 'sueldos-distribuidora.pdf');
  expect(await screen.findByRole('button', {name: 'Confirmar (1)'})).toBeDisabled();

  await chooseOption('Asignar: Página 2', 'Mariela Ojeda');
  await screen.findByText(/tiene el CUIL o DNI de otra persona/);
  await pressButton('Asignar');

  expect(await screen.findByRole('button', {name: 'Confirmar (2)'})).toBeEnabled();
});

test('an upload names the file that cannot be read', async () => {
  await submitUpload(await createTestOrganization(), 'roto.pdf', Buffer.from('%PDF-1.4\n'));

  expect(await screen.findByText(/^roto.pdf: El archivo está dañado/)).toBeVisible();
});

test('the board resends a stub once its employee has linked a chat', async () => {
  const {organization, member} = await createSentStub();
  const chat = await linkChat(await connectChannel(organization, 'telegram'), member);
  await openAsOfficer(organization, 'Recibos de sueldo');

  await chooseOption('Más acciones', /^Reenviar los que/);
  await pressButton('Reenviar');

  await screen.findByText('Enviado');
  expect(await chat.listDocuments()).toMatchObject([{fileName: 'recibo-2026-03.pdf'}]);
});

test('the board reminds those who have not signed', async () => {
  const {organization, member} = await createSentStub();
  await openAsOfficer(organization, 'Recibos de sueldo');
  await screen.findByText('Enviados: 1 · Firmados: 0 · Pendientes: 1');

  await chooseOption('Más acciones', /^Recordar a quienes/);
  await pressButton('Recordar');

  await screen.findByText('Recordatorios enviados: 1');
  expect((await member.api.get('/notifications', {})).items[0].kind).toBe('pay_stub_reminder');
});
