import {readFileSync} from 'node:fs';
import path from 'node:path';

import {ApiClient, createHttpTransport} from '../../src/api/client';
import type {Schemas} from '../../src/api/types';
import {type LocalServer, sampleDirectory} from './LocalServer';

/** The password of every demo and test account. */
export const TEST_PASSWORD = 'hornero-demo';

export interface Person {
  email: string;
  fullName: string;
}

/** A signed-in user, with a client for one organization. */
export interface Member extends Person {
  id: string;
  api: ApiClient;
}

export interface Organization {
  id: string;
  companyId: string;
  apiUrl: string;
  admin: Member;
}

export async function createOrganization(
  server: LocalServer,
  {
    name,
    companyName,
    taxId,
    admin,
  }: {name: string; companyName: string; taxId: string; admin: Person},
): Promise<Organization> {
  const created = JSON.parse(
    server.runCommand(
      'create-organization',
      `--name=${name}`,
      `--company-name=${companyName}`,
      `--tax-id=${taxId}`,
      `--admin-email=${admin.email}`,
      `--admin-name=${admin.fullName}`,
    ),
  );
  const organization = {id: created.org_id, companyId: created.company_id, apiUrl: server.url};
  return {
    ...organization,
    admin: await acceptInvitation(organization, admin, created.invitation_code),
  };
}

export async function addMember(
  organization: Organization,
  roleKey: Schemas['RoleKey'],
  person: Person,
  companyIds: string[] = [organization.companyId],
): Promise<Member> {
  const {api} = organization.admin;
  const roles = await api.get('/roles', {});
  const user = await api.post('/users', {
    body: {
      email: person.email,
      full_name: person.fullName,
      role_id: roles.items.find(role => role.key === roleKey)!.id,
      company_ids: companyIds,
    },
  });
  return acceptInvitation(organization, person, user.invitation_code!);
}

/** Uploads a file of the sample directory and returns its file_key. */
export async function uploadSample(api: ApiClient, fileName: string): Promise<string> {
  const form = new FormData();
  form.append('file', new Blob([readFileSync(path.join(sampleDirectory, fileName))]), fileName);
  return (await api.uploadFile(form)).file_key;
}

async function acceptInvitation(
  organization: {id: string; apiUrl: string},
  person: Person,
  code: string,
): Promise<Member> {
  const api = new ApiClient(createHttpTransport(organization.apiUrl));
  const login = await api.post('/auth/accept-invitation', {
    body: {email: person.email, code, password: TEST_PASSWORD},
  });
  return {
    ...person,
    id: login.user.id,
    api: api
      .withHeader('Authorization', `Bearer ${login.access_token}`)
      .withOrganization(organization.id),
  };
}
