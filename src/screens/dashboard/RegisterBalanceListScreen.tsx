import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {useDashboardQuery} from '../../api/dashboard';
import {EmptyState, QueryView, Screen, TotalBar} from '../../components';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, sumDecimals} from '../../utils/decimals';
import {AmountRow} from './AmountRows';

export function RegisterBalanceListScreen({
  route,
  navigation,
}: ScreenProps<'RegisterBalanceList'>): ReactElement {
  const {t} = useTranslation();
  const refreshProps = usePullToRefresh();
  const {currency, kind} = route.params;
  const query = useDashboardQuery('/dashboard/cash', {currency});

  return (
    <Screen title={t(kind ? `treasury.kinds.${kind}` : 'dashboard.available')}>
      <QueryView query={query}>
        {({groups}) => {
          const registers = groups
            .filter(group => !kind || group.kind === kind)
            .flatMap(group => group.registers);
          const total = sumDecimals(registers.map(({amount}) => amount));
          return (
            <>
              <FlatList
                {...refreshProps}
                data={registers}
                ListEmptyComponent={
                  <EmptyState icon="cash-register" title={t('dashboard.noRegisters')} />
                }
                renderItem={({item}) => (
                  <AmountRow
                    item={item}
                    currency={currency}
                    onPress={({id}) => navigation.navigate('Register', {id})}
                  />
                )}
              />
              <TotalBar label={t('common.total')} value={formatMoney(total, currency)} />
            </>
          );
        }}
      </QueryView>
    </Screen>
  );
}
