import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useEmployeeDocumentList} from '../../api/hr';
import {
  ArchivedFilter,
  CompanyFilter,
  FilterBand,
  LedgerRow,
  PagedList,
  SearchBox,
} from '../../components';
import {useActiveCompanyId, useCompanyTag} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {ExpiryBadge} from './ExpiryBadge';

/** Without employeeId, it lists the documents of every employee of the active company. */
export function EmployeeDocumentList({employeeId}: {employeeId?: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const companyId = useActiveCompanyId();
  const getCompanyTag = useCompanyTag();
  const [archived, setArchived] = useState(false);
  const [search, setSearch] = useState('');
  const scope = employeeId ? {employee_id: employeeId} : {company_id: companyId};
  const documents = useEmployeeDocumentList({...scope, archived, search});

  return (
    <>
      <FilterBand>
        {!employeeId && <CompanyFilter />}
        <ArchivedFilter value={archived} onChange={setArchived} />
      </FilterBand>
      <SearchBox placeholder={t('employees.documents.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={documents}
        isFiltered={archived || search !== ''}
        empty={{
          icon: 'file-certificate-outline',
          title: t('employees.documents.emptyTitle'),
          hint: t('employees.documents.emptyHint'),
        }}
        renderItem={({id, title, expires_on, employee_name, company_id}) => (
          <LedgerRow
            title={title}
            details={employeeId ? undefined : [employee_name, getCompanyTag(company_id)]}
            badge={<ExpiryBadge expiresOn={expires_on} />}
            onPress={() => navigation.navigate('EmployeeDocument', {id})}
          />
        )}
      />
    </>
  );
}
