import type {ReactElement} from 'react';

import type {Currency, Schemas} from '../../api/types';
import {BarRow, LedgerRow} from '../../components';
import type {ColorName} from '../../constants/theme';
import {useCompanyTag} from '../../hooks/useSession';
import {formatMoney} from '../../utils/decimals';

export type NamedAmount = Schemas['NamedAmount'];

interface RowProps {
  currency: Currency;
  onPress(item: NamedAmount): void;
}

/** A horizontal bar chart. A row names its company only when another row has the same name. */
export function AmountBars({
  items,
  color,
  currency,
  onPress,
}: RowProps & {items: NamedAmount[]; color: ColorName}): ReactElement[] {
  const getCompanyTag = useCompanyTag();
  const maximum = Math.max(...items.map(({amount}) => Number(amount)));
  const hasDuplicateName = (item: NamedAmount) =>
    items.some(other => other !== item && other.name === item.name);

  return items.map(item => (
    <BarRow
      key={item.id}
      title={item.name}
      details={[hasDuplicateName(item) && item.company_id && getCompanyTag(item.company_id)]}
      amount={formatMoney(item.amount, currency)}
      value={Number(item.amount)}
      maximum={maximum}
      color={color}
      onPress={() => onPress(item)}
    />
  ));
}

export function AmountRow({item, currency, onPress}: RowProps & {item: NamedAmount}): ReactElement {
  const getCompanyTag = useCompanyTag();
  return (
    <LedgerRow
      title={item.name}
      details={[item.company_id && getCompanyTag(item.company_id)]}
      amount={formatMoney(item.amount, currency)}
      onPress={() => onPress(item)}
    />
  );
}
