import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {isOpenOrder, type ProductionOrder} from '../../api/production';
import {ActionBar, Button, useDialogs} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatQuantity} from '../../utils/decimals';

export function OrderActions({order}: {order: ProductionOrder}): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const canManage = useHasPermission('production.manage');
  const canReport = useHasPermission('production.report');
  const action = order.status === 'planned' ? 'cancel' : 'close';
  const finishOrder = useApiMutation('post', `/production-orders/{id}/${action}`);
  const label = t(`production.${action}Order`);

  async function confirmFinish() {
    const isConfirmed = await dialogs.confirm({
      title: label,
      message: t(`production.${action}Effect`, {
        qty: formatQuantity(order.produced_qty, order.base_unit),
      }),
      confirmLabel: label,
      cancelLabel: t('common.back'),
      isDestructive: action === 'cancel',
    });
    if (isConfirmed) {
      await finishOrder({path: {id: order.id}, body: {version: order.version}});
    }
  }

  return (
    <ActionBar>
      {canManage && isOpenOrder(order) && (
        <Button
          variant={action === 'cancel' ? 'dangerOutline' : 'outline'}
          label={label}
          onPress={confirmFinish}
        />
      )}
      {canReport && order.status !== 'cancelled' && (
        <Button
          variant="success"
          label={t('production.createReport')}
          onPress={() => navigation.navigate('ProductionReportForm', {order})}
        />
      )}
    </ActionBar>
  );
}
