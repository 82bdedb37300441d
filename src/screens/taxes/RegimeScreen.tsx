import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useApiMutation} from '../../api/mutations';
import {type Regime, useRegimesQuery} from '../../api/taxes';
import {
  ActionBar,
  AppText,
  Button,
  DetailRow,
  EmptyState,
  QueryView,
  Screen,
  ScrollBody,
  SectionTitle,
  useDialogs,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatDecimal, formatMoney} from '../../utils/decimals';
import {formatRegime} from './options';

export function RegimeScreen({route}: ScreenProps<'Regime'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useRegimesQuery();
  const canManage = useHasPermission('taxes.manage');
  const regime = query.data?.items.find(item => item.id === id);

  return (
    <Screen title={t('withholding.regime')} record={{entity: 'withholding_regime', id}}>
      <QueryView query={query}>
        {() =>
          regime ? (
            <RegimeDetails regime={regime} />
          ) : (
            <EmptyState icon="percent-outline" title={t('common.errors.not_found')} />
          )
        }
      </QueryView>
      {regime && canManage && <RegimeActions regime={regime} />}
    </Screen>
  );
}

function RegimeDetails({regime}: {regime: Regime}) {
  const {t} = useTranslation();

  return (
    <ScrollBody>
      <AppText variant="headline">{formatRegime(regime)}</AppText>
      <DetailRow label={t('withholding.validFrom')} value={formatDate(regime.valid_from)} />
      <View>
        <SectionTitle icon="account-check-outline" title={t('withholding.statuses.registered')} />
        <DetailRow
          label={t('withholding.nonTaxableMinimum')}
          value={formatMoney(regime.non_taxable_minimum, 'ARS')}
        />
        {regime.scale.map(({lower_bound, rate}) => (
          <DetailRow
            key={lower_bound}
            label={
              regime.scale.length > 1
                ? t('withholding.since', {start: formatMoney(lower_bound, 'ARS')})
                : t('payables.rate')
            }
            value={`${formatDecimal(rate)} %`}
          />
        ))}
        <DetailRow
          label={t('withholding.minimumWithholding')}
          value={formatMoney(regime.minimum_withholding, 'ARS')}
        />
      </View>
      <View>
        <SectionTitle icon="account-off-outline" title={t('withholding.statuses.unregistered')} />
        <DetailRow
          label={t('payables.rate')}
          value={`${formatDecimal(regime.unregistered_rate)} %`}
        />
        <DetailRow
          label={t('withholding.minimumWithholding')}
          value={formatMoney(regime.unregistered_minimum_withholding, 'ARS')}
        />
      </View>
    </ScrollBody>
  );
}

function RegimeActions({regime}: {regime: Regime}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const deleteRegime = useApiMutation('delete', '/withholding-regimes/{id}');

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: formatRegime(regime),
      message: t('withholding.deleteEffect', {date: formatDate(regime.valid_from)}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteRegime({path: {id: regime.id}});
      navigation.goBack();
    }
  }

  return (
    <ActionBar>
      {!regime.is_built_in && (
        <Button variant="dangerOutline" label={t('common.delete')} onPress={confirmDeletion} />
      )}
      <Button
        label={t('withholding.updateRegime')}
        onPress={() => navigation.navigate('RegimeForm', {regime})}
      />
    </ActionBar>
  );
}
