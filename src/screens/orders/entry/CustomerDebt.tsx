import type Big from 'big.js';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {useCachedCustomer} from '../../../api/customers';
import {lastOrderSource} from '../../../api/orders';
import type {Schemas} from '../../../api/types';
import {AppText, Badge, Button, Notice} from '../../../components';
import {sizes, spacing} from '../../../constants/theme';
import {useReferenceItems} from '../../../hooks/useReferenceData';
import {formatMoney, toDecimal} from '../../../utils/decimals';
import {useBaseCurrency} from '../../customers/terms';
import {formatBalances} from '../../parties/balances';
import {type EntryStore, indexLines, listOrderedLines, type OrderEntry} from './orderEntry';
import {useEntryBuilder} from './useEntryBuilder';

/** The customer's balance and credit limit, beside the button that repeats their last order. */
export function CustomerDebt({
  store,
  onRepeat,
}: {
  store: EntryStore;
  onRepeat(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {priceLines} = useEntryBuilder();
  const {id, company_id} = useStore(store, entry => entry.customer);
  const customer = useCachedCustomer(id);
  const lastOrder = useReferenceItems(lastOrderSource, [id]).data?.[0];
  const baseCurrency = useBaseCurrency(company_id);
  const creditLimit = toDecimal(customer?.credit_limit);
  const balances = customer?.balances;

  // Quantities that are already in the cart stay as they were typed.
  async function repeatOrder(order: Schemas['LastOrder']) {
    const lines = await priceLines(store.getState(), order.lines);
    store.setState(entry => ({lines: {...lines, ...indexLines(listOrderedLines(entry))}}));
    onRepeat();
  }

  return (
    <View style={styles.row}>
      <View style={styles.amounts}>
        {balances && (
          <Badge
            tone={
              Object.values(balances).some(balance => toDecimal(balance).gt(0))
                ? 'danger'
                : 'success'
            }
            label={t('parties.runningBalance', {amount: formatBalances(balances).join(' · ')})}
          />
        )}
        {creditLimit.gt(0) && (
          <AppText variant="caption" color="textMuted">
            {t('orders.creditLimitOf', {amount: formatMoney(creditLimit, baseCurrency)})}
          </AppText>
        )}
      </View>
      {lastOrder && (
        <Button
          variant="text"
          icon="repeat"
          label={t('orders.repeatLast')}
          onPress={() => repeatOrder(lastOrder)}
        />
      )}
    </View>
  );
}

/** It is present while total would take the customer's debt past a non-zero credit limit. */
export function CreditLimitWarning({
  entry,
  total,
}: {
  entry: OrderEntry;
  total: Big;
}): ReactElement | null {
  const {t} = useTranslation();
  const customer = useCachedCustomer(entry.customer.id);
  const currency = useBaseCurrency(entry.customer.company_id);
  const creditLimit = toDecimal(customer?.credit_limit);
  const excess = toDecimal(customer?.balances?.[currency]).plus(total).minus(creditLimit);

  return creditLimit.gt(0) && entry.list.currency === currency && excess.gt(0) ? (
    <Notice
      tone="warning"
      message={t('orders.overCreditLimit', {amount: formatMoney(excess, currency)})}
    />
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gutter,
    paddingTop: spacing.xs,
  },
  amounts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
