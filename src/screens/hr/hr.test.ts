import {screen, waitFor} from '@testing-library/react-native';

import {getPastDate} from '../../../dev/demo/organizations';
import {uploadSample} from '../../../dev/server/accounts';
import {chooseOption, fillField, pickDate, pressButton, selectTab} from '../../../test/support/app';
import {createTestEmployee, openAsOfficer} from '../../../test/support/hr';
import {createTestOrganization} from '../../../test/support/organization';
import {createTestRegister, getRegisterBalance} from '../../../test/support/treasury';

async function openEmployeeFile() {
  const organization = await createTestOrganization();
  await createTestEmployee(organization);
  const register = await createTestRegister(organization, '1000');
  const device = await openAsOfficer(organization, 'Legajos');
  await pressButton('Ramón Villalba');
  return {organization, register, device};
}

async function submitEmployeeForm(docNumber: string) {
  await openAsOfficer(await createTestOrganization(), 'Legajos');
  await pressButton('Nuevo legajo');
  await fillField('Nombre y apellido', 'Ana Ruiz');
  await fillField('CUIL o DNI', docNumber);
  await pressButton('Guardar');
}

test('the employee form refuses a CUIL with a wrong check digit', async () => {
  await submitEmployeeForm('20123456785');

  expect(await screen.findByText(/un CUIL válido/)).toBeVisible();
});

test('a new employee file opens with its formatted CUIL', async () => {
  await submitEmployeeForm('20123456786');

  expect(await screen.findByText('CUIL 20-12345678-6')).toBeVisible();
});

test('an officer cannot link their own user', async () => {
  await openEmployeeFile();

  await chooseOption('Elegir un usuario existente', 'Julián Sosa');
  await pressButton('Vincular');

  expect(await screen.findByText(/No podés vincular tu propio usuario/)).toBeVisible();
});

test('the list of all documents names each one’s employee', async () => {
  const organization = await createTestOrganization();
  const {api} = organization.admin;
  const {id} = await createTestEmployee(organization);
  const fileKey = await uploadSample(api, 'certificado.pdf');
  await api.post('/employee-documents', {
    body: {employee_id: id, title: 'Contrato', file_key: fileKey},
  });
  await openAsOfficer(organization, 'Legajos');

  await pressButton('Documentos del personal');

  expect(await screen.findByRole('button', {name: /Contrato/})).toHaveTextContent(/Ramón Villalba/);
});

test('an officer invites an employee from their file', async () => {
  const {device} = await openEmployeeFile();

  await pressButton('Invitar a la app');
  await fillField('Correo electrónico', 'ramon.villalba@example.com');
  await pressButton('Crear invitación');
  await pressButton(/^Compartir/);
  await pressButton('Listo');

  expect(device.shareSheet.texts[0]).toContain('ramon.villalba@example.com');
  expect(await screen.findByText('Invitación pendiente')).toBeVisible();
});

test('renewing a document resolves its deadline', async () => {
  const {device} = await openEmployeeFile();
  await selectTab('Documentos');
  await pressButton('Agregar documento');
  await fillField('Título', 'Libreta sanitaria');
  await pickDate('Fecha de vencimiento', getPastDate(-10));
  device.filePicker.addNextFile('certificado.pdf');
  await chooseOption('Adjuntar foto o PDF', 'Subir un PDF');
  await screen.findByText('certificado.pdf');
  await pressButton('Guardar');

  await pressButton('Libreta sanitaria');
  await pressButton('Renovar o editar');
  await pressButton(/^Fecha de vencimiento/);
  await fillField('Calendario', getPastDate(-365));
  await pressButton('Guardar');
  await screen.findByRole('button', {name: 'Compartir'});
  await pressButton('Volver');
  await selectTab('Novedades');

  expect(await screen.findByText('Resuelto')).toBeVisible();
});

test('an advance states its effect and is paid from the register', async () => {
  const {organization, register} = await openEmployeeFile();
  await selectTab('Novedades');
  await pressButton('Nueva novedad');
  await chooseOption(/^Tipo/, 'Adelanto');
  await fillField('Importe', '400');
  await chooseOption('Pagar desde', 'Caja principal');

  await pressButton('Guardar');
  await screen.findByText('Pagar $ 400,00 a Ramón Villalba desde Caja principal.');
  await pressButton('Pagar');

  await screen.findByText('Pagado el');
  expect(await getRegisterBalance(organization, register.id)).toBe('600.00');
});

test('an absence can be extended', async () => {
  await openEmployeeFile();
  await selectTab('Novedades');
  await pressButton('Nueva novedad');
  await fillField('Detalle', 'Gripe');
  await pressButton('Guardar');

  await pressButton('Editar');
  await pickDate('Hasta', getPastDate(-2));
  await pressButton('Guardar');

  expect(await screen.findByText(/\(3 días\)/)).toBeVisible();
});

test('the month’s notices are shared as a spreadsheet', async () => {
  const device = await openAsOfficer(await createTestOrganization(), 'Recursos humanos');

  await chooseOption('Exportar las novedades del mes', 'Marzo de 2026');

  await waitFor(() =>
    expect(device.shareSheet.files).toMatchObject([{name: 'Novedades 2026-03.xlsx'}]),
  );
});
