import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDownloadShare} from '../../api/files';
import {IconButton} from '../../components';
import {ExportButton} from '../spreadsheets/ExportButton';
import type {StatementFilters} from './Statement';

interface StatementActionsProps {
  kind: 'supplier' | 'customer';
  id: string;
  filters: StatementFilters;
}

/** The top bar actions that share a statement as XLSX or PDF, with the filters on screen. */
export function StatementActions({kind, id, filters}: StatementActionsProps): ReactElement {
  const {t} = useTranslation();
  const sharePdf = useDownloadShare(`/${kind}s/{id}/statement/pdf`);

  return (
    <>
      <ExportButton
        route={`/${kind}s/{id}/statement/xlsx`}
        request={{path: {id}, query: filters}}
        name={t('parties.statement')}
      />
      <IconButton
        icon="share-variant"
        label={t('common.share')}
        onPress={() => sharePdf({path: {id}, query: filters}, t('parties.statementFileName'))}
      />
    </>
  );
}
