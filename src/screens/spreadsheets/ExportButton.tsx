import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDownloadShare} from '../../api/files';
import type {RequestOf, RequestParts, Route} from '../../api/types';
import {IconButton} from '../../components';

type ExportRoute = Extract<Route<'get'>, `${string}/xlsx`>;

interface ListExport<R extends ExportRoute> {
  route: R;
  /** The filters of the list on screen. */
  request: RequestOf<'get', R>;
  /** The file's name, without its extension. */
  name: string;
}

/** Returns a function that shares a list as an XLSX file in the user's language. */
export function useListExport<R extends ExportRoute>({
  route,
  request,
  name,
}: ListExport<R>): () => Promise<void> {
  const {i18n} = useTranslation();
  const shareDownload = useDownloadShare(route);
  const query = {...(request as RequestParts).query, language: i18n.language};
  return () => shareDownload({...request, query}, `${name}.xlsx`);
}

/** The top bar action of useListExport. */
export function ExportButton<R extends ExportRoute>(props: ListExport<R>): ReactElement {
  const {t} = useTranslation();
  const exportList = useListExport(props);
  return (
    <IconButton
      icon="file-table-outline"
      label={t('spreadsheets.exportToExcel')}
      onPress={exportList}
    />
  );
}
