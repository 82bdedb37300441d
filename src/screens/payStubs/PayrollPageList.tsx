import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type PayStubUpload, usePayrollPageList} from '../../api/payStubs';
import type {Schemas} from '../../api/types';
import {Notice, PagedList, SearchBox, StatusTabs} from '../../components';
import {translateErrorCode} from '../../utils/i18n';
import {PayrollPageCard} from './PayrollPageCard';

const pageFilters = ['unassigned', 'assigned', 'excluded'] as const;

/** Until the user picks a tab, it shows the pages that need a decision, and then the assigned ones. */
export function PayrollPageList({upload}: {upload: PayStubUpload}): ReactElement {
  const {t} = useTranslation();
  const [chosenFilter, setChosenFilter] = useState<Schemas['PayrollPageFilter']>();
  const [search, setSearch] = useState('');
  const hasUnassignedPages = upload.unassigned_page_count > 0;
  const filter = chosenFilter ?? (hasUnassignedPages ? 'unassigned' : 'assigned');
  const appliedSearch = filter === 'assigned' ? search : '';
  const pages = usePayrollPageList(upload.id, {filter, search: appliedSearch});
  const tabs = pageFilters.map(value => ({
    value,
    label: t(`payStubUploads.filters.${value}`),
    count: upload[`${value}_page_count`],
  }));

  return (
    <>
      {hasUnassignedPages && (
        <Notice tone="info" message={translateErrorCode('pages_unassigned')} />
      )}
      {!hasUnassignedPages && upload.repeated_employee_count > 0 && (
        <Notice
          tone="warning"
          message={t('payStubUploads.repeated', {count: upload.repeated_employee_count})}
        />
      )}
      <StatusTabs tabs={tabs} value={filter} onChange={setChosenFilter} />
      {filter === 'assigned' && (
        <SearchBox placeholder={t('employees.searchPlaceholder')} onSearch={setSearch} />
      )}
      <PagedList
        query={pages}
        layout="cards"
        isFiltered={appliedSearch !== ''}
        empty={{icon: 'file-check-outline', title: t('payStubUploads.noPages')}}
        renderItem={page => <PayrollPageCard upload={upload} page={page} />}
      />
    </>
  );
}
