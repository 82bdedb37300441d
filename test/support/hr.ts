import {execFileSync} from 'node:child_process';

import {type Organization, uploadSample} from '../../dev/server/accounts';
import type {Schemas} from '../../src/api/types';
import {openModule, renderApp} from './app';
import {createTestMember, createTestOrganization} from './organization';

/** Creates Ramón Villalba, whose CUIL is on the sample recibo-villalba.pdf, unless fields say otherwise. */
export function createTestEmployee(
  {admin, companyId}: Organization,
  fields: Partial<Schemas['EmployeeCreation']> = {},
) {
  return admin.api.post('/employees', {
    body: {
      company_id: companyId,
      full_name: 'Ramón Villalba',
      doc_number: '30123456',
      hire_date: '2020-03-02',
      ...fields,
    },
  });
}

/** Returns a seller who is linked to an employee, and their stub of March 2026, sent with no chat. */
export async function createSentStub() {
  const organization = await createTestOrganization();
  const member = await createTestMember(organization, 'seller');
  const employee = await createTestEmployee(organization, {user_id: member.id});
  const {api} = organization.admin;
  const {id} = await api.post('/pay-stubs', {
    body: {
      employee_id: employee.id,
      period: '2026-03',
      file_key: await uploadSample(api, 'recibo-villalba.pdf'),
    },
  });
  await api.post('/pay-stubs/{id}/send', {path: {id}, body: {}});
  return {organization, member};
}

/** Signs in as a new HR officer and presses a tile of Home. */
export async function openAsOfficer(
  organization: Organization,
  tileTitle: string,
  companyIds?: string[],
) {
  const device = await renderApp(await createTestMember(organization, 'hr_officer', companyIds));
  await openModule(tileTitle);
  return device;
}

export function readPdfText(data: Buffer) {
  return execFileSync('pdftotext', ['-', '-'], {input: data, encoding: 'utf8'});
}
