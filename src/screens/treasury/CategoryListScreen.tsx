import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Category, useCategoryList} from '../../api/treasury';
import {
  ActionBar,
  ArchivedFilter,
  Button,
  CompanyFilter,
  FilterBand,
  LedgerRow,
  PagedList,
  Screen,
  SearchBox,
  StatusTabs,
} from '../../components';
import {useCompanyTag, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';

export function CategoryListScreen({navigation}: ScreenProps<'CategoryList'>): ReactElement {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  const canManage = useHasPermission('cash.manage');
  const [kind, setKind] = useState<Category['kind']>('out');
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const categories = useCategoryList({kind, search, archived});

  return (
    <Screen title={t('treasury.categories')}>
      <FilterBand>
        <CompanyFilter />
        <ArchivedFilter value={archived} onChange={setArchived} />
      </FilterBand>
      <StatusTabs
        tabs={(['out', 'in'] as const).map(value => ({value, label: t(`treasury.flows.${value}`)}))}
        value={kind}
        onChange={setKind}
      />
      <SearchBox onSearch={setSearch} />
      <PagedList
        query={categories}
        isFiltered={search !== '' || archived}
        empty={{
          icon: 'tag-outline',
          title: t('treasury.noCategoriesTitle'),
          hint: t('treasury.noCategoriesHint'),
        }}
        renderItem={category => (
          <LedgerRow
            title={category.name}
            details={[
              category.key && t('treasury.automaticCategory'),
              getCompanyTag(category.company_id),
            ]}
            onPress={() => navigation.navigate('Category', {id: category.id})}
          />
        )}
      />
      <ActionBar>
        {canManage && (
          <Button
            icon="plus"
            label={t('treasury.createCategory')}
            onPress={() => navigation.navigate('CategoryForm', {kind})}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
