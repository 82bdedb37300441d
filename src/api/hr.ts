import {type ListQuery, type RecordQuery, useApiList, useApiQuery} from './queries';
import type {QueryOf, Schemas} from './types';

export type Employee = Schemas['Employee'];
export type EmployeeDocument = Schemas['EmployeeDocument'];
export type HrNotice = Schemas['HrNotice'];
export type HrNoticeKind = Schemas['HrNoticeKind'];

export function useEmployeeList(query: QueryOf<'/employees'>): ListQuery<Employee> {
  return useApiList('/employees', {query}, {entities: ['employee', 'user', 'chat_link']});
}

export function useEmployeeQuery(id: string): RecordQuery<Employee> {
  return useApiQuery(
    '/employees/{id}',
    {path: {id}},
    {entities: ['employee', 'user', 'chat_link']},
  );
}

export function useEmployeeDocumentList(
  query: QueryOf<'/employee-documents'>,
): ListQuery<EmployeeDocument> {
  return useApiList('/employee-documents', {query}, {entities: ['employee_document']});
}

export function useEmployeeDocumentQuery(id: string): RecordQuery<EmployeeDocument> {
  return useApiQuery('/employee-documents/{id}', {path: {id}}, {entities: ['employee_document']});
}

export function useHrNoticeList(query: QueryOf<'/hr-notices'>): ListQuery<HrNotice> {
  return useApiList('/hr-notices', {query}, {entities: ['hr_notice', 'employee']});
}

export function useHrNoticeQuery(id: string): RecordQuery<HrNotice> {
  return useApiQuery('/hr-notices/{id}', {path: {id}}, {entities: ['hr_notice']});
}
