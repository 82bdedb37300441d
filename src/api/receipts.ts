import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type Receipt = Schemas['Receipt'];

export function useReceiptList(filters: QueryOf<'/receipts'>): ListQuery<Receipt> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/receipts', {query}, {entities: ['receipt']});
}

export function useReceiptQuery(id: string): RecordQuery<Receipt> {
  return useApiQuery('/receipts/{id}', {path: {id}}, {entities: ['receipt']});
}

export function useReceiptInvoices(
  supplierId: string,
  search: string,
): ListQuery<Schemas['ReceiptInvoice']> {
  return useApiList(
    '/suppliers/{id}/receipt-invoices',
    {path: {id: supplierId}, query: {search}},
    {entities: ['invoice']},
  );
}
