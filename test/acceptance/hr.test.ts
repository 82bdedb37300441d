import {screen, waitFor, within} from '@testing-library/react-native';

import {signLatestStub} from '../../dev/demo/hr';
import {noticeKinds} from '../../src/screens/hr/noticeSchema';
import {chooseOption, pressButton, renderApp, selectTab} from '../support/app';
import {connectChannel, linkChat} from '../support/channels';
import {createTestEmployee, openAsOfficer, readPdfText} from '../support/hr';
import {
  createSecondCompany,
  createTestMember,
  createTestOrganization,
} from '../support/organization';

test('check 10: a stub reaches only its employee’s chat, and is signed once', async () => {
  const organization = await createTestOrganization();
  const member = await createTestMember(organization, 'employee');
  await createTestEmployee(organization, {
    full_name: 'Gustavo Ferreyra',
    doc_number: '33210987',
    user_id: member.id,
  });
  await createTestEmployee(organization, {full_name: 'Mariela Ojeda', doc_number: '36540219'});
  const chat = await linkChat(await connectChannel(organization, 'whatsapp'), member);

  const officerDevice = await openAsOfficer(organization, 'Recibos de sueldo');
  await pressButton('Subir recibos');
  officerDevice.filePicker.addNextFile('sueldos-distribuidora.pdf');
  await pressButton('Elegir PDF');
  await screen.findByText('sueldos-distribuidora.pdf');
  await pressButton('Subir y revisar');
  await pressButton('Confirmar (2)');
  await pressButton('Enviar (2)');
  await pressButton('Enviar');

  expect(await screen.findByText('Enviado')).toBeVisible();
  const texts = (await chat.listDocuments()).map(({data}) => readPdfText(data));
  expect(texts).toEqual([expect.stringContaining('Gustavo Ferreyra')]);
  expect(texts[0]).not.toContain('Ojeda');

  screen.unmount();
  const device = await renderApp(member);
  await pressButton('Mis recibos, pendientes: 1');
  await pressButton('Sin firmar');
  await pressButton('Firmar');
  device.filePicker.addNextFile('firma.png');
  await pressButton('Trazar firma');
  await pressButton('Firmar en conformidad');
  await pressButton('Ver el recibo firmado');

  expect(await screen.findByText('Firmado')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Firmar'})).toBeNull();
  expect((await member.api.get('/pay-stubs', {})).items).toMatchObject([
    {send_status: 'sent', signed_at: expect.any(String)},
  ]);
  await expect(signLatestStub(member)).rejects.toMatchObject({code: 'already_signed'});
});

test('check 12: the company filter leaves only that company’s notices, in every tab', async () => {
  const organization = await createTestOrganization();
  const distributor = await createSecondCompany(organization);
  const companyIds = [organization.companyId, distributor.id];
  for (const company_id of companyIds) {
    const {id} = await createTestEmployee(organization, {company_id});
    for (const kind of noticeKinds) {
      await organization.admin.api.post('/hr-notices', {
        body: {employee_id: id, kind, date: '2026-03-10', text: `Texto ${kind}`},
      });
    }
  }
  const listCards = () => screen.getAllByRole('button', {name: 'Ramón Villalba'});
  await openAsOfficer(organization, 'Recursos humanos', companyIds);
  await waitFor(() => expect(listCards()).toHaveLength(8));

  await chooseOption('Empresa: Todas las empresas', distributor.legal_name);

  await waitFor(() => expect(listCards()).toHaveLength(4));
  expect(screen.queryByText('Panificados La Espiga S.A.')).toBeNull();
  for (const [kind, tab] of Object.entries({
    deadline: 'Vencimientos',
    absence: 'Ausencias',
    advance: 'Adelantos',
    update: 'Actualizaciones',
  })) {
    await selectTab(tab);
    const card = await screen.findByRole('button', {name: 'Ramón Villalba'});
    expect(within(card).getByText(`Texto ${kind}`)).toBeVisible();
    expect(within(card).getByText(distributor.legal_name)).toBeVisible();
  }
});
