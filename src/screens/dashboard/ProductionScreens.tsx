import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useDashboardList, useDashboardQuery} from '../../api/dashboard';
import {useProductionOrderList} from '../../api/production';
import {Card, FilterBand, PagedList, PeriodFilter, Screen, TotalBar} from '../../components';
import {colors, spacing} from '../../constants/theme';
import type {ScreenProps} from '../../navigation/types';
import {formatProgress, OrderProgress} from '../production/OrderProgress';
import {ProductionRow} from './ProductionCard';

export function ProductionResultListScreen({
  route,
}: ScreenProps<'ProductionResultList'>): ReactElement {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const results = useDashboardList('/dashboard/production', period);

  return (
    <Screen title={t('dashboard.production')}>
      <FilterBand>
        <PeriodFilter value={period} onChange={setPeriod} />
      </FilterBand>
      <PagedList
        query={results}
        empty={{icon: 'factory', title: t('dashboard.noProduction')}}
        renderItem={result => (
          <View style={styles.row}>
            <ProductionRow result={result} period={period} />
          </View>
        )}
      />
    </Screen>
  );
}

export function ProductionResultScreen({
  route,
  navigation,
}: ScreenProps<'ProductionResult'>): ReactElement {
  const {t} = useTranslation();
  const [period, setPeriod] = useState(route.params.period);
  const filters = {...period, product_id: route.params.productId};
  const orders = useProductionOrderList({...filters, exclude_cancelled: true}, true);
  const result = useDashboardQuery('/dashboard/production', filters).data?.items[0];

  return (
    <Screen title={route.params.name}>
      <FilterBand>
        <PeriodFilter value={period} onChange={setPeriod} />
      </FilterBand>
      <PagedList
        layout="cards"
        query={orders}
        empty={{icon: 'factory', title: t('dashboard.noProduction')}}
        renderItem={order => (
          <Card onPress={() => navigation.navigate('ProductionOrder', {id: order.id})}>
            <OrderProgress order={order} />
          </Card>
        )}
      />
      {result && <TotalBar label={t('common.total')} value={formatProgress(t, result)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
