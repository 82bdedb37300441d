import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type Expense = Schemas['Expense'];

export function useExpenseList(query: QueryOf<'/expenses'>): ListQuery<Expense> {
  return useApiList('/expenses', {query}, {entities: ['expense']});
}

export function useExpenseQuery(id: string): RecordQuery<Expense> {
  return useApiQuery('/expenses/{id}', {path: {id}}, {entities: ['expense']});
}

export function useExpenseTotalsQuery({
  userId,
  isEnabled,
}: {
  userId?: string;
  isEnabled?: boolean;
}): RecordQuery<Schemas['ExpenseTotals']> {
  const query = {company_id: useActiveCompanyId(), user_id: userId};
  return useApiQuery('/expense-totals', {query}, {entities: ['expense'], isEnabled});
}
