import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDashboardQuery} from '../../api/dashboard';
import type {Schemas} from '../../api/types';
import {Button, StatusTabs} from '../../components';
import {type ScreenParams, useAppNavigation} from '../../navigation/types';
import {AmountBars, type NamedAmount} from './AmountRows';
import {CARD_ROW_COUNT, DashboardCard} from './DashboardCard';
import {FigureCard, WeeklyTrend} from './FigureCard';
import type {CardProps, DashboardFilters} from './filters';
import {MonthChart} from './MonthChart';

type Dimension = Schemas['SalesDimension'];

const dimensions: Dimension[] = ['customer', 'product', 'salesperson'];

/** Returns the params that list the sales of one row of a ranking. */
export function buildOrderListParams(
  filters: DashboardFilters,
  dimension: Dimension,
  {id, name}: NamedAmount,
): ScreenParams['OrderList'] {
  return {
    filters: {...filters, delivered: true, [`${dimension}_id`]: id},
    names: {[dimension]: name},
  };
}

function useSalesLink(): (filters: DashboardFilters) => void {
  const navigation = useAppNavigation();
  return filters => navigation.navigate('OrderList', {filters: {...filters, delivered: true}});
}

export function SalesFigure({filters}: CardProps): ReactElement {
  const {t} = useTranslation();
  const openSales = useSalesLink();
  const sales = useDashboardQuery('/dashboard/sales', filters).data;

  return (
    <FigureCard
      title={t('dashboard.sales')}
      amount={sales?.total}
      currency={filters.currency}
      onPress={() => openSales(filters)}>
      {sales && <WeeklyTrend amounts={sales.weekly_totals} color="primary" />}
    </FigureCard>
  );
}

export function MonthlySalesCard({filters}: CardProps): ReactElement {
  const {t} = useTranslation();
  const openSales = useSalesLink();
  const query = useDashboardQuery('/dashboard/sales', filters);

  return (
    <DashboardCard
      icon="chart-bar"
      title={t('dashboard.salesByMonth')}
      query={query}
      isEmpty={({months}) => months.length === 0}
      emptyText={t('dashboard.noSales')}>
      {({months}) => (
        <MonthChart
          filters={filters}
          series={[{name: t('dashboard.sales'), color: 'primary', months}]}
          onPress={openSales}
        />
      )}
    </DashboardCard>
  );
}

export function SalesRankingCard({filters}: CardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [dimension, setDimension] = useState<Dimension>('customer');
  const query = useDashboardQuery('/dashboard/sales-ranking', {
    ...filters,
    dimension,
    limit: CARD_ROW_COUNT,
  });
  const tabs = dimensions.map(value => ({value, label: t(`dashboard.dimensions.${value}`)}));

  return (
    <DashboardCard
      icon="podium"
      title={t('dashboard.salesRanking')}
      tabs={<StatusTabs isCompact tabs={tabs} value={dimension} onChange={setDimension} />}
      query={query}
      isEmpty={({items}) => items.length === 0}
      emptyText={t('dashboard.noSales')}>
      {({items, next_cursor}) => (
        <>
          <AmountBars
            items={items}
            color="primary"
            currency={filters.currency}
            onPress={item =>
              navigation.navigate('OrderList', buildOrderListParams(filters, dimension, item))
            }
          />
          {next_cursor !== null && (
            <Button
              variant="text"
              label={t('dashboard.viewRanking')}
              onPress={() => navigation.navigate('SalesRanking', {filters, dimension})}
            />
          )}
        </>
      )}
    </DashboardCard>
  );
}
