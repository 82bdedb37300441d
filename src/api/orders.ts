import type {ReferenceSource} from '../cache/ReferenceStore';
import {useReferenceList} from '../hooks/useReferenceData';
import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type Order = Schemas['Order'];
export type OrderSummary = Schemas['OrderSummary'];
export type OrderStatus = Schemas['OrderStatus'];
export type OrderFilters = QueryOf<'/order-totals'>;

/** What the user last sold to each customer, stored under the customer's id. */
export const lastOrderSource: ReferenceSource<Schemas['LastOrder']> = {
  kind: 'last_order',
  permissions: ['orders.create'],
  entities: ['order'],
  isIncremental: true,
  fetchPage: (api, query) => api.get('/last-orders', {query}),
  describeItem: order => ({id: order.customer_id, companyId: order.company_id, searchText: ''}),
};

/** The colleagues to whom an order can be assigned. One can belong to several companies. */
export const salespersonSource: ReferenceSource<Schemas['Member']> = {
  kind: 'salesperson',
  permissions: ['orders.view_all'],
  entities: ['user'],
  isIncremental: false,
  fetchPage: (api, {cursor, limit}) =>
    api.get('/members', {query: {cursor, limit, permission: 'orders.create'}}),
  describeItem: member => ({id: member.id, companyId: '', searchText: member.full_name}),
};

export function useSalespersonOptions(
  search: string,
  companyId: string,
): ListQuery<Schemas['Member']> {
  const query = useReferenceList(salespersonSource, {search});
  const data = query.data?.filter(member => member.company_ids?.includes(companyId));
  return {...query, data} as ListQuery<Schemas['Member']>;
}

/** The orders out for delivery, by date and customer. */
export const deliverySource: ReferenceSource<Order> = {
  kind: 'delivery',
  permissions: ['deliveries.deliver', 'deliveries.view_all'],
  entities: ['order'],
  isIncremental: false,
  fetchPage: (api, {cursor, limit}) => api.get('/deliveries', {query: {cursor, limit}}),
  describeItem: order => ({
    id: order.id,
    companyId: order.company_id,
    groupKey: order.driver_id,
    searchText: `${order.delivery_date} ${order.customer_name} ${order.id}`,
  }),
};

export function useOrderList(filters: QueryOf<'/orders'>): ListQuery<OrderSummary> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/orders', {query}, {entities: ['order']});
}

export function useOrderTotalsQuery(filters: OrderFilters): RecordQuery<Schemas['OrderTotals']> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiQuery('/order-totals', {query}, {entities: ['order']});
}

export function useOrderQuery(id: string): RecordQuery<Order> {
  return useApiQuery('/orders/{id}', {path: {id}}, {entities: ['order']});
}

export function useOpenOrders(customerId: string, search: string): ListQuery<OrderSummary> {
  const request = {path: {id: customerId}, query: {search}};
  return useApiList('/customers/{id}/open-orders', request, {entities: ['order']});
}

export function useDriverList(query: QueryOf<'/drivers'>): ListQuery<Schemas['Driver']> {
  return useApiList('/drivers', {query}, {entities: ['user']});
}
