import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useEmployeeDocumentList} from '../../api/hr';
import {ArchivedFilter, FilterBand, LedgerRow, PagedList, SearchBox} from '../../components';
import {useAppNavigation} from '../../navigation/types';
import {ExpiryBadge} from './ExpiryBadge';

export function EmployeeDocumentList({employeeId}: {employeeId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [archived, setArchived] = useState(false);
  const [search, setSearch] = useState('');
  const documents = useEmployeeDocumentList({employee_id: employeeId, archived, search});

  return (
    <>
      <FilterBand>
        <ArchivedFilter value={archived} onChange={setArchived} />
      </FilterBand>
      <SearchBox onSearch={setSearch} />
      <PagedList
        query={documents}
        isFiltered={archived || search !== ''}
        empty={{
          icon: 'file-certificate-outline',
          title: t('employees.documents.emptyTitle'),
          hint: t('employees.documents.emptyHint'),
        }}
        renderItem={({id, title, expires_on}) => (
          <LedgerRow
            title={title}
            badge={<ExpiryBadge expiresOn={expires_on} />}
            onPress={() => navigation.navigate('EmployeeDocument', {id})}
          />
        )}
      />
    </>
  );
}
