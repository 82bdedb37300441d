import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useProductQuery, useStockMovements} from '../../api/products';
import type {Schemas} from '../../api/types';
import {
  FilterBand,
  FilterRow,
  LedgerRow,
  PagedList,
  type Period,
  PeriodFilter,
  QueryView,
  Screen,
  TotalBar,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatQuantity} from '../../utils/decimals';

export function StockHistoryScreen({route}: ScreenProps<'StockHistory'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const [period, setPeriod] = useState<Period>({});
  const productQuery = useProductQuery(id);
  const movements = useStockMovements(id, period);

  return (
    <Screen title={t('catalog.history')}>
      <QueryView query={productQuery}>
        {product => (
          <>
            <FilterBand>
              <FilterRow
                icon="package-variant-closed"
                label={t('catalog.product')}
                value={product.name}
              />
              <PeriodFilter value={period} onChange={setPeriod} />
            </FilterBand>
            <PagedList
              query={movements}
              isFiltered={period.date_from !== undefined}
              empty={{
                icon: 'swap-vertical',
                title: t('catalog.emptyHistoryTitle'),
                hint: t('catalog.emptyHistoryHint'),
              }}
              renderItem={movement => <MovementRow movement={movement} unit={product.base_unit} />}
            />
            <TotalBar
              label={t('catalog.stock')}
              value={formatQuantity(product.stock, product.base_unit)}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function MovementRow({movement, unit}: {movement: Schemas['StockMovement']; unit: string}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const sourceType = movement.source_type;
  const source = t(`catalog.sources.${sourceType}`);
  const hasRecord = sourceType !== 'opening_balance' && sourceType !== 'adjustment';
  const isIncrease = !movement.qty.startsWith('-');

  return (
    <LedgerRow
      title={movement.is_reversal ? t('parties.reversalOf', {source}) : source}
      amount={`${isIncrease ? '+' : ''}${formatQuantity(movement.qty, unit)}`}
      amountColor={isIncrease ? 'success' : 'text'}
      amountDetail={t('catalog.stockValue', {qty: formatQuantity(movement.running_stock, unit)})}
      details={[formatDate(movement.date), movement.reference, movement.note]}
      onPress={hasRecord ? getRecordLink(sourceType, movement.source_id) : undefined}
    />
  );
}
