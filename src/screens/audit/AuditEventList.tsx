import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useAuditEventList} from '../../api/audit';
import type {QueryOf} from '../../api/types';
import {LedgerRow, PagedList} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {describeEvent} from './describeEvent';

interface AuditEventListProps {
  filters: QueryOf<'/audit-events'>;
  isFiltered?: boolean;
}

export function AuditEventList({filters, isFiltered}: AuditEventListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const events = useAuditEventList(filters);

  return (
    <PagedList
      query={events}
      isFiltered={isFiltered}
      empty={{icon: 'history', title: t('audit.emptyTitle'), hint: t('audit.emptyHint')}}
      renderItem={event => (
        <LedgerRow
          title={describeEvent(event)}
          details={[formatDateTime(event.at), event.company_id && getCompanyTag(event.company_id)]}
          onPress={() => navigation.push('AuditEvent', {event})}
        />
      )}
    />
  );
}
