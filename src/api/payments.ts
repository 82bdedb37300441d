import {useActiveCompanyId, useToday} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type Payment = Schemas['Payment'];

export function usePaymentList(filters: QueryOf<'/payments'>): ListQuery<Payment> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/payments', {query}, {entities: ['payment']});
}

export function usePaymentQuery(id: string): RecordQuery<Payment> {
  return useApiQuery('/payments/{id}', {path: {id}}, {entities: ['payment', 'order']});
}

export function useTodayPaymentTotalsQuery(
  userId: string | undefined,
): RecordQuery<Schemas['PaymentTotals']> {
  const query = {company_id: useActiveCompanyId(), date: useToday(), user_id: userId};
  return useApiQuery('/payment-totals', {query}, {entities: ['payment']});
}
