import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTaxProfileQuery} from '../../api/taxes';
import {DetailRow, SectionTitle} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {useRegimeOptions} from './options';

/** A supplier's income tax status and regime. */
export function TaxProfileSection({supplierId}: {supplierId: string}): ReactElement | undefined {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canEdit = useHasPermission('taxes.manage', 'suppliers.manage');
  const profile = useTaxProfileQuery(supplierId).data;
  const regime = useRegimeOptions().find(({value}) => Number(value) === profile?.regime_code);

  return (
    profile && (
      <View>
        <SectionTitle icon="bank-outline" title={t('withholding.incomeTax')} />
        <DetailRow
          label={t('withholding.status')}
          value={t(`withholding.statuses.${profile.income_tax_status ?? 'unknown'}`)}
          onPress={
            canEdit ? () => navigation.navigate('TaxProfileForm', {supplierId, profile}) : undefined
          }
        />
        <DetailRow label={t('withholding.regime')} value={regime?.label} />
        <DetailRow
          label={t('withholding.excludedUntil')}
          value={profile.excluded_until && formatDate(profile.excluded_until)}
        />
      </View>
    )
  );
}
