import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useEmployeeList} from '../../api/hr';
import {
  ActionBar,
  ArchivedFilter,
  Button,
  CompanyFilter,
  FilterBand,
  IconButton,
  LedgerRow,
  PagedList,
  Screen,
  SearchBox,
} from '../../components';
import {useActiveCompanyId, useCompanyTag, useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatDocNumber} from './docNumber';
import {AccessBadge} from './EmployeeAccess';

export function EmployeeListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useHasPermission('hr.manage');
  const getCompanyTag = useCompanyTag();
  const [archived, setArchived] = useState(false);
  const [search, setSearch] = useState('');
  const employees = useEmployeeList({company_id: useActiveCompanyId(), archived, search});

  return (
    <Screen
      title={t('employees.title')}
      actions={
        <>
          <IconButton
            icon="file-certificate-outline"
            label={t('employees.documents.all')}
            onPress={() => navigation.navigate('EmployeeDocumentList')}
          />
          <IconButton
            icon="file-table-outline"
            label={t('spreadsheets.title')}
            onPress={() => navigation.navigate('Spreadsheets', {kind: 'employees'})}
          />
        </>
      }>
      <FilterBand>
        <CompanyFilter />
        <ArchivedFilter value={archived} onChange={setArchived} />
      </FilterBand>
      <SearchBox placeholder={t('employees.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={employees}
        isFiltered={archived || search !== ''}
        empty={{
          icon: 'badge-account-outline',
          title: t('employees.emptyTitle'),
          hint: t('employees.emptyHint'),
        }}
        renderItem={employee => (
          <LedgerRow
            title={employee.full_name}
            details={[
              formatDocNumber(employee.doc_number),
              employee.job_title,
              getCompanyTag(employee.company_id),
            ]}
            badge={<AccessBadge employee={employee} />}
            onPress={() => navigation.navigate('Employee', {id: employee.id})}
          />
        )}
      />
      <ActionBar>
        {canManage && (
          <Button
            icon="plus"
            label={t('employees.create')}
            onPress={() => navigation.navigate('EmployeeForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
