import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePriceLists} from '../../api/prices';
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
} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';

export function PriceListsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const [search, setSearch] = useState('');
  const [archived, setArchived] = useState(false);
  const lists = usePriceLists({search, archived});

  return (
    <Screen title={t('prices.title')}>
      <FilterBand>
        <CompanyFilter />
        <ArchivedFilter value={archived} onChange={setArchived} />
      </FilterBand>
      <SearchBox onSearch={setSearch} />
      <PagedList
        query={lists}
        isFiltered={search !== '' || archived}
        empty={{
          icon: 'tag-multiple-outline',
          title: t('prices.emptyTitle'),
          hint: t('prices.emptyHint'),
        }}
        renderItem={list => (
          <LedgerRow
            title={list.name}
            details={[
              t(`common.currencies.${list.currency}`),
              t(list.includes_vat ? 'prices.withVat' : 'prices.plusVat'),
              getCompanyTag(list.company_id),
            ]}
            onPress={() => navigation.navigate('PriceList', {id: list.id})}
          />
        )}
      />
      <ActionBar>
        <Button
          icon="plus"
          label={t('prices.create')}
          onPress={() => navigation.navigate('PriceListForm')}
        />
      </ActionBar>
    </Screen>
  );
}
