import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useTodayPaymentTotalsQuery} from '../../api/payments';
import {DetailRow, TotalBar} from '../../components';
import {formatMoney} from '../../utils/decimals';
import {formatSums} from '../parties/balances';

/** What userId, or everyone in the user's scope, collected today. It expands to the amount of each method. */
export function CollectedTodayBar({userId}: {userId: string | undefined}): ReactElement | null {
  const {t} = useTranslation();
  const groups = useTodayPaymentTotalsQuery(userId).data?.groups;

  return groups ? (
    <TotalBar
      label={t('payments.collectedToday')}
      value={formatSums(groups, group => group.amount)}>
      {groups.length > 0 &&
        groups.map(({method, currency, amount}) => (
          <DetailRow
            key={method + currency}
            label={t(`common.paymentMethods.${method}`)}
            value={formatMoney(amount, currency)}
          />
        ))}
    </TotalBar>
  ) : null;
}
