import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {Entity, QueryOf, Schemas} from './types';

export type PaymentOrder = Schemas['PaymentOrder'];
export type PayableInvoice = Schemas['PayableInvoice'];

const openAmountEntities: Entity[] = ['invoice', 'payment_order', 'supplier'];

/** One supplier's records do not follow the active company. */
function useSupplierScope<Filters extends {supplier_id?: string}>(filters: Filters): Filters {
  const companyId = useActiveCompanyId();
  return filters.supplier_id ? filters : {company_id: companyId, ...filters};
}

export function usePaymentOrderList(filters: QueryOf<'/payment-orders'>): ListQuery<PaymentOrder> {
  return useApiList(
    '/payment-orders',
    {query: useSupplierScope(filters)},
    {entities: ['payment_order']},
  );
}

export function usePaymentOrderQuery(id: string): RecordQuery<PaymentOrder> {
  return useApiQuery('/payment-orders/{id}', {path: {id}}, {entities: ['payment_order']});
}

export function usePaymentOrderCountsQuery(): RecordQuery<Schemas['PaymentOrderCounts']> {
  const query = {company_id: useActiveCompanyId()};
  return useApiQuery('/payment-order-counts', {query}, {entities: ['payment_order']});
}

export function useOpenInvoiceList(filters: QueryOf<'/open-invoices'>): ListQuery<PayableInvoice> {
  return useApiList(
    '/open-invoices',
    {query: useSupplierScope(filters)},
    {entities: openAmountEntities},
  );
}

export function useOpenInvoiceTotalsQuery(
  filters?: QueryOf<'/open-invoice-totals'>,
): RecordQuery<Schemas['OpenInvoiceTotals']> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiQuery('/open-invoice-totals', {query}, {entities: openAmountEntities});
}

export function useSupplierCreditQuery(id: string): RecordQuery<Schemas['Balances']> {
  return useApiQuery('/suppliers/{id}/credit', {path: {id}}, {entities: openAmountEntities});
}
