import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {isRejection} from '../api/errors';
import {formatDateTime} from '../utils/dates';
import {Notice} from './Notice';
import {ErrorState, LoadingState} from './States';

interface QueryViewProps<Data> {
  query: {data?: Data; error: unknown; dataUpdatedAt: number; refetch(): unknown};
  children(data: Data): ReactNode;
}

/** Shows a query's loading or error state, or its data, with the data's age when it could not be refreshed. */
export function QueryView<Data>({query, children}: QueryViewProps<Data>): ReactElement {
  const {t} = useTranslation();
  const {data, error} = query;
  const retry = () => query.refetch();

  if (error && (data === undefined || isRejection(error))) {
    return <ErrorState error={error} onRetry={retry} />;
  }
  if (data === undefined) {
    return <LoadingState />;
  }
  return (
    <>
      {Boolean(error) && (
        <Notice
          tone="neutral"
          icon="history"
          message={t('common.cachedAt', {time: formatDateTime(query.dataUpdatedAt)})}
          action={{label: t('common.retry'), onPress: retry}}
        />
      )}
      {children(data)}
    </>
  );
}
