import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import type {Schemas} from '../../api/types';
import {DetailRow, TotalBar} from '../../components';
import {formatSums} from '../parties/balances';

type OrderTotal = Schemas['OrderTotal'];

export function countOrders(groups: OrderTotal[]): number {
  return groups.reduce((count, group) => count + group.order_count, 0);
}

/** The sum of groups, which expands to that of each salesperson. */
export function OrderTotalBar({
  groups,
  showsOpenAmount,
}: {
  groups: OrderTotal[];
  showsOpenAmount: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const getAmount = (group: OrderTotal) => (showsOpenAmount ? group.open_amount : group.total);
  const namesById = new Map(groups.map(group => [group.salesperson_id, group.salesperson_name]));

  return (
    <TotalBar
      label={t(showsOpenAmount ? 'orders.openTotal' : 'orders.total', {count: countOrders(groups)})}
      value={formatSums(groups, getAmount)}>
      {groups.length > 0 && (
        <ScrollView style={styles.salespeople}>
          {[...namesById].map(([id, name]) => {
            const ownGroups = groups.filter(group => group.salesperson_id === id);
            return (
              <DetailRow
                key={id}
                label={`${name} (${countOrders(ownGroups)})`}
                value={formatSums(ownGroups, getAmount)}
              />
            );
          })}
        </ScrollView>
      )}
    </TotalBar>
  );
}

const styles = StyleSheet.create({salespeople: {maxHeight: 180}});
