import type {ReferenceSource} from '../cache/ReferenceStore';
import {useReferenceList} from '../hooks/useReferenceData';
import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {Entity, QueryOf, Schemas} from './types';

export type Recipe = Schemas['Recipe'];
export type ProductionOrder = Schemas['ProductionOrder'];
export type ProductionReport = Schemas['ProductionReport'];

/** An order carries the stock of its ingredients. */
const orderEntities: Entity[] = ['production_order', 'product'];

/** The orders that daily reports are entered against, offline too. */
export const openProductionOrderSource: ReferenceSource<ProductionOrder> = {
  kind: 'open_production_order',
  permissions: ['production.view', 'production.manage', 'production.report'],
  entities: orderEntities,
  isIncremental: false,
  fetchPage: (api, {cursor, limit}) =>
    api.get('/production-orders', {query: {cursor, limit, open: true}}),
  describeItem: order => ({
    id: order.id,
    companyId: order.company_id,
    searchText: `${order.product_name} #${order.number}`,
  }),
};

export function isOpenOrder({status}: ProductionOrder): boolean {
  return status === 'planned' || status === 'in_progress';
}

export function useRecipeList(filters: QueryOf<'/recipes'>): ListQuery<Recipe> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/recipes', {query}, {entities: ['recipe']});
}

export function useRecipeQuery(id: string): RecordQuery<Recipe> {
  return useApiQuery('/recipes/{id}', {path: {id}}, {entities: ['recipe']});
}

export function useRecipeCostQuery(id: string): RecordQuery<Schemas['RecipeCost']> {
  return useApiQuery('/recipes/{id}/cost', {path: {id}}, {entities: ['recipe', 'receipt']});
}

export function useOpenProductionOrders(search: string): ListQuery<ProductionOrder> {
  return useReferenceList(openProductionOrderSource, {companyId: useActiveCompanyId(), search});
}

export function useProductionOrderList(
  filters: QueryOf<'/production-orders'>,
  isEnabled: boolean,
): ListQuery<ProductionOrder> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/production-orders', {query}, {entities: orderEntities, isEnabled});
}

export function useProductionOrderQuery(id: string): RecordQuery<ProductionOrder> {
  return useApiQuery('/production-orders/{id}', {path: {id}}, {entities: orderEntities});
}

/** One order's reports do not follow the active company. */
export function useProductionReportList(orderId: string | undefined): ListQuery<ProductionReport> {
  const companyId = useActiveCompanyId();
  const query = orderId ? {order_id: orderId} : {company_id: companyId};
  return useApiList('/production-reports', {query}, {entities: ['production_report']});
}

export function useProductionReportQuery(id: string): RecordQuery<ProductionReport> {
  return useApiQuery('/production-reports/{id}', {path: {id}}, {entities: ['production_report']});
}
