import {useWorkspace} from '../store/contexts';
import type {Schemas} from './types';

export type SpreadsheetKind = Schemas['SpreadsheetKind'];
export type ImportResult = Schemas['ImportResult'];

export function useImportPreview(): (body: Schemas['ImportRequest']) => Promise<ImportResult> {
  const {api} = useWorkspace();
  return body => api.post('/spreadsheet-imports/preview', {body});
}
