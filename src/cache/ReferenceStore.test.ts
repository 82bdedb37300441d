import {createFakeDevice} from '../../test/fakes/device';
import {createTestPriceList} from '../../test/support/catalog';
import {createTestMember, createTestOrganization} from '../../test/support/organization';
import {getScratchServer} from '../../test/support/scratchServer';
import {startWorkspace} from '../../test/support/workspace';
import {buildPriceKey, priceItemSource} from '../api/prices';
import {productSource} from '../api/products';
import type {ReferenceSource} from './ReferenceStore';

const firstPage = {offset: 0, limit: 50};

async function startSeller() {
  const organization = await createTestOrganization();
  const {list, items} = await createTestPriceList(organization, {
    'Azúcar rubia': '900',
    Harina: '1000',
  });
  const device = await createFakeDevice(getScratchServer().url);
  const {workspace} = await startWorkspace(device, await createTestMember(organization, 'seller'));
  return {
    api: organization.admin.api,
    store: workspace.referenceStore,
    device,
    list,
    flour: items[1],
  };
}

/** A source that serves names two at a time and records the queries that it receives. */
function buildFakeSource(names: string[], isIncremental: boolean) {
  const queries: {changed_since?: number}[] = [];
  const source: ReferenceSource<string> = {
    kind: 'name',
    permissions: [],
    entities: [],
    isIncremental,
    fetchPage: async (_api, query) => {
      queries.push(query);
      const end = Number(query.cursor) + 2;
      return {
        items: names.slice(end - 2, end),
        next_cursor: end < names.length ? String(end) : null,
      };
    },
    describeItem: name => ({id: name, companyId: 'company', searchText: name}),
  };
  return {source, queries};
}

test('searches the prices of a list offline, ignoring accents, case and word order', async () => {
  const {store, device, list} = await startSeller();
  await store.syncSource(priceItemSource);
  device.connectivity.setOnline(false);

  const items = await store.listItems(
    priceItemSource,
    {groupKey: list.id, search: 'RUBIA azucar'},
    firstPage,
  );

  expect(items.map(item => item.price)).toEqual(['900.00']);
});

test('replaces a price that changed', async () => {
  const {api, store, list, flour} = await startSeller();
  await store.syncSource(priceItemSource);
  await api.post('/price-items', {
    body: {list_id: list.id, presentation_id: flour.presentation_id, price: '1200'},
  });

  await store.syncSource(priceItemSource);

  const items = await store.findItems(priceItemSource, [
    buildPriceKey(list.id, flour.presentation_id),
  ]);
  expect(items.map(item => item.price)).toEqual(['1200.00']);
});

test('removes an archived product', async () => {
  const {api, store, flour} = await startSeller();
  await store.syncSource(productSource);
  await api.patch('/products/{id}', {path: {id: flour.product_id}, body: {archived: true}});

  await store.syncSource(productSource);

  const products = await store.listItems(productSource, {}, firstPage);
  expect(products.map(product => product.name)).toEqual(['Azúcar rubia']);
});

test('asks only for changes after the first synchronization', async () => {
  const {store} = await startSeller();
  const {source, queries} = buildFakeSource(['a'], true);

  await store.syncSource(source);
  await store.syncSource(source);

  expect(queries.map(query => query.changed_since)).toEqual([undefined, expect.any(Number)]);
});

test('replaces every page of a source that is not incremental', async () => {
  const {store} = await startSeller();
  await store.syncSource(buildFakeSource(['a'], false).source);
  const {source} = buildFakeSource(['b', 'c', 'd'], false);

  await store.syncSource(source);

  expect(await store.listItems(source, {}, firstPage)).toEqual(['b', 'c', 'd']);
});

test('stores nothing from a synchronization that was discarded', async () => {
  const {store} = await startSeller();

  const sync = store.syncSource(productSource);
  store.discardPendingSyncs();
  await sync;

  expect(await store.listItems(productSource, {}, firstPage)).toEqual([]);
});

test('fails offline for a source that was never copied', async () => {
  const {store, device} = await startSeller();
  device.connectivity.setOnline(false);

  await expect(store.ensureCopy(productSource)).rejects.toMatchObject({code: 'offline'});
});
