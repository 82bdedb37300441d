import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Schemas} from '../../api/types';
import {AppText, Card, DetailRow, SectionTitle} from '../../components';
import {useCompanyName} from '../../hooks/useSession';
import {formatTaxId} from '../../utils/fiscal';
import {formatBalances} from './balances';

/** A party's balance, with actions under it, and its data. Its children are further DetailRows. */
export function PartyDetails({
  party,
  actions,
  children,
}: PropsWithChildren<{party: Schemas['Party']; actions?: ReactNode}>): ReactElement {
  const {t} = useTranslation();
  const getCompanyName = useCompanyName();

  return (
    <>
      <Card>
        <AppText variant="title">{party.name}</AppText>
        {party.balances && (
          <View>
            <AppText variant="caption" color="textMuted">
              {t('common.balance')}
            </AppText>
            <AppText variant="headline" color="primary">
              {formatBalances(party.balances).join('\n')}
            </AppText>
          </View>
        )}
        {actions}
      </Card>
      <View>
        <SectionTitle icon="card-account-details-outline" title={t('parties.details')} />
        <DetailRow label={t('common.taxId')} value={party.tax_id && formatTaxId(party.tax_id)} />
        <DetailRow label={t('common.company')} value={getCompanyName(party.company_id)} />
        <DetailRow label={t('parties.address')} value={party.address} />
        <DetailRow label={t('parties.phone')} value={party.phone} />
        <DetailRow label={t('parties.email')} value={party.email} />
        <DetailRow label={t('parties.paymentTermDays')} value={String(party.payment_term_days)} />
        <DetailRow label={t('common.status')} value={party.archived && t('parties.archived')} />
        {children}
      </View>
    </>
  );
}
