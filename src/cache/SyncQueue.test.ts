import {waitFor} from '@testing-library/react-native';

import {createFakeDevice} from '../../test/fakes/device';
import {FaultyProxy} from '../../test/support/FaultyProxy';
import {createTestMember, createTestOrganization} from '../../test/support/organization';
import {startWorkspace} from '../../test/support/workspace';
import type {Workspace} from '../store/Workspace';
import type {NewWrite} from './SyncQueue';

async function startOffline() {
  const organization = await createTestOrganization();
  const proxy = new FaultyProxy();
  const device = await createFakeDevice(await proxy.start());
  const running = await startWorkspace(device, organization.admin);
  device.connectivity.setOnline(false);

  const queueCustomer = (name: string, options: Partial<NewWrite> = {}) =>
    running.workspace.syncQueue.submitWrite({
      orgId: organization.id,
      kind: 'customer',
      method: 'post',
      route: '/customers',
      request: {body: {company_id: organization.companyId, name}},
      ...options,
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
  await queueCustomer('Failing', {orderingKey: 'key-1'});
  await queueCustomer('Related', {orderingKey: 'key-1'});
  await queueCustomer('Unrelated', {orderingKey: 'key-2'});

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

function getFirstWriteId({syncQueue}: Workspace) {
  return syncQueue.store.listWrites()[0].id;
}

test('a write that was never sent can be replaced', async () => {
  const {workspace, queueCustomer, reconnect} = await startOffline();
  await queueCustomer('A');

  await queueCustomer('B', {replacesId: getFirstWriteId(workspace)});

  expect(await reconnect()).toEqual(['B']);
});

test('a write that was never sent can be discarded', async () => {
  const {workspace, queueCustomer, reconnect} = await startOffline();
  await queueCustomer('A');

  await workspace.syncQueue.discardWrite(getFirstWriteId(workspace));

  expect(await reconnect()).toEqual([]);
});

test('a write that is sent while its form is open is not stored again', async () => {
  const {workspace, device, queueCustomer, reconnect} = await startOffline();
  await queueCustomer('A');
  const replacesId = getFirstWriteId(workspace);
  device.connectivity.setOnline(true);

  await expect(queueCustomer('B', {replacesId})).rejects.toThrow('write_already_sent');

  expect(await reconnect()).toEqual(['A']);
});

test('a write whose outcome is unknown cannot be discarded', async () => {
  const {workspace, proxy, queueCustomer, reconnect} = await startOffline();
  await queueCustomer('A');
  proxy.chooseFault = request => (request === 'POST /customers' ? 'lost_response' : undefined);
  await reconnect();

  await expect(workspace.syncQueue.discardWrite(getFirstWriteId(workspace))).rejects.toThrow(
    'write_already_sent',
  );
});

test('a write whose photo cannot be read does not hold back the others', async () => {
  const {device, queueCustomer, reconnect} = await startOffline();
  const file = device.fileStorage.writeCacheFile('photo.jpg', Buffer.from('photo'));
  await queueCustomer('A', {attachment: {field: 'photo_key', file}});
  await queueCustomer('B');

  device.fileStorage.contents.clear();

  expect(await reconnect()).toEqual(['B']);
});

test('a write can be corrected twice with the photo that its form was opened with', async () => {
  const {workspace, device, queueCustomer} = await startOffline();
  const file = device.fileStorage.writeCacheFile('photo.jpg', Buffer.from('photo'));
  await queueCustomer('A', {attachment: {field: 'photo_key', file}});
  const [{id, attachment}] = workspace.syncQueue.store.listWrites();
  const uri = device.fileStorage.getFileUri(attachment!.storageKey);
  const correction = {replacesId: id, attachment: {field: 'photo_key', file: {...file, uri}}};
  await queueCustomer('B', correction);

  await expect(queueCustomer('C', correction)).resolves.toEqual({status: 'queued'});
});

test.each([
  {isFormOpen: true, expectedCount: 0},
  {isFormOpen: false, expectedCount: 1},
])(
  'an immediate rejection leaves $expectedCount stored writes when isFormOpen is $isFormOpen',
  async ({isFormOpen, expectedCount}) => {
    const {workspace, device, queueCustomer} = await startOffline();
    device.connectivity.setOnline(true);
    await workspace.syncQueue.replayWrites();

    await expect(queueCustomer('', {isFormOpen: () => isFormOpen})).rejects.toMatchObject({
      code: 'validation_failed',
    });
    await workspace.syncQueue.replayWrites();

    expect(workspace.syncQueue.store.listWrites()).toHaveLength(expectedCount);
  },
);

test('writes queued offline do not lengthen the first retry delay', async () => {
  const {workspace, proxy, queueCustomer, reconnect} = await startOffline();
  for (const name of 'ABCDEFG') {
    await queueCustomer(name);
  }
  proxy.chooseFault = () => 'lost_response';
  await reconnect();

  proxy.chooseFault = () => undefined;

  await waitFor(() => expect(workspace.syncQueue.store.listWrites()).toEqual([]));
});

test('a stopped queue does not store again a write that was deleted meanwhile', async () => {
  const {workspace, device, proxy, queueCustomer, reconnect} = await startOffline();
  await queueCustomer('A');
  proxy.chooseFault = request => {
    if (request !== 'POST /customers') {
      return undefined;
    }
    workspace.syncQueue.stop();
    device.database.execute('DELETE FROM queued_writes');
    return 'internal_error';
  };

  await reconnect();

  expect(await device.database.execute('SELECT id FROM queued_writes')).toEqual([]);
});
