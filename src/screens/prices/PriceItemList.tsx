import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type PriceItem, type PriceList, usePriceItemLookup, usePriceItems} from '../../api/prices';
import {
  ActionBar,
  Button,
  Card,
  CheckRow,
  FilterBand,
  FilterRow,
  LedgerRow,
  PagedList,
  SearchBox,
  SelectFilter,
} from '../../components';
import {useAppNavigation} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {usePresentationPicker} from '../catalog/useProductPicker';

/** The prices of list. Repricing applies to the selected rows, or else to those that the search shows. */
export function PriceItemList({list, canEdit}: {list: PriceList; canEdit: boolean}): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  // The selected presentation ids, or undefined outside selection mode.
  const [selection, setSelection] = useState<string[]>();
  const items = usePriceItems({list_id: list.id, search});

  return (
    <>
      <FilterBand>
        <FilterRow
          icon="tag-outline"
          label={t('prices.prices')}
          value={t(list.includes_vat ? 'prices.withVat' : 'prices.plusVat')}
        />
        {list.archived && (
          <FilterRow
            icon="archive-outline"
            label={t('common.status')}
            value={t('prices.archived')}
          />
        )}
        {canEdit && (
          <SelectFilter
            icon="checkbox-multiple-marked-outline"
            label={t('prices.repriceScope')}
            options={[
              {value: false, label: t('prices.wholeList')},
              {value: true, label: t('prices.selectProducts')},
            ]}
            value={selection !== undefined}
            onChange={isSelecting => setSelection(isSelecting ? [] : undefined)}
          />
        )}
      </FilterBand>
      <SearchBox placeholder={t('catalog.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={items}
        layout={selection ? 'cards' : 'rows'}
        isFiltered={search !== ''}
        empty={{
          icon: 'tag-outline',
          title: t('prices.emptyListTitle'),
          hint: t('prices.emptyListHint'),
        }}
        renderItem={item =>
          selection ? (
            <SelectablePriceCard item={item} selection={selection} onChange={setSelection} />
          ) : (
            <PriceRow list={list} item={item} canEdit={canEdit} />
          )
        }
      />
      {canEdit && (
        <EditActions
          list={list}
          search={search}
          selection={selection}
          hasItems={Boolean(items.data?.length)}
        />
      )}
    </>
  );
}

interface SelectablePriceCardProps {
  item: PriceItem;
  selection: string[];
  onChange(selection: string[]): void;
}

function SelectablePriceCard({item, selection, onChange}: SelectablePriceCardProps) {
  const otherIds = selection.filter(id => id !== item.presentation_id);
  return (
    <Card>
      <CheckRow
        title={item.product_name}
        subtitle={`${item.presentation_name} · ${formatMoney(item.price, item.currency)}`}
        isChecked={selection.includes(item.presentation_id)}
        onChange={isChecked => onChange(isChecked ? [...otherIds, item.presentation_id] : otherIds)}
      />
    </Card>
  );
}

function PriceRow({list, item, canEdit}: {list: PriceList; item: PriceItem; canEdit: boolean}) {
  const navigation = useAppNavigation();
  const presentation = {id: item.presentation_id, name: item.presentation_name};
  return (
    <LedgerRow
      title={item.product_name}
      amount={formatMoney(item.price, item.currency)}
      details={[item.presentation_name, item.sku]}
      onPress={() =>
        canEdit
          ? navigation.navigate('PriceForm', {
              list,
              productName: item.product_name,
              presentation,
              item,
            })
          : navigation.navigate('PriceHistory', {item})
      }
    />
  );
}

interface EditActionsProps {
  list: PriceList;
  search: string;
  selection: string[] | undefined;
  hasItems: boolean;
}

function EditActions({list, search, selection, hasItems}: EditActionsProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const pickPresentation = usePresentationPicker(list.company_id);
  const findPriceItem = usePriceItemLookup(list.id);

  async function addPrice() {
    const picked = await pickPresentation();
    if (picked) {
      const {product, presentation} = picked;
      const item = await findPriceItem(presentation);
      navigation.navigate('PriceForm', {list, productName: product.name, presentation, item});
    }
  }

  return selection ? (
    <ActionBar>
      <Button
        label={t('prices.repriceSelection', {count: selection.length})}
        isDisabled={selection.length === 0}
        onPress={() => navigation.navigate('Reprice', {list, presentationIds: selection})}
      />
    </ActionBar>
  ) : (
    <ActionBar>
      <Button variant="outline" label={t('prices.addPrice')} onPress={addPrice} />
      <Button
        icon="trending-up"
        label={t('prices.raise')}
        isDisabled={!hasItems}
        onPress={() => navigation.navigate('Reprice', {list, search})}
      />
    </ActionBar>
  );
}
