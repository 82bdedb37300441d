import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type PayStub = Schemas['PayStub'];
export type PayStubFilter = Schemas['PayStubFilter'];
export type PayStubTotals = Schemas['PayStubTotals'];
export type PayStubUpload = Schemas['PayStubUpload'];
export type PayrollPage = Schemas['PayrollPage'];

function isBeingDelivered(stub: PayStub): boolean {
  return stub.released_at !== undefined && stub.send_status === 'pending' && !stub.void_reason;
}

export function usePayStubList(query: QueryOf<'/pay-stubs'>): ListQuery<PayStub> {
  return useApiList(
    '/pay-stubs',
    {query},
    {entities: ['pay_stub', 'employee'], shouldPoll: stubs => stubs.some(isBeingDelivered)},
  );
}

export function usePayStubQuery(id: string): RecordQuery<PayStub> {
  return useApiQuery(
    '/pay-stubs/{id}',
    {path: {id}},
    {entities: ['pay_stub', 'employee'], shouldPoll: isBeingDelivered},
  );
}

export function usePayStubTotalsQuery(
  query: QueryOf<'/pay-stub-totals'>,
): RecordQuery<PayStubTotals> {
  return useApiQuery(
    '/pay-stub-totals',
    {query},
    {entities: ['pay_stub'], shouldPoll: totals => totals.sending > 0},
  );
}

export function useOpenUploadList(): ListQuery<PayStubUpload> {
  const query = {company_id: useActiveCompanyId()};
  return useApiList('/pay-stub-uploads', {query}, {entities: ['pay_stub_upload']});
}

export function usePayStubUploadQuery(id: string): RecordQuery<PayStubUpload> {
  return useApiQuery(
    '/pay-stub-uploads/{id}',
    {path: {id}},
    {entities: ['pay_stub_upload'], shouldPoll: upload => upload.status === 'processing'},
  );
}

export function usePayrollPageList(
  id: string,
  query: QueryOf<'/pay-stub-uploads/{id}/pages'>,
): ListQuery<PayrollPage> {
  return useApiList(
    '/pay-stub-uploads/{id}/pages',
    {path: {id}, query},
    {entities: ['pay_stub_upload']},
  );
}
