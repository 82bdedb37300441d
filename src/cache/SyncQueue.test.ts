import {createFakeDevice} from '../../test/fakes/device';
import {FaultyProxy} from '../../test/support/FaultyProxy';
import {createTestMember, createTestOrganization} from '../../test/support/organization';
import {startWorkspace} from '../../test/support/workspace';
import type {Workspace} from '../store/Workspace';

async function startOffline() {
  const organization = await createTestOrganization();
  const proxy = new FaultyProxy();
  const device = await createFakeDevice(await proxy.start());
  const running = await startWorkspace(device, organization.admin);
  device.connectivity.setOnline(false);

  const queueCustomer = (name: string, orderingKey?: string) =>
    running.workspace.syncQueue.submitWrite({
      orgId: organization.id,
      kind: 'customer',
      method: 'post',
      route: '/customers',
      request: {body: {company_id: organization.companyId, name}},
      orderingKey,
    });

  /** Returns the names of the customers that the server then has. */
  async function reconnect(workspace: Workspace = running.workspace) {
    device.connectivity.setOnline(true);
    await workspace.syncQueue.replayWrites();
    return (await organization.admin.api.get('/customers', {})).items.map(
      customer => customer.name,
    );
  }

  return {...running, organization, proxy, device, queueCustomer, reconnect};
}

test('a rejected write is kept with its reason and does not hold back the others', async () => {
  const {workspace, queueCustomer, reconnect} = await startOffline();
  await queueCustomer('A');
  await queueCustomer('');
  await queueCustomer('C');

  expect(await reconnect()).toEqual(['A', 'C']);
  expect(workspace.syncQueue.store.listWrites()).toMatchObject([
    {rejection: {code: 'validation_failed'}},
  ]);
});

test('a write whose response is lost is stored once', async () => {
  const {workspace, proxy, queueCustomer, reconnect} = await startOffline();
  await queueCustomer('A');

  proxy.loseNextResponse(/^POST \/customers/);

  expect(await reconnect()).toEqual(['A']);
  expect(workspace.syncQueue.store.listWrites()).toEqual([]);
});

test('a write that keeps getting 500 holds back only those with its ordering key', async () => {
  const {proxy, queueCustomer, reconnect} = await startOffline();
  await queueCustomer('Failing', 'key-1');
  await queueCustomer('Related', 'key-1');
  await queueCustomer('Unrelated', 'key-2');

  proxy.chooseFault = (_request, body) => (body.includes('Failing') ? 'internal_error' : undefined);

  expect(await reconnect()).toEqual(['Unrelated']);
});

test('a write survives sign-out and is replayed only as its own user', async () => {
  const {runtime, device, organization, queueCustomer, reconnect} = await startOffline();
  await queueCustomer('A');
  await runtime.session.signOut();
  device.connectivity.setOnline(true);

  const colleague = await startWorkspace(device, await createTestMember(organization, 'seller'));
  expect(await reconnect(colleague.workspace)).toEqual([]);

  const author = await startWorkspace(device, organization.admin);
  expect(await reconnect(author.workspace)).toEqual(['A']);
});
