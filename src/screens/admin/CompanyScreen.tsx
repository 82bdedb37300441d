import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCompanyQuery} from '../../api/administration';
import {
  ActionBar,
  AppText,
  Button,
  DetailRow,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatTaxId} from '../../utils/fiscal';

export function CompanyScreen({navigation, route}: ScreenProps<'Company'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useCompanyQuery(id);
  const canManage = useHasPermission('companies.manage');

  return (
    <Screen title={t('common.company')} record={{entity: 'company', id}}>
      <QueryView query={query}>
        {company => (
          <>
            <ScrollBody>
              <AppText variant="headline">{company.legal_name}</AppText>
              <View>
                <DetailRow label={t('common.taxId')} value={formatTaxId(company.tax_id)} />
                <DetailRow label={t('admin.companies.address')} value={company.address} />
                <DetailRow
                  label={t('admin.companies.baseCurrency')}
                  value={t(`common.currencies.${company.base_currency}`)}
                />
                <DetailRow
                  label={t('withholding.agent')}
                  value={t(company.is_withholding_agent ? 'audit.yes' : 'audit.no')}
                />
              </View>
            </ScrollBody>
            <ActionBar>
              {canManage && (
                <Button
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('CompanyForm', {company})}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
