import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useDashboardQuery} from '../../api/dashboard';
import type {Currency, Schemas} from '../../api/types';
import {
  AppText,
  BarRow,
  Card,
  LedgerLines,
  QueryView,
  SectionTitle,
  StackedBar,
  Touchable,
} from '../../components';
import {sizes} from '../../constants/theme';
import {useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatMoney, sumDecimals} from '../../utils/decimals';
import {DashboardCard} from './DashboardCard';
import {FigureCard} from './FigureCard';

type AgeBucket = Schemas['AgeBucket'];

interface AgingProps {
  side: 'receivables' | 'payables';
  currency: Currency;
}

const ageColors = {
  not_due: 'primary',
  up_to_30: 'accent',
  up_to_60: 'chartAmber',
  up_to_90: 'chartOrange',
  over_90: 'chartMaroon',
} as const;

function useAgingLink({side, currency}: AgingProps): (bucket?: AgeBucket) => void {
  const navigation = useAppNavigation();
  return bucket => {
    const {due_from, due_to} = bucket ?? {};
    if (side === 'receivables') {
      navigation.navigate('OrderList', {
        filters: {status: 'delivered', currency, due_from, due_to},
      });
    } else {
      navigation.navigate('PayableAgeList', {currency, bucket});
    }
  };
}

export function AgingFigure({side, currency}: AgingProps): ReactElement {
  const {t} = useTranslation();
  const openList = useAgingLink({side, currency});
  const aging = useDashboardQuery(`/dashboard/${side}`, {currency}).data;

  return (
    <FigureCard
      title={t(`dashboard.${side}.title`)}
      amount={aging?.total}
      currency={currency}
      onPress={() => openList()}>
      {aging && <OverdueShare {...aging} />}
    </FigureCard>
  );
}

function OverdueShare({total, buckets}: Schemas['Aging']) {
  const {t} = useTranslation();
  const overdue = sumDecimals(
    buckets.filter(({age}) => age !== 'not_due').map(({amount}) => amount),
  );
  const percent = overdue.gt(0) ? Math.max(1, overdue.times(100).div(total).round().toNumber()) : 0;

  return (
    <>
      <StackedBar
        segments={buckets.map(({age, amount}) => ({value: Number(amount), color: ageColors[age]}))}
        total={Number(total)}
      />
      <AppText variant="caption" color={percent > 0 ? 'danger' : 'textMuted'} align="right">
        {percent > 0 ? t('dashboard.overdueShare', {percent}) : t('dashboard.nothingOverdue')}
      </AppText>
    </>
  );
}

export function AgingCard({side, currency}: AgingProps): ReactElement {
  const {t} = useTranslation();
  const openList = useAgingLink({side, currency});
  const query = useDashboardQuery(`/dashboard/${side}`, {currency});

  return (
    <DashboardCard
      icon={side === 'receivables' ? 'account-clock-outline' : 'calendar-clock-outline'}
      title={t(`dashboard.${side}.byAge`)}
      query={query}
      isEmpty={({total}) => Number(total) === 0}
      emptyText={t(`dashboard.${side}.empty`)}>
      {({total, buckets}) =>
        buckets
          .filter(({amount}) => Number(amount) !== 0)
          .map(bucket => (
            <BarRow
              key={bucket.age}
              title={t(`dashboard.ages.${bucket.age}`)}
              amount={formatMoney(bucket.amount, currency)}
              value={Number(bucket.amount)}
              maximum={Number(total)}
              color={ageColors[bucket.age]}
              onPress={() => openList(bucket)}
            />
          ))
      }
    </DashboardCard>
  );
}

/** Account balances, which also hold what has no age: opening balances, adjustments and unapplied credit. */
export function BalancesCard({currency}: {currency: Currency}): ReactElement {
  const {t} = useTranslation();
  const canViewCustomers = useHasPermission('customers.view');
  const canViewSuppliers = useHasPermission('suppliers.view');

  return (
    <Card>
      <SectionTitle icon="scale-balance" title={t('dashboard.accounts')} />
      <AppText variant="caption" color="textMuted">
        {t('dashboard.accountsHint')}
      </AppText>
      {canViewCustomers && <BalanceRow kind="customer" currency={currency} />}
      {canViewSuppliers && <BalanceRow kind="supplier" currency={currency} />}
    </Card>
  );
}

function BalanceRow({kind, currency}: {kind: Schemas['BalanceKind']; currency: Currency}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useDashboardQuery('/dashboard/balances', {kind, currency, limit: 1});

  return (
    <QueryView query={query}>
      {({total}) => (
        <Touchable
          onPress={() => navigation.navigate('PartyBalanceList', {kind, currency})}
          style={styles.balance}>
          <LedgerLines
            title={t(`dashboard.balances.${kind}`)}
            amount={formatMoney(total, currency)}
          />
        </Touchable>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  balance: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
