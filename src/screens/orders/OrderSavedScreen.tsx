import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, Notice, Screen, SuccessView} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useOrderShare} from './useOrderShare';

export function OrderSavedScreen({navigation, route}: ScreenProps<'OrderSaved'>): ReactElement {
  const {t} = useTranslation();
  const {order, customerName, formattedTotal} = route.params;
  const shareOrder = useOrderShare();

  return (
    <Screen title={t('orders.order')}>
      <SuccessView
        title={t(order?.status === 'confirmed' ? 'orders.confirmed' : 'orders.saved')}
        lines={[
          order && t('orders.orderNumber', {number: order.number}),
          customerName,
          formattedTotal,
        ]}>
        {order ? (
          <>
            <Button
              icon="share-variant"
              label={t('orders.sharePdf')}
              onPress={() => shareOrder(order)}
            />
            <Button
              variant="outline"
              label={t('orders.view')}
              onPress={() => navigation.replace('Order', {id: order.id})}
            />
          </>
        ) : (
          <Notice tone="warning" icon="cloud-upload-outline" message={t('sync.savedOffline')} />
        )}
        <Button
          variant="outline"
          label={t('orders.create')}
          onPress={() => navigation.replace('OrderEntry')}
        />
        <Button variant="text" label={t('common.done')} onPress={navigation.goBack} />
      </SuccessView>
    </Screen>
  );
}
