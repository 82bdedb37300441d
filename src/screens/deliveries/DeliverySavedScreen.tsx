import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Notice, Screen, SuccessView} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {useStockWarnings} from '../catalog/useStockWarnings';
import {useOrderShare} from '../orders/useOrderShare';

export function DeliverySavedScreen({
  navigation,
  route,
}: ScreenProps<'DeliverySaved'>): ReactElement {
  const {t} = useTranslation();
  const {order, isQueued} = route.params;
  const {describeWarnings} = useStockWarnings();
  const shareOrder = useOrderShare();
  const canCollect = useHasPermission('payments.collect');

  return (
    <Screen title={t('deliveries.delivery')}>
      <SuccessView
        title={t('deliveries.saved')}
        lines={[
          order.customer_name,
          formatMoney(order.total, order.currency),
          order.status === 'collected' && t('deliveries.nothingDue'),
        ]}>
        {isQueued && (
          <Notice
            tone="warning"
            icon="cloud-upload-outline"
            message={t('deliveries.savedOffline')}
          />
        )}
        {canCollect && order.status === 'delivered' && (
          <Button
            variant="success"
            icon="cash"
            label={t('payments.collectAmount', {
              amount: formatMoney(order.open_amount, order.currency),
            })}
            onPress={() => navigation.replace('PaymentForm', {order})}
          />
        )}
        {!isQueued && (
          <Button
            variant="outline"
            icon="share-variant"
            label={t('deliveries.shareNote')}
            onPress={() => shareOrder(order)}
          />
        )}
        <Button variant="text" label={t('common.done')} onPress={navigation.goBack} />
        {order.warnings?.length ? (
          <Notice tone="warning" message={describeWarnings(order.warnings)} />
        ) : null}
      </SuccessView>
    </Screen>
  );
}
