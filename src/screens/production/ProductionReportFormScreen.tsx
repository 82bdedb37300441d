import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type ProductionOrder, useOpenProductionOrders} from '../../api/production';
import {DateField, FormScreen, Notice, PickerField, TextField, useAppForm} from '../../components';
import {useToday} from '../../hooks/useSession';
import {useQueuedMutation, useQueuedWrites, useRejectedWrite} from '../../hooks/useSyncQueue';
import type {ScreenProps} from '../../navigation/types';
import {formatDecimal, formatQuantity} from '../../utils/decimals';
import {buildQuantitySchema, buildTextSchema, yup} from '../../utils/validation';
import {QuantityField} from '../catalog/QuantityField';
import {useStockWarnings} from '../catalog/useStockWarnings';
import {RejectionNotice} from '../sync/RejectionNotice';
import {listNegativeIngredients, type PendingReport} from './projectStock';

const schema = yup.object({
  order: yup.mixed<ProductionOrder>().required(),
  qty: buildQuantitySchema().required(),
  date: buildTextSchema().required(),
  note: buildTextSchema(2000),
});

type ReportValues = yup.InferType<typeof schema>;

export function ProductionReportFormScreen({
  navigation,
  route,
}: ScreenProps<'ProductionReportForm'>): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {describeWarnings, showOutcome} = useStockWarnings();
  const rejectedWrite = useRejectedWrite<ReportValues>(route.params.rejectedWriteId);
  const queueReport = useQueuedMutation('production_report', 'post', '/production-reports');
  const form = useAppForm(
    schema,
    rejectedWrite?.formValues ?? {order: route.params.order, qty: '', date: today, note: ''},
  );
  const {control} = form;
  const [order, qty] = useWatch({control, name: ['order', 'qty']});
  const projectedWarnings = listNegativeIngredients({order, qty}, useEarlierQueuedReports());

  async function saveReport(values: ReportValues) {
    const title = t('production.reportSummary', {
      name: order.product_name,
      qty: formatQuantity(qty, order.base_unit),
    });
    const outcome = await queueReport(
      {body: {order_id: order.id, qty: values.qty, date: values.date, note: values.note}},
      {summary: {title}, orderingKey: order.id, formValues: values, replacesId: rejectedWrite?.id},
    );
    if (outcome.status === 'sent') {
      showOutcome(t('production.reportSaved'), outcome.record.warnings);
    } else {
      showOutcome(t('sync.savedOffline'), projectedWarnings);
    }
    navigation.goBack();
  }

  return (
    <FormScreen title={t('production.report')} form={form} onSubmit={saveReport}>
      <RejectionNotice write={rejectedWrite} />
      <PickerField
        control={control}
        name="order"
        label={t('production.order')}
        useItems={useOpenProductionOrders}
        describeItem={item => ({
          title: `${item.product_name} · ${t('production.orderNumber', {number: item.number})}`,
        })}
      />
      <QuantityField
        control={control}
        name="qty"
        label={t('production.producedQty')}
        unit={order.base_unit}
        autoFocus
        hint={t('production.progressHint', {
          produced: formatDecimal(order.produced_qty),
          target: formatQuantity(order.target_qty, order.base_unit),
        })}
      />
      {qty !== '' && projectedWarnings.length > 0 && (
        <Notice tone="warning" message={describeWarnings(projectedWarnings)} />
      )}
      <DateField control={control} name="date" label={t('common.date')} isPostingDate />
      <TextField control={control} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}

/** Returns the reports that were queued when the form opened, which its order's stock figures do not include. */
function useEarlierQueuedReports(): PendingReport[] {
  const writes = useQueuedWrites<ReportValues>('production_report');
  const [reports] = useState(() =>
    writes.flatMap(write => (write.formValues && !write.rejection ? [write.formValues] : [])),
  );
  return reports;
}
