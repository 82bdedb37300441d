import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCompanyList} from '../../api/administration';
import {ActionBar, Badge, Button, LedgerRow, PagedList, Screen, SearchBox} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatTaxId} from '../../utils/fiscal';

export function CompanyListScreen({navigation}: ScreenProps<'CompanyList'>): ReactElement {
  const {t} = useTranslation();
  const canManage = useHasPermission('companies.manage');
  const [search, setSearch] = useState('');
  const companies = useCompanyList(search);

  return (
    <Screen title={t('admin.companies.title')}>
      <SearchBox onSearch={setSearch} />
      <PagedList
        query={companies}
        empty={{icon: 'magnify', title: t('common.noResults'), hint: t('common.noResultsHint')}}
        renderItem={company => (
          <LedgerRow
            title={company.legal_name}
            details={[formatTaxId(company.tax_id), company.address]}
            badge={
              !company.address && (
                <Badge tone="warning" label={t('admin.companies.missingAddress')} />
              )
            }
            onPress={() => navigation.navigate('Company', {id: company.id})}
          />
        )}
      />
      <ActionBar>
        {canManage && (
          <Button
            icon="plus"
            label={t('admin.companies.create')}
            onPress={() => navigation.navigate('CompanyForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
