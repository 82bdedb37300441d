import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Product, useProductList} from '../../api/products';
import {
  ActionBar,
  Badge,
  Button,
  CompanyFilter,
  FilterBand,
  IconButton,
  LedgerRow,
  PagedList,
  Screen,
  SearchBox,
  StatusTabs,
} from '../../components';
import {useCompanyTag, useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatQuantity} from '../../utils/decimals';

type ProductFilter = 'active' | 'lowStock' | 'archived';

export function ProductListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useHasPermission('products.manage');
  const canExport = useHasPermission('products.view', 'products.manage');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ProductFilter>('active');
  const products = useProductList({
    search,
    archived: filter === 'archived',
    low_stock: filter === 'lowStock',
  });
  const openSpreadsheets = () => navigation.navigate('Spreadsheets', {kind: 'products'});

  return (
    <Screen
      title={t('catalog.title')}
      actions={
        canExport && (
          <IconButton
            icon="file-table-outline"
            label={t('spreadsheets.title')}
            onPress={openSpreadsheets}
          />
        )
      }>
      <FilterBand>
        <CompanyFilter />
      </FilterBand>
      <StatusTabs<ProductFilter>
        tabs={[
          {value: 'active', label: t('common.active')},
          {value: 'lowStock', label: t('catalog.lowStock')},
          {value: 'archived', label: t('common.archived')},
        ]}
        value={filter}
        onChange={setFilter}
      />
      <SearchBox placeholder={t('catalog.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={products}
        isFiltered={search !== '' || filter !== 'active'}
        empty={{
          icon: 'package-variant-closed',
          title: t('catalog.emptyTitle'),
          hint: t('catalog.emptyHint'),
          action: canManage && {label: t('catalog.importSpreadsheet'), onPress: openSpreadsheets},
        }}
        renderItem={product => <ProductRow product={product} />}
      />
      <ActionBar>
        {canManage && (
          <Button
            icon="plus"
            label={t('catalog.create')}
            onPress={() => navigation.navigate('ProductForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

function ProductRow({product}: {product: Product}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();

  return (
    <LedgerRow
      title={product.name}
      amount={formatQuantity(product.stock, product.base_unit)}
      amountColor={product.stock.startsWith('-') ? 'danger' : 'text'}
      details={[product.sku, getCompanyTag(product.company_id)]}
      badge={product.is_low_stock && <Badge tone="warning" label={t('catalog.lowStock')} />}
      onPress={() => navigation.navigate('Product', {id: product.id})}
    />
  );
}
