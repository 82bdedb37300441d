import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDashboardList, useDashboardQuery} from '../../api/dashboard';
import {FilterBand, PagedList, type Period, PeriodFilter, Screen, TotalBar} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {AmountRow} from './AmountRows';
import {CARD_ROW_COUNT} from './DashboardCard';
import {buildOrderListParams} from './SalesCards';

export function SalesRankingScreen({route, navigation}: ScreenProps<'SalesRanking'>): ReactElement {
  const {t} = useTranslation();
  const {dimension} = route.params;
  const {currency, ...initialPeriod} = route.params.filters;
  const [period, setPeriod] = useState<Period>(initialPeriod);
  const filters = {...period, currency};
  const rows = useDashboardList('/dashboard/sales-ranking', {...filters, dimension});
  const ranking = useDashboardQuery('/dashboard/sales-ranking', {
    ...filters,
    dimension,
    limit: CARD_ROW_COUNT,
  }).data;

  return (
    <Screen title={t(`dashboard.salesBy.${dimension}`)}>
      <FilterBand>
        <PeriodFilter value={period} onChange={setPeriod} />
      </FilterBand>
      <PagedList
        query={rows}
        empty={{icon: 'podium', title: t('dashboard.noSales')}}
        renderItem={item => (
          <AmountRow
            item={item}
            currency={currency}
            onPress={() =>
              navigation.navigate('OrderList', buildOrderListParams(filters, dimension, item))
            }
          />
        )}
      />
      {ranking && (
        <TotalBar label={t('common.total')} value={formatMoney(ranking.total, currency)} />
      )}
    </Screen>
  );
}

export function PartyBalanceListScreen({
  route,
  navigation,
}: ScreenProps<'PartyBalanceList'>): ReactElement {
  const {t} = useTranslation();
  const {kind, currency} = route.params;
  const rows = useDashboardList('/dashboard/balances', {kind, currency});
  const ranking = useDashboardQuery('/dashboard/balances', {kind, currency, limit: 1}).data;
  const partyScreen = kind === 'customer' ? 'Customer' : 'Supplier';

  return (
    <Screen title={t(`dashboard.balances.${kind}`)}>
      <PagedList
        query={rows}
        empty={{icon: 'scale-balance', title: t('dashboard.noBalances')}}
        renderItem={item => (
          <AmountRow
            item={item}
            currency={currency}
            onPress={({id}) => navigation.navigate(partyScreen, {id})}
          />
        )}
      />
      {ranking && (
        <TotalBar label={t('common.total')} value={formatMoney(ranking.total, currency)} />
      )}
    </Screen>
  );
}
