import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export function useSupplierList(filters: QueryOf<'/suppliers'>): ListQuery<Schemas['Party']> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/suppliers', {query}, {entities: ['supplier']});
}

export function useSupplierQuery(id: string): RecordQuery<Schemas['Party']> {
  return useApiQuery('/suppliers/{id}', {path: {id}}, {entities: ['supplier']});
}

export function useSupplierStatement(
  id: string,
  query: QueryOf<'/suppliers/{id}/statement'>,
): ListQuery<Schemas['AccountEntry']> {
  return useApiList('/suppliers/{id}/statement', {path: {id}, query}, {entities: ['supplier']});
}
