import type {ReferenceSource} from '../cache/ReferenceStore';
import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type Product = Schemas['Product'];

/** The products, with their presentations and stock, that order entry needs offline. */
export const productSource: ReferenceSource<Product> = {
  kind: 'product',
  permissions: ['orders.create'],
  entities: ['product'],
  isIncremental: true,
  fetchPage: (api, query) => api.get('/products', {query}),
  describeItem: product => ({
    id: product.id,
    companyId: product.company_id,
    searchText: `${product.name} ${product.sku}`,
    isArchived: product.archived,
  }),
};

export function useProductList(filters: QueryOf<'/products'>): ListQuery<Product> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/products', {query}, {entities: ['product']});
}

export function useProductQuery(id: string): RecordQuery<Product> {
  return useApiQuery('/products/{id}', {path: {id}}, {entities: ['product']});
}

export function useStockMovements(
  id: string,
  query: QueryOf<'/products/{id}/stock-movements'>,
): ListQuery<Schemas['StockMovement']> {
  return useApiList('/products/{id}/stock-movements', {path: {id}, query}, {entities: ['product']});
}
