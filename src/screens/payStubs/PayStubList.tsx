import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {usePayStubList} from '../../api/payStubs';
import type {QueryOf} from '../../api/types';
import {LedgerRow, PagedList} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {PayStubBadges} from './PayStubBadges';
import {usePeriodTitle} from './usePeriodTitle';

interface PayStubListProps {
  /** With a period, rows are titled by employee. Otherwise they are one person's, titled by period. */
  filters: QueryOf<'/pay-stubs'>;
  header?: ReactElement;
}

export function PayStubList({filters, header}: PayStubListProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const getPeriodTitle = usePeriodTitle();
  const stubs = usePayStubList(filters);

  return (
    <PagedList
      query={stubs}
      header={header}
      isFiltered={Boolean(filters.search || filters.filter)}
      empty={{
        icon: 'file-sign',
        title: t('payStubs.emptyTitle'),
        hint: t(filters.mine ? 'payStubs.mineEmptyHint' : 'payStubs.emptyHint'),
      }}
      renderItem={stub => (
        <LedgerRow
          title={filters.period ? stub.employee_name : getPeriodTitle(stub)}
          details={[
            filters.period && stub.title,
            getCompanyTag(stub.company_id),
            stub.signed_at && formatDateTime(stub.signed_at),
          ]}
          badge={<PayStubBadges stub={stub} />}
          onPress={() => navigation.push('PayStub', {id: stub.id})}
        />
      )}
    />
  );
}
