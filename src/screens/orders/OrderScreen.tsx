import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Order, useOrderQuery} from '../../api/orders';
import {
  ActionBar,
  Button,
  IconButton,
  Notice,
  QueryView,
  Screen,
  useDialogs,
} from '../../components';
import {useQueuedWrites} from '../../hooks/useSyncQueue';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {OrderDetails} from './OrderDetails';
import {useOrderActions} from './useOrderActions';
import {useOrderShare} from './useOrderShare';

export function OrderScreen({route}: ScreenProps<'Order'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useOrderQuery(id);
  const shareOrder = useOrderShare();
  const {data} = query;

  return (
    <Screen
      title={data ? t('orders.orderNumber', {number: data.number}) : t('orders.order')}
      record={{entity: 'order', id}}
      actions={
        data && (
          <IconButton
            icon="share-variant"
            label={t('orders.sharePdf')}
            onPress={() => shareOrder(data)}
          />
        )
      }>
      <QueryView query={query}>
        {order => (
          <>
            <OrderDetails order={order} />
            <OrderActionBar order={order} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function OrderActionBar({order}: {order: Order}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const actions = useOrderActions(order);
  const queuedWrite = useQueuedWrites().find(write => write.request.path?.id === order.id);
  const nextStep = actions.find(action => action.isNextStep);
  const otherActions = actions.filter(action => action !== nextStep);

  async function chooseAction() {
    const option = await dialogs.chooseOption({
      title: t('orders.orderNumber', {number: order.number}),
      options: otherActions.map(action => ({value: action, label: action.label})),
    });
    await option?.value.onPress();
  }

  if (queuedWrite) {
    return (
      <Notice
        tone="warning"
        message={t(queuedWrite.rejection ? 'sync.rejected' : 'sync.pending')}
        action={{label: t('common.view'), onPress: () => navigation.navigate('PendingWrites')}}
      />
    );
  }
  return (
    <ActionBar>
      {otherActions.length > 0 && (
        <Button variant="outline" label={t('common.moreActions')} onPress={chooseAction} />
      )}
      {nextStep && <Button variant="success" label={nextStep.label} onPress={nextStep.onPress} />}
    </ActionBar>
  );
}
