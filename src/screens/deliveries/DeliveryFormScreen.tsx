import type {ReactElement} from 'react';
import {type Control, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ApiError} from '../../api/errors';
import {deliverySource, type Order} from '../../api/orders';
import {
  AppText,
  AttachmentField,
  DateField,
  FormScreen,
  SectionTitle,
  TotalBar,
  useAppForm,
} from '../../components';
import {useToday} from '../../hooks/useSession';
import {useQueuedMutation, useRejectedWrite} from '../../hooks/useSyncQueue';
import type {ScreenProps} from '../../navigation/types';
import type {LocalFile} from '../../services/types';
import {formatDecimal, formatMoney} from '../../utils/decimals';
import {buildTextSchema, yup} from '../../utils/validation';
import {computeTotal} from '../orders/amounts';
import {findQuantityError} from '../orders/QuantityStepper';
import {StepperRow} from '../orders/StepperRow';
import {RejectionNotice} from '../sync/RejectionNotice';

const schema = yup.object({
  order: yup.mixed<Order>().required(),
  /** The delivered quantity of each line of order. */
  quantities: yup.array(yup.string().defined()).required(),
  date: buildTextSchema().required(),
  photo: yup.mixed<LocalFile>().nullable().defined(),
});

type DeliveryValues = yup.InferType<typeof schema>;

function computeDeliveredTotal(order: Order, quantities: string[]): string {
  return computeTotal(
    order.lines.map((line, index) => ({...line, qty: quantities[index]})),
    order,
  ).toFixed(2);
}

function validateQuantities(order: Order, quantities: string[]): void {
  if (order.lines.some((line, index) => findQuantityError(quantities[index], line.qty))) {
    throw new ApiError(0, {code: 'validation_failed'});
  }
  if (quantities.every(qty => qty === '0')) {
    throw new ApiError(0, {code: 'nothing_delivered'});
  }
}

export function DeliveryFormScreen({
  navigation,
  route: {params},
}: ScreenProps<'DeliveryForm'>): ReactElement {
  const {t} = useTranslation();
  const rejectedWrite = useRejectedWrite<DeliveryValues>(params.rejectedWriteId);
  const queueDelivery = useQueuedMutation('delivery', 'post', '/orders/{id}/deliver');
  const form = useAppForm(schema, {
    order: params.order,
    quantities: params.order?.lines.map(line => line.qty),
    date: useToday(),
    ...rejectedWrite?.formValues,
    photo: rejectedWrite?.file ?? null,
  });
  const {control} = form;

  async function submitDelivery({photo, ...formValues}: DeliveryValues) {
    const {order, quantities, date} = formValues;
    validateQuantities(order, quantities);
    const total = computeDeliveredTotal(order, quantities);
    const lines = order.lines.map(({presentation_id}, index) => ({
      presentation_id,
      qty: quantities[index],
    }));
    const outcome = await queueDelivery(
      {path: {id: order.id}, body: {lines, date, version: order.version}},
      {
        summary: {
          title: t('deliveries.summary', {name: order.customer_name}),
          amount: total,
          currency: order.currency,
        },
        attachment: photo ? {field: 'delivery_photo_key', file: photo} : undefined,
        orderingKey: order.id,
        removedItem: {kind: deliverySource.kind, id: order.id},
        formValues,
        replacesId: params.rejectedWriteId,
      },
    );
    navigation.replace(
      'DeliverySaved',
      outcome.status === 'sent'
        ? {order: outcome.record}
        : {order: {...order, total}, isQueued: true},
    );
  }

  return (
    <FormScreen
      title={t('deliveries.delivery')}
      form={form}
      onSubmit={submitDelivery}
      submitLabel={t('deliveries.confirm')}
      summary={<DeliveredTotal control={control} />}>
      <RejectionNotice write={rejectedWrite} />
      <DeliveredLines control={control} />
      <AttachmentField
        control={control}
        name="photo"
        label={t('deliveries.photo')}
        hint={t('deliveries.photoHint')}
      />
      <DateField control={control} name="date" label={t('common.date')} isPostingDate />
    </FormScreen>
  );
}

function DeliveredLines({control}: {control: Control<DeliveryValues>}) {
  const {t} = useTranslation();
  const order = useWatch({control, name: 'order'});
  return (
    <View>
      <SectionTitle icon="storefront-outline" title={order.customer_name} />
      <AppText color="textMuted">{t('deliveries.quantitiesHint')}</AppText>
      {order.lines.map((line, index) => (
        <DeliveredLine key={line.presentation_id} control={control} line={line} index={index} />
      ))}
    </View>
  );
}

function DeliveredLine({
  control,
  line,
  index,
}: {
  control: Control<DeliveryValues>;
  line: Order['lines'][number];
  index: number;
}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: `quantities.${index}`});
  return (
    <StepperRow line={{...line, qty: field.value}} maximum={line.qty} onChange={field.onChange}>
      {field.value !== line.qty && (
        <AppText variant="label" color="warning">
          {t('orders.orderedQty', {qty: formatDecimal(line.qty)})}
        </AppText>
      )}
    </StepperRow>
  );
}

function DeliveredTotal({control}: {control: Control<DeliveryValues>}) {
  const {t} = useTranslation();
  const [order, quantities] = useWatch({control, name: ['order', 'quantities']});
  return (
    <TotalBar
      label={t('deliveries.chargedTotal')}
      value={formatMoney(computeDeliveredTotal(order, quantities), order.currency)}
    />
  );
}
