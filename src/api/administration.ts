import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

/** The most companies that one membership can have. */
const MAX_COMPANY_COUNT = 200;

export function useUserList(query: QueryOf<'/users'>): ListQuery<Schemas['User']> {
  return useApiList('/users', {query}, {entities: ['user', 'role']});
}

export function useUserQuery(id: string): RecordQuery<Schemas['User']> {
  return useApiQuery('/users/{id}', {path: {id}}, {entities: ['user', 'role']});
}

export function useRoleList(search: string): ListQuery<Schemas['Role']> {
  return useApiList('/roles', {query: {search}}, {entities: ['role', 'user']});
}

export function useRoleQuery(id: string): RecordQuery<Schemas['Role']> {
  return useApiQuery('/roles/{id}', {path: {id}}, {entities: ['role', 'user']});
}

export function useCompanyList(search?: string): ListQuery<Schemas['Company']> {
  return useApiList(
    '/companies',
    {query: {search, limit: MAX_COMPANY_COUNT}},
    {entities: ['company']},
  );
}

export function useCompanyQuery(id: string): RecordQuery<Schemas['Company']> {
  return useApiQuery('/companies/{id}', {path: {id}}, {entities: ['company']});
}

export function useFirstStepsQuery(): RecordQuery<Schemas['FirstSteps']> {
  return useApiQuery(
    '/first-steps',
    {},
    {entities: ['organization', 'company', 'user', 'register', 'product', 'customer', 'document']},
  );
}

export function useDeviceList(): ListQuery<Schemas['Device']> {
  return useApiList('/devices', {}, {entities: ['session', 'user']});
}
