import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {type Regime, useRegimesQuery} from '../../api/taxes';
import {ActionBar, Badge, Button, LedgerRow, Notice, QueryView, Screen} from '../../components';
import {useHasPermission, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatDecimal, formatMoney} from '../../utils/decimals';
import {formatRegime} from './options';

export function RegimeListScreen({navigation}: ScreenProps<'RegimeList'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const query = useRegimesQuery();
  const canManage = useHasPermission('taxes.manage');
  const isInForce = (regime: Regime) =>
    regime ===
    query.data?.items.find(({code, valid_from}) => code === regime.code && valid_from <= today);

  return (
    <Screen title={t('withholding.regimes')}>
      <QueryView query={query}>
        {({items}) => (
          <FlatList
            data={items}
            ListHeaderComponent={<Notice tone="info" message={t('withholding.regimesHint')} />}
            renderItem={({item}) => (
              <LedgerRow
                title={formatRegime(item)}
                amount={
                  item.scale.length > 1
                    ? t('withholding.scale')
                    : `${formatDecimal(item.scale[0].rate)} %`
                }
                details={[
                  t('withholding.since', {start: formatDate(item.valid_from)}),
                  t('withholding.minimumOf', {
                    amount: formatMoney(item.non_taxable_minimum, 'ARS'),
                  }),
                ]}
                badge={
                  !isInForce(item) && <Badge tone="neutral" label={t('withholding.notInForce')} />
                }
                onPress={() => navigation.navigate('Regime', {id: item.id})}
              />
            )}
          />
        )}
      </QueryView>
      <ActionBar>
        {canManage && (
          <Button
            icon="plus"
            label={t('withholding.createRegime')}
            onPress={() => navigation.navigate('RegimeForm', {})}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
