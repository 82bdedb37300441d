import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {Entity, QueryOf, Schemas} from './types';

/** A company and a month, YYYY-MM. */
export type TaxMonth = Schemas['VATPeriod'];
export type MonthEnd = Schemas['MonthEnd'];
export type Regime = Schemas['WithholdingRegime'];
export type Reconciliation = Schemas['Reconciliation'];
export type ReconciliationItem = Schemas['ReconciliationItem'];

const monthEntities: Entity[] = ['invoice', 'payment_order', 'payment', 'supplier', 'vat_period'];

export function useMonthEndQuery(query: TaxMonth): RecordQuery<MonthEnd> {
  return useApiQuery('/reports/month-end', {query}, {entities: monthEntities});
}

export function useVatBook(query: TaxMonth): ListQuery<Schemas['VATBookEntry']> {
  return useApiList('/reports/vat-purchases', {query}, {entities: monthEntities});
}

export function useTaxLineList(
  query: QueryOf<'/reports/tax-lines'>,
): ListQuery<Schemas['TaxLine']> {
  return useApiList('/reports/tax-lines', {query}, {entities: monthEntities});
}

export function useRegimesQuery(): RecordQuery<Schemas['WithholdingRegimeList']> {
  return useApiQuery('/withholding-regimes', {}, {entities: ['withholding_regime']});
}

export function useTaxProfileQuery(id: string): RecordQuery<Schemas['SupplierTaxProfile']> {
  return useApiQuery('/suppliers/{id}/tax-profile', {path: {id}}, {entities: ['supplier']});
}

export function useReconciliationList(companyId: string): ListQuery<Reconciliation> {
  const query = {company_id: companyId};
  return useApiList('/reconciliations', {query}, {entities: ['reconciliation']});
}

export function useReconciliationQuery(id: string): RecordQuery<Reconciliation> {
  return useApiQuery('/reconciliations/{id}', {path: {id}}, {entities: ['invoice']});
}

export function useReconciliationItems(
  id: string,
  status: ReconciliationItem['status'],
): ListQuery<ReconciliationItem> {
  const request = {path: {id}, query: {status}};
  return useApiList('/reconciliations/{id}/items', request, {entities: ['invoice']});
}
