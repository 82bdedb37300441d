import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {type ScreenParams, useAppNavigation} from '../../navigation/types';
import {paymentOrderPermissions} from './permissions';

interface PaymentOrderLinksProps {
  listFilters: ScreenParams['PaymentOrderList'];
  /** What a new order starts from, or false when there is nothing to pay. */
  prefill: ScreenParams['PaymentOrderForm'] | false;
}

/** The buttons that lead from a supplier or an invoice to its payment orders. */
export function PaymentOrderLinks({listFilters, prefill}: PaymentOrderLinksProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canView = useHasPermission(...paymentOrderPermissions);
  const canPrepare = useHasPermission('payment_orders.prepare');

  return (
    <>
      {canPrepare && prefill && (
        <Button
          variant="outline"
          icon="plus"
          label={t('payables.prepare')}
          onPress={() => navigation.push('PaymentOrderForm', prefill)}
        />
      )}
      {canView && (
        <Button
          variant="outline"
          icon="checkbook"
          label={t('payables.title')}
          onPress={() => navigation.push('PaymentOrderList', listFilters)}
        />
      )}
    </>
  );
}
