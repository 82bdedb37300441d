import type {TFunction} from 'i18next';

import type {CashMovement} from '../../api/treasury';
import {formatMoney} from '../../utils/decimals';

/** Writes the record that posted movement, such as "Orden de pago 12". */
export function formatMovementSource(t: TFunction, movement: CashMovement): string | undefined {
  return (
    movement.source_type &&
    `${t(`treasury.sources.${movement.source_type}`)} ${movement.reference}`.trim()
  );
}

export function formatMovementTitle(t: TFunction, movement: CashMovement): string {
  const source = formatMovementSource(t, movement) ?? movement.category_name ?? '';
  return movement.reverses_id ? t('parties.reversalOf', {source}) : source;
}

export function formatMovementAmount({direction, amount, currency}: CashMovement): string {
  return `${direction === 'in' ? '+' : '-'}${formatMoney(amount, currency)}`;
}
