import type {ReferenceSource} from '../cache/ReferenceStore';
import {useReferenceList} from '../hooks/useReferenceData';
import {useActiveCompanyId} from '../hooks/useSession';
import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {Currency, Entity, QueryOf, Schemas} from './types';

export type Register = Schemas['Register'];
export type Category = Schemas['CashCategory'];
export type CashMovement = Schemas['CashMovement'];
export type Transfer = Schemas['Transfer'];
export type MovementFilters = QueryOf<'/cash-totals'>;

export const registerKinds: Register['kind'][] = ['cash', 'bank', 'checks'];

/** The company that receives a transfer from another gets only the live event of its movement. */
const transferEntities: Entity[] = ['transfer', 'cash_movement'];

/** The registers that the user may choose in a form. Those without a balance can only be posted to. */
export const registerSource: ReferenceSource<Register> = {
  kind: 'registers',
  permissions: [
    'cash.view',
    'cash.view_all',
    'cash.create',
    'cash.transfer',
    'cash.manage',
    'payment_orders.prepare',
    'expenses.create',
    'expenses.reimburse',
    'payments.collect',
    'hr.manage',
  ],
  entities: ['register', 'cash_movement'],
  isIncremental: false,
  fetchPage: (api, {cursor, limit}) =>
    api.get('/registers', {query: {cursor, limit, selectable: true}}),
  describeItem: ({id, company_id, name, user_name = '', currency}) => ({
    id,
    companyId: company_id,
    searchText: `${name} ${user_name}`,
    groupKey: currency,
  }),
};

export const categorySource: ReferenceSource<Category> = {
  kind: 'categories',
  permissions: ['cash.view', 'cash.view_all', 'cash.create', 'expenses.create'],
  entities: ['category'],
  isIncremental: false,
  fetchPage: (api, {cursor, limit}) => api.get('/categories', {query: {cursor, limit}}),
  describeItem: ({id, company_id, name, kind, key}) => ({
    id,
    companyId: company_id,
    searchText: name,
    // Forms ask for a kind, and so leave out the categories that only the server assigns.
    groupKey: key ?? kind,
  }),
};

export interface RegisterOptionFilter {
  companyId?: string;
  currency?: Currency;
  isEligible?(register: Register): boolean;
}

/** Reports whether the user may see the register's balance and movements. */
export function isRegisterVisible(register: Register): boolean {
  return register.balance !== undefined;
}

/** The pick list of registers, from SQLite. */
export function useRegisterOptions(
  search: string,
  {companyId, currency, isEligible = () => true}: RegisterOptionFilter,
): ListQuery<Register> {
  const query = useReferenceList(registerSource, {search, companyId, groupKey: currency});
  return {...query, data: query.data?.filter(isEligible)} as ListQuery<Register>;
}

/** When the list has never loaded on this phone and cannot now, it comes from the pick list. */
export function useRegisterList(search: string, archived: boolean): ListQuery<Register> {
  const companyId = useActiveCompanyId();
  const list = useApiList(
    '/registers',
    {query: {company_id: companyId, search, archived}},
    {entities: registerSource.entities},
  );
  const options = useRegisterOptions(search, {companyId, isEligible: isRegisterVisible});
  return list.isLoadingError && !archived && options.data?.length ? options : list;
}

export function useRegisterQuery(id: string): RecordQuery<Register> {
  return useApiQuery('/registers/{id}', {path: {id}}, {entities: registerSource.entities});
}

export function useCategoryList(filters: QueryOf<'/categories'>): ListQuery<Category> {
  const query = {company_id: useActiveCompanyId(), ...filters};
  return useApiList('/categories', {query}, {entities: ['category']});
}

export function useCategoryQuery(id: string | undefined): RecordQuery<Category> {
  return useApiQuery(
    '/categories/{id}',
    {path: {id: id ?? ''}},
    {entities: ['category'], isEnabled: id !== undefined},
  );
}

/** One register's movements do not follow the active company. */
export function useMovementScope(filters: MovementFilters): MovementFilters {
  const companyId = useActiveCompanyId();
  return filters.register_id ? filters : {company_id: companyId, ...filters};
}

export function useMovementList(filters: MovementFilters): ListQuery<CashMovement> {
  return useApiList(
    '/cash-movements',
    {query: useMovementScope(filters)},
    {entities: ['cash_movement']},
  );
}

export function useCashTotalsQuery(filters: MovementFilters): RecordQuery<Schemas['CashTotals']> {
  return useApiQuery(
    '/cash-totals',
    {query: useMovementScope(filters)},
    {entities: ['cash_movement']},
  );
}

export function useMovementQuery(id: string): RecordQuery<CashMovement> {
  return useApiQuery('/cash-movements/{id}', {path: {id}}, {entities: ['cash_movement']});
}

export function useTransferList(): ListQuery<Transfer> {
  return useApiList(
    '/transfers',
    {query: {company_id: useActiveCompanyId()}},
    {entities: transferEntities},
  );
}

export function useTransferQuery(id: string): RecordQuery<Transfer> {
  return useApiQuery('/transfers/{id}', {path: {id}}, {entities: transferEntities});
}
