import {useQuery} from '@tanstack/react-query';

import {useActiveCompanyId} from '../hooks/useSession';
import {useWorkspace} from '../store/contexts';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type IncomingDocument = Schemas['Document'];

export function isBeingRead({status}: IncomingDocument): boolean {
  return status === 'received' || status === 'extracting';
}

export function useDocumentList(filters: QueryOf<'/documents'>): ListQuery<IncomingDocument> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList(
    '/documents',
    {query},
    {entities: ['document', 'invoice'], shouldPoll: documents => documents.some(isBeingRead)},
  );
}

export function useDocumentCountsQuery(
  filters: QueryOf<'/documents/counts'> = {},
): RecordQuery<Schemas['DocumentCounts']> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiQuery(
    '/documents/counts',
    {query},
    {entities: ['document'], shouldPoll: counts => counts.received + counts.extracting > 0},
  );
}

export function useDocumentQuery(id: string): RecordQuery<IncomingDocument> {
  return useApiQuery(
    '/documents/{id}',
    {path: {id}},
    {entities: ['document', 'invoice'], shouldPoll: isBeingRead},
  );
}

/** Returns a function that finds another document to review. A failed lookup finds none. */
export function useNextDocumentLookup(): () => Promise<IncomingDocument | undefined> {
  const {api} = useWorkspace();
  const query = {company_id: useActiveCompanyId(), status: 'to_review', limit: 1} as const;
  return () =>
    api.get('/documents', {query}).then(
      page => page.items[0],
      () => undefined,
    );
}

/** Lists the documents to review that have nothing flagged, among the latest 200. */
export function useCleanDocumentsQuery(): RecordQuery<IncomingDocument[]> {
  const query = {company_id: useActiveCompanyId(), status: 'to_review', limit: 200} as const;
  const result = useApiQuery('/documents', {query}, {entities: ['document', 'invoice']});
  return {...result, data: result.data?.items.filter(document => document.is_clean)} as RecordQuery<
    IncomingDocument[]
  >;
}

/** A page never changes, and is too large to keep in SQLite. */
export function usePageImageQuery(id: string, page: number): RecordQuery<Schemas['PageImage']> {
  const {api} = useWorkspace();
  return useQuery({
    queryKey: ['/documents/{id}/pages/{page}', id, page],
    queryFn: () => api.get('/documents/{id}/pages/{page}', {path: {id, page}}),
    staleTime: 'static',
  });
}
