import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type Invoice = Schemas['Invoice'];

export function useInvoiceList(filters: QueryOf<'/invoices'>): ListQuery<Invoice> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/invoices', {query}, {entities: ['invoice']});
}

export function useInvoiceQuery(id: string): RecordQuery<Invoice> {
  return useApiQuery('/invoices/{id}', {path: {id}}, {entities: ['invoice']});
}
