import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {usePriceHistory} from '../../api/prices';
import {FilterBand, FilterRow, LedgerRow, PagedList, Screen} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatDateTime} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';

export function PriceHistoryScreen({route}: ScreenProps<'PriceHistory'>): ReactElement {
  const {t} = useTranslation();
  const {item} = route.params;
  const entries = usePriceHistory(item.id);

  return (
    <Screen title={t('prices.history')}>
      <FilterBand>
        <FilterRow
          icon="package-variant-closed"
          label={t('catalog.product')}
          value={`${item.product_name} · ${item.presentation_name}`}
        />
      </FilterBand>
      <FilterBand>
        <FilterRow icon="tag-outline" label={t('prices.list')} value={item.list_name} />
      </FilterBand>
      <PagedList
        query={entries}
        empty={{icon: 'history', title: t('prices.noPrice')}}
        renderItem={entry => (
          <LedgerRow
            title={formatDateTime(entry.at)}
            amount={formatMoney(entry.price, item.currency)}
            details={[entry.user_name]}
          />
        )}
      />
    </Screen>
  );
}
