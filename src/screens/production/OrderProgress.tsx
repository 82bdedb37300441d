import Big from 'big.js';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProductionOrder} from '../../api/production';
import {Badge, LedgerLines, ProgressBar} from '../../components';
import {useCompanyTag} from '../../hooks/useSession';
import {formatDate} from '../../utils/dates';
import {formatDecimal, formatQuantity} from '../../utils/decimals';

const statusTones = {
  planned: 'info',
  in_progress: 'warning',
  done: 'success',
  cancelled: 'neutral',
} as const;

export function formatProgress(
  t: TFunction,
  order: Pick<ProductionOrder, 'produced_qty' | 'target_qty' | 'base_unit'>,
): string {
  return t('production.progress', {
    produced: formatDecimal(order.produced_qty),
    target: formatQuantity(order.target_qty, order.base_unit),
  });
}

/** The name, status and progress bar of an order, for use inside a Card. */
export function OrderProgress({order}: {order: ProductionOrder}): ReactElement {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  const progress = formatProgress(t, order);

  return (
    <>
      <LedgerLines
        title={order.product_name}
        amount={progress}
        details={[
          t('production.orderNumber', {number: order.number}),
          formatDate(order.date),
          getCompanyTag(order.company_id),
        ]}
        badge={
          <Badge
            tone={statusTones[order.status]}
            label={t(`production.statuses.${order.status}`)}
          />
        }
      />
      <ProgressBar
        label={progress}
        fraction={Big(order.produced_qty).div(order.target_qty).toNumber()}
        color={order.status === 'done' ? 'success' : 'primary'}
      />
    </>
  );
}
