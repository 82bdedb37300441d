import {screen} from '@testing-library/react-native';

import {FakePushService} from '../../dev/FakePushService';
import type {Organization} from '../../dev/server/accounts';
import {createFakeDevice} from '../../test/fakes/device';
import {openModule, renderApp, restartApp} from '../../test/support/app';
import {renderLiveApp, waitUntilReady} from '../../test/support/live';
import {createTestMember, createTestOrganization} from '../../test/support/organization';

async function renderAccountantApp() {
  const organization = await createTestOrganization();
  const accountant = await createTestMember(organization, 'accountant');
  return {organization, accountant, ...(await renderLiveApp(accountant))};
}

async function openEmptySupplierList() {
  await openModule('Proveedores');
  await screen.findByText('Todavía no hay proveedores');
}

function createSupplier({admin, companyId}: Organization) {
  return admin.api.post('/suppliers', {
    body: {company_id: companyId, name: 'Molinos del Salado', tax_id: '30712345671'},
  });
}

test('a change made on another phone appears in an open list', async () => {
  const {organization} = await renderAccountantApp();
  await openEmptySupplierList();

  await createSupplier(organization);

  expect(await screen.findByText('Molinos del Salado')).toBeVisible();
});

test('a reconnection catches up with the changes that it missed', async () => {
  const organization = await createTestOrganization();
  const push = new FakePushService();
  await renderApp(organization.admin, await createFakeDevice(organization.apiUrl, push));
  await openEmptySupplierList();
  await createSupplier(organization);

  push.emitMessages({type: 'ready'});

  expect(await screen.findByText('Molinos del Salado')).toBeVisible();
});

test('live updates resume after the access token has expired', async () => {
  const {organization, device} = await renderAccountantApp();
  device.tokenStore.tokens = {...device.tokenStore.tokens!, accessToken: 'expired'};
  await Promise.all([restartApp(device), waitUntilReady(device.push)]);
  await openEmptySupplierList();

  await createSupplier(organization);

  expect(await screen.findByText('Molinos del Salado')).toBeVisible();
});

test('a new role changes Home without any action of the user', async () => {
  const {organization, accountant} = await renderAccountantApp();
  const {api} = organization.admin;
  const role = await api.post('/roles', {body: {name: 'Auditora', permissions: ['audit.view']}});

  await api.patch('/users/{id}', {path: {id: accountant.id}, body: {role_id: role.id}});

  expect(await screen.findByLabelText('Administración')).toBeVisible();
  expect(screen.queryByLabelText('Proveedores')).toBeNull();
});

test('a deactivated user is signed out without any action of their own', async () => {
  const {organization, accountant} = await renderAccountantApp();

  await organization.admin.api.patch('/users/{id}', {
    path: {id: accountant.id},
    body: {active: false},
  });

  expect(await screen.findByText('Tu sesión terminó. Ingresá de nuevo.')).toBeVisible();
});
