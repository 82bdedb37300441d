import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {TaxMonth} from '../../api/taxes';
import type {Schemas} from '../../api/types';
import {AppText, DetailRow, type IconName, SectionTitle} from '../../components';
import {useAppNavigation} from '../../navigation/types';
import {getJurisdictionName} from '../../utils/fiscal';
import {formatBalances} from '../parties/balances';

type TaxTotal = Schemas['TaxTotal'];

const sections: {source: TaxTotal['source']; icon: IconName}[] = [
  {source: 'perception', icon: 'file-percent-outline'},
  {source: 'customer_withholding', icon: 'storefront-outline'},
  {source: 'supplier_withholding', icon: 'factory'},
];

export function formatTaxName(
  t: TFunction,
  {kind, jurisdiction}: Pick<TaxTotal, 'kind' | 'jurisdiction'>,
): string {
  return [t(`common.withholdingKinds.${kind}`), getJurisdictionName(jurisdiction)]
    .filter(Boolean)
    .join(' · ');
}

/** Writes the pesos and, on a second line, the dollars that have no exchange rate. */
export function formatTaxTotal(total: Pick<TaxTotal, 'amount' | 'unconverted_amount'>): string {
  return formatBalances({ARS: total.amount, USD: total.unconverted_amount}).join('\n');
}

/** A month's perceptions and withholdings by kind and jurisdiction. Each total opens its lines. */
export function TaxTotals({month, totals}: {month: TaxMonth; totals: TaxTotal[]}): ReactElement[] {
  const {t} = useTranslation();
  const navigation = useAppNavigation();

  return sections.map(({source, icon}) => {
    const rows = totals.filter(total => total.source === source);
    return (
      <View key={source}>
        <SectionTitle icon={icon} title={t(`taxes.sources.${source}`)} />
        {rows.map(({kind, jurisdiction, ...total}) => (
          <DetailRow
            key={`${kind}/${jurisdiction}`}
            label={formatTaxName(t, {kind, jurisdiction})}
            value={formatTaxTotal(total)}
            onPress={() => navigation.navigate('TaxLineList', {month, source, kind, jurisdiction})}
          />
        ))}
        {rows.length === 0 && <AppText color="textMuted">{t('taxes.noLines')}</AppText>}
        {rows.some(row => row.unconverted_count > 0) && (
          <AppText color="textMuted">{t('taxes.unconvertedLines')}</AppText>
        )}
      </View>
    );
  });
}
