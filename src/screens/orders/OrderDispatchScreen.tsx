import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {type OrderSummary, useOrderList} from '../../api/orders';
import {
  ActionBar,
  Button,
  CheckRow,
  FilterBand,
  PagedList,
  type Period,
  PeriodFilter,
  Screen,
  TotalBar,
} from '../../components';
import {colors, spacing} from '../../constants/theme';
import type {ScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {formatSums} from '../parties/balances';
import {useOrderDispatch} from './useOrderDispatch';

export function OrderDispatchScreen({navigation}: ScreenProps<'OrderDispatch'>): ReactElement {
  const {t} = useTranslation();
  const dispatchOrders = useOrderDispatch();
  const [period, setPeriod] = useState<Period>({});
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = useOrderList({status: 'confirmed', limit: 200, ...period});
  const orders = query.data ?? [];
  const selected = orders.filter(order => selectedIds.includes(order.id));
  const hasSelectedAll = selected.length > 0 && selected.length === orders.length;

  async function dispatchSelection() {
    if (await dispatchOrders(selected)) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('orders.dispatchTitle')}>
      <FilterBand>
        <PeriodFilter value={period} onChange={setPeriod} />
      </FilterBand>
      <PagedList
        query={query}
        isFiltered={period.date_from !== undefined}
        empty={{
          icon: 'truck-outline',
          title: t('orders.nothingToDispatch'),
          hint: t('orders.nothingToDispatchHint'),
        }}
        renderItem={order => (
          <SelectableOrder
            order={order}
            isChecked={selectedIds.includes(order.id)}
            onChange={isChecked =>
              setSelectedIds(ids =>
                isChecked ? [...ids, order.id] : ids.filter(id => id !== order.id),
              )
            }
          />
        )}
      />
      <TotalBar
        label={t('orders.total', {count: selected.length})}
        value={formatSums(selected, order => order.total)}
      />
      <ActionBar>
        <Button
          variant="outline"
          label={t(hasSelectedAll ? 'orders.selectNone' : 'orders.selectAll')}
          onPress={() => setSelectedIds(hasSelectedAll ? [] : orders.map(order => order.id))}
        />
        <Button
          variant="success"
          label={t('orders.assignDriver')}
          isDisabled={selected.length === 0}
          onPress={dispatchSelection}
        />
      </ActionBar>
    </Screen>
  );
}

function SelectableOrder({
  order,
  ...check
}: {
  order: OrderSummary;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}) {
  const {t} = useTranslation();
  const details = [
    t('orders.number', {number: order.number}),
    formatDate(order.date),
    formatMoney(order.total, order.currency),
    order.has_superseded_price && t('orders.supersededPrice'),
  ];
  return (
    <View style={styles.row}>
      <CheckRow
        {...check}
        title={order.customer_name}
        subtitle={details.filter(Boolean).join(' · ')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
