import type {ImportResult, SpreadsheetKind} from '../../api/spreadsheets';
import type {Schemas} from '../../api/types';
import type {AppModule} from '../../navigation/types';
import {ImportPreviewScreen} from './ImportPreviewScreen';
import {listExportableKinds} from './kinds';
import {SpreadsheetsScreen} from './SpreadsheetsScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Spreadsheets: {kind: SpreadsheetKind} | undefined;
    ImportPreview: {fileName: string; request: Schemas['ImportRequest']; preview: ImportResult};
  }
}

export const spreadsheetsModule: AppModule = {
  screens: {Spreadsheets: SpreadsheetsScreen, ImportPreview: ImportPreviewScreen},
  settingsEntries: [
    {
      screen: 'Spreadsheets',
      icon: 'file-table-outline',
      titleKey: 'spreadsheets.title',
      isVisible: membership => listExportableKinds(membership).length > 0,
    },
  ],
};
