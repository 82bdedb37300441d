import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {Entity, ItemOf, QueryOf, RequestOf, RequestParts, ResponseOf} from './types';

const entitiesByRoute = {
  '/dashboard/cash': ['register', 'cash_movement'],
  '/dashboard/cash-flow': ['cash_movement', 'category'],
  '/dashboard/receivables': ['order', 'payment', 'customer'],
  '/dashboard/payables': ['invoice', 'payment_order'],
  '/dashboard/balances': ['customer', 'supplier'],
  '/dashboard/sales': ['order'],
  '/dashboard/sales-ranking': ['order'],
  '/dashboard/production': ['production_order', 'production_report'],
} satisfies Record<string, Entity[]>;

type DashboardRoute = keyof typeof entitiesByRoute;

/** Reads a figure of the active company, or of the group. */
export function useDashboardQuery<R extends DashboardRoute>(
  route: R,
  filters: QueryOf<R>,
): RecordQuery<ResponseOf<'get', R>> {
  return useApiQuery(route, useRequest<R>(filters), {entities: entitiesByRoute[route]});
}

/** useDashboardQuery for every page of a ranking. */
export function useDashboardList<R extends DashboardRoute>(
  route: R,
  filters: QueryOf<R>,
): ListQuery<ItemOf<R>> {
  return useApiList(route, useRequest<R>(filters), {entities: entitiesByRoute[route]});
}

function useRequest<R extends DashboardRoute>(filters: QueryOf<R>): RequestOf<'get', R> {
  const request: RequestParts = {query: {company_id: useActiveCompanyId(), ...filters}};
  return request as RequestOf<'get', R>;
}
