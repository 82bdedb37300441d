import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshControl, ScrollView, StyleSheet} from 'react-native';

import {openProductionOrderSource} from '../../api/production';
import type {Currency} from '../../api/types';
import {
  EmptyState,
  FilterBand,
  getRecentMonths,
  type Period,
  PeriodFilter,
  Screen,
  SelectFilter,
  WrapRow,
} from '../../components';
import {colors, spacing} from '../../constants/theme';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useHasPermission, useStoredFilter, useToday} from '../../hooks/useSession';
import {currencies} from '../../utils/decimals';
import {paymentOrderPermissions} from '../payables/permissions';
import {AgingCard, AgingFigure, BalancesCard} from './AgingCards';
import {CashCard} from './CashCard';
import {CashFlowFigure, CategoryCard, MonthlyCashFlowCard} from './CashFlowCards';
import {ProductionCard} from './ProductionCard';
import {MonthlySalesCard, SalesFigure, SalesRankingCard} from './SalesCards';

const DEFAULT_MONTH_COUNT = 4;

export function DashboardScreen(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const refreshProps = usePullToRefresh();
  const [period = getRecentMonths(today, DEFAULT_MONTH_COUNT), setPeriod] = useState<Period>();
  const [currency = 'ARS', setCurrency] = useStoredFilter<Currency>('dashboardCurrency');

  return (
    <Screen title={t('dashboard.title')}>
      <FilterBand>
        <PeriodFilter value={period} onChange={setPeriod} />
        <SelectFilter<Currency>
          icon="currency-usd"
          label={t('common.currency')}
          options={currencies.map(value => ({value, label: t(`common.currencies.${value}`)}))}
          value={currency}
          onChange={setCurrency}
        />
      </FilterBand>
      <ScrollView
        style={styles.body}
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}>
        <PermittedCards period={period} currency={currency} />
      </ScrollView>
    </Screen>
  );
}

function PermittedCards({period, currency}: {period: Period; currency: Currency}) {
  const {t} = useTranslation();
  const filters = {...period, currency};
  const canView = {
    cash: useHasPermission('cash.view', 'cash.view_all'),
    orders: useHasPermission('orders.create', 'orders.view_all'),
    payables: useHasPermission(...paymentOrderPermissions),
    balances: useHasPermission('customers.view', 'suppliers.view'),
    production: useHasPermission(...openProductionOrderSource.permissions),
  };

  if (!Object.values(canView).includes(true)) {
    return (
      <EmptyState icon="lock-outline" title={t('dashboard.noCards')} hint={t('home.emptyHint')} />
    );
  }
  return (
    <>
      {canView.cash && <CashCard filters={filters} />}
      <WrapRow>
        {canView.orders && <SalesFigure filters={filters} />}
        {canView.cash && <CashFlowFigure filters={filters} />}
        {canView.orders && <AgingFigure side="receivables" currency={currency} />}
        {canView.payables && <AgingFigure side="payables" currency={currency} />}
      </WrapRow>
      {canView.orders && <MonthlySalesCard filters={filters} />}
      {canView.orders && <SalesRankingCard filters={filters} />}
      {canView.cash && <MonthlyCashFlowCard filters={filters} />}
      {canView.cash && <CategoryCard filters={filters} />}
      {canView.orders && <AgingCard side="receivables" currency={currency} />}
      {canView.payables && <AgingCard side="payables" currency={currency} />}
      {canView.balances && <BalancesCard currency={currency} />}
      {canView.production && <ProductionCard period={period} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1, backgroundColor: colors.background},
  content: {flexGrow: 1, gap: spacing.md, padding: spacing.gutter},
});
