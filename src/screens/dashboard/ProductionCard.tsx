import Big from 'big.js';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDashboardQuery} from '../../api/dashboard';
import type {Schemas} from '../../api/types';
import {BarRow, Button, type Period} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatProgress} from '../production/OrderProgress';
import {CARD_ROW_COUNT, DashboardCard} from './DashboardCard';

export function ProductionCard({period}: {period: Period}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const query = useDashboardQuery('/dashboard/production', {...period, limit: CARD_ROW_COUNT});

  return (
    <DashboardCard
      icon="factory"
      title={t('dashboard.production')}
      query={query}
      isEmpty={({items}) => items.length === 0}
      emptyText={t('dashboard.noProduction')}>
      {({items, next_cursor}) => (
        <>
          {items.map(result => (
            <ProductionRow key={result.id} result={result} period={period} />
          ))}
          {next_cursor !== null && (
            <Button
              variant="text"
              label={t('dashboard.viewProducts')}
              onPress={() => navigation.navigate('ProductionResultList', {period})}
            />
          )}
        </>
      )}
    </DashboardCard>
  );
}

export function ProductionRow({
  result,
  period,
}: {
  result: Schemas['ProductionResult'];
  period: Period;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const percent = Big(result.produced_qty)
    .times(100)
    .div(result.target_qty)
    .round(0, Big.roundDown)
    .toNumber();

  return (
    <BarRow
      title={result.name}
      amount={t('dashboard.percent', {percent})}
      details={[formatProgress(t, result), getCompanyTag(result.company_id)]}
      value={percent}
      maximum={100}
      color={percent >= 100 ? 'success' : 'primary'}
      onPress={() =>
        navigation.navigate('ProductionResult', {productId: result.id, name: result.name, period})
      }
    />
  );
}
