import type {ReferenceSource} from '../cache/ReferenceStore';
import {useActiveCompanyId} from '../hooks/useSession';
import {useWorkspace} from '../store/contexts';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type PriceList = Schemas['PriceList'];
export type PriceItem = Schemas['PriceItem'];

export const priceListSource: ReferenceSource<PriceList> = {
  kind: 'price_list',
  permissions: ['orders.create'],
  entities: ['price_list'],
  isIncremental: true,
  fetchPage: (api, query) => api.get('/price-lists', {query}),
  describeItem: list => ({
    id: list.id,
    companyId: list.company_id,
    searchText: list.name,
    isArchived: list.archived,
  }),
};

/** Returns the id under which priceItemSource stores the price of a presentation in a list. */
export function buildPriceKey(listId: string, presentationId: string): string {
  return `${listId}/${presentationId}`;
}

/** What each list sells, for order entry offline. The group key is the list's id. */
export const priceItemSource: ReferenceSource<PriceItem> = {
  kind: 'price_item',
  permissions: ['orders.create'],
  entities: ['price_list', 'product'],
  isIncremental: true,
  fetchPage: (api, query) => api.get('/price-items', {query}),
  describeItem: item => ({
    id: buildPriceKey(item.list_id, item.presentation_id),
    companyId: item.company_id,
    groupKey: item.list_id,
    searchText: `${item.product_name} ${item.sku} ${item.presentation_name}`,
    isArchived: item.archived,
  }),
};

export function usePriceLists(filters: QueryOf<'/price-lists'>): ListQuery<PriceList> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/price-lists', {query}, {entities: ['price_list']});
}

export function usePriceListQuery(id: string): RecordQuery<PriceList> {
  return useApiQuery('/price-lists/{id}', {path: {id}}, {entities: ['price_list']});
}

export function usePriceItems(query: QueryOf<'/price-items'>): ListQuery<PriceItem> {
  return useApiList('/price-items', {query}, {entities: priceItemSource.entities});
}

/** Returns a function that fetches the price that a presentation has in the list, if it has one. */
export function usePriceItemLookup(
  listId: string,
): (presentation: Schemas['Presentation']) => Promise<PriceItem | undefined> {
  const {api} = useWorkspace();
  return async ({id, product_id}) => {
    const {items} = await api.get('/price-items', {query: {list_id: listId, product_id}});
    return items.find(item => item.presentation_id === id);
  };
}

export function usePriceHistory(id: string): ListQuery<Schemas['PriceHistoryEntry']> {
  return useApiList('/price-items/{id}/history', {path: {id}}, {entities: ['price_list']});
}

export function useRepricePreview(
  listId: string,
): (body: Schemas['Reprice']) => Promise<Schemas['RepricePreview']> {
  const {api} = useWorkspace();
  return body => api.post('/price-lists/{id}/preview-reprice', {path: {id: listId}, body});
}
