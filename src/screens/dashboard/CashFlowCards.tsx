import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDashboardQuery} from '../../api/dashboard';
import type {MovementFilters} from '../../api/treasury';
import type {Schemas} from '../../api/types';
import {BarRow, StatusTabs} from '../../components';
import {useAppNavigation} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {AmountBars} from './AmountRows';
import {DashboardCard} from './DashboardCard';
import {FigureCard, WeeklyTrend} from './FigureCard';
import type {CardProps} from './filters';
import {MonthChart} from './MonthChart';

type Direction = Schemas['CashDirection'];

const directions: Direction[] = ['in', 'out'];
const directionColors = {in: 'success', out: 'chartOrange'} as const;

function useMovementLink(): (filters: MovementFilters) => void {
  const navigation = useAppNavigation();
  return filters => navigation.navigate('MovementList', {...filters, categorized: true});
}

export function CashFlowFigure({filters}: CardProps): ReactElement {
  const {t} = useTranslation();
  const openMovements = useMovementLink();
  const flow = useDashboardQuery('/dashboard/cash-flow', filters).data;

  return (
    <FigureCard
      title={t('dashboard.netFlow')}
      amount={flow?.net}
      currency={filters.currency}
      onPress={() => openMovements(filters)}>
      {flow && (
        <WeeklyTrend
          amounts={flow.weekly_net}
          color={directionColors[Number(flow.net) < 0 ? 'out' : 'in']}
        />
      )}
    </FigureCard>
  );
}

export function MonthlyCashFlowCard({filters}: CardProps): ReactElement {
  const {t} = useTranslation();
  const openMovements = useMovementLink();
  const query = useDashboardQuery('/dashboard/cash-flow', filters);

  return (
    <DashboardCard
      icon="swap-vertical"
      title={t('dashboard.cashFlow')}
      query={query}
      isEmpty={flow => directions.every(direction => flow[direction].months.length === 0)}
      emptyText={t('dashboard.noMovements')}>
      {flow => (
        <>
          <MonthChart
            filters={filters}
            series={directions.map(direction => ({
              name: t(`treasury.flows.${direction}`),
              color: directionColors[direction],
              months: flow[direction].months,
            }))}
            onPress={openMovements}
          />
          {directions.map(direction => (
            <BarRow
              key={direction}
              title={t(`treasury.flows.${direction}`)}
              amount={formatMoney(flow[direction].total, filters.currency)}
              value={Number(flow[direction].total)}
              maximum={Math.max(Number(flow.in.total), Number(flow.out.total))}
              color={directionColors[direction]}
              onPress={() => openMovements({...filters, direction})}
            />
          ))}
        </>
      )}
    </DashboardCard>
  );
}

export function CategoryCard({filters}: CardProps): ReactElement {
  const {t} = useTranslation();
  const openMovements = useMovementLink();
  const [direction, setDirection] = useState<Direction>('out');
  const query = useDashboardQuery('/dashboard/cash-flow', filters);
  const tabs = directions.map(value => ({value, label: t(`treasury.flows.${value}`)}));

  return (
    <DashboardCard
      icon="tag-outline"
      title={t('dashboard.byCategory')}
      tabs={<StatusTabs isCompact tabs={tabs} value={direction} onChange={setDirection} />}
      query={query}
      isEmpty={flow => flow[direction].categories.length === 0}
      emptyText={t('dashboard.noMovements')}>
      {flow => (
        <AmountBars
          items={flow[direction].categories}
          color={directionColors[direction]}
          currency={filters.currency}
          onPress={({id}) => openMovements({...filters, direction, category_id: id})}
        />
      )}
    </DashboardCard>
  );
}
