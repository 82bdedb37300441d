import {memo, type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {type PriceItem, priceItemSource} from '../../../api/prices';
import {
  AppText,
  EmptyState,
  Icon,
  PagedList,
  SearchBox,
  Touchable,
  useOverlay,
} from '../../../components';
import {sizes, spacing} from '../../../constants/theme';
import {useReferenceList} from '../../../hooks/useReferenceData';
import {useHasPermission} from '../../../hooks/useSession';
import {formatMoney} from '../../../utils/decimals';
import {computeLineAmount} from '../amounts';
import {StepperRow} from '../StepperRow';
import {buildCartLine, type CartLine, type EntryStore, saveLine} from './orderEntry';
import {PriceSheet} from './PriceSheet';

/** What the entry's price list sells, searched on the phone. */
export function ProductList({store}: {store: EntryStore}): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const listId = useStore(store, entry => entry.list.id);
  const items = useReferenceList(priceItemSource, {search, groupKey: listId});

  return (
    <>
      <SearchBox placeholder={t('orders.productPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={items}
        isFiltered={search !== ''}
        empty={{
          icon: 'tag-outline',
          title: t('orders.emptyListTitle'),
          hint: t('orders.emptyListHint'),
        }}
        // The rows of the previous list stay in the query until those of a new one are read.
        renderItem={item =>
          item.list_id === listId ? <ProductRow store={store} item={item} /> : null
        }
      />
    </>
  );
}

export function Cart({store}: {store: EntryStore}): ReactElement {
  const {t} = useTranslation();
  const lines = useStore(store, entry => entry.lines);
  const canEditPrice = useHasPermission('orders.override_price');

  return (
    <FlatList
      data={Object.values(lines)}
      keyExtractor={line => line.presentation_id}
      renderItem={({item}) => (
        <MemoizedLineRow store={store} line={item} canEditPrice={canEditPrice} />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="cart-outline"
          title={t('orders.emptyCartTitle')}
          hint={t('orders.emptyCartHint')}
        />
      }
      keyboardShouldPersistTaps="handled"
      style={styles.cart}
    />
  );
}

function ProductRow({store, item}: {store: EntryStore; item: PriceItem}) {
  const line = useStore(store, entry => entry.lines[item.presentation_id]);
  const draft = useStore(store, entry => entry.draft);
  return (
    <LineRow store={store} line={line ?? buildCartLine(item, '0', draft)} canEditPrice={false} />
  );
}

function LineRow({
  store,
  line,
  canEditPrice,
}: {
  store: EntryStore;
  line: CartLine;
  canEditPrice: boolean;
}) {
  const {t} = useTranslation();
  const {showSheet} = useOverlay();
  const {currency, includes_vat} = useStore(store, entry => entry.list);
  const discount_percent = useStore(store, entry => entry.discountPercent);
  const price = formatMoney(line.unit_price, currency);
  const amount = computeLineAmount(line, {includes_vat, discount_percent});

  async function editPrice() {
    const unit_price = await showSheet<string>(close => (
      <PriceSheet line={line} currency={currency} onSave={close} />
    ));
    if (unit_price) {
      saveLine(store, {...line, unit_price});
    }
  }

  return (
    <View style={styles.row}>
      <StepperRow line={line} onChange={qty => saveLine(store, {...line, qty})}>
        <Touchable
          aria-label={
            canEditPrice ? t('orders.editPrice', {name: line.product_name, price}) : undefined
          }
          onPress={canEditPrice ? editPrice : undefined}
          style={[styles.prices, canEditPrice && styles.editablePrices]}>
          <AppText variant="label">{includes_vat ? price : t('orders.netPrice', {price})}</AppText>
          {canEditPrice && <Icon name="pencil-outline" size={16} color="primary" />}
        </Touchable>
        {/* The line keeps its height at zero, so that the rows below do not move under the thumb. */}
        <AppText variant="label" color="successText">
          {line.qty === '0' ? ' ' : t('orders.subtotal', {amount: formatMoney(amount, currency)})}
        </AppText>
      </StepperRow>
    </View>
  );
}

const MemoizedLineRow = memo(LineRow);

const styles = StyleSheet.create({
  cart: {flex: 1},
  row: {paddingHorizontal: spacing.gutter},
  prices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.xs,
  },
  editablePrices: {minHeight: sizes.touchTarget},
});
