import type {ReferenceSource} from '../cache/ReferenceStore';
import {useReferenceItems, useReferenceList} from '../hooks/useReferenceData';
import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type Customer = Schemas['Party'];

/** The customers, with their balances and terms, that order entry needs offline. */
export const customerSource: ReferenceSource<Customer> = {
  kind: 'customer',
  permissions: ['orders.create'],
  entities: ['customer'],
  isIncremental: true,
  fetchPage: (api, query) => api.get('/customers', {query}),
  describeItem: ({id, company_id, name, tax_id = '', archived}) => ({
    id,
    companyId: company_id,
    searchText: `${name} ${tax_id}`,
    isArchived: archived,
  }),
};

export function useCachedCustomers(search: string): ListQuery<Customer> {
  return useReferenceList(customerSource, {search, companyId: useActiveCompanyId()});
}

export function useCachedCustomer(id: string): Customer | undefined {
  return useReferenceItems(customerSource, [id]).data?.[0];
}

/** When the server cannot be reached, the list comes from the copy kept for order entry. */
export function useCustomerList({
  search,
  archived = false,
}: {
  search: string;
  archived?: boolean;
}): ListQuery<Customer> {
  const query = {company_id: useActiveCompanyId(), search, archived};
  const list = useApiList('/customers', {query}, {entities: ['customer']});
  const cached = useCachedCustomers(search);
  return list.isLoadingError && !archived && cached.data?.length ? cached : list;
}

export function useCustomerQuery(id: string): RecordQuery<Customer> {
  return useApiQuery('/customers/{id}', {path: {id}}, {entities: ['customer']});
}

export function useCustomerStatement(
  id: string,
  query: QueryOf<'/customers/{id}/statement'>,
): ListQuery<Schemas['AccountEntry']> {
  return useApiList('/customers/{id}/statement', {path: {id}, query}, {entities: ['customer']});
}
