import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {
  DateField,
  FormScreen,
  SectionTitle,
  SegmentedField,
  TextField,
  useAppForm,
  useDialogs,
} from '../../components';
import {useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatQuantity} from '../../utils/decimals';
import {buildChoiceSchema, buildQuantitySchema, buildTextSchema, yup} from '../../utils/validation';
import {QuantityField} from './QuantityField';
import {useStockWarnings} from './useStockWarnings';

const modes = ['count', 'add', 'subtract'] as const;

const schema = yup.object({
  mode: buildChoiceSchema<(typeof modes)[number]>(),
  qty: buildTextSchema().when('mode', ([mode]) =>
    buildQuantitySchema(mode === 'count' ? 'nonNegative' : 'positive').required(),
  ),
  date: buildTextSchema().required(),
  reason: buildTextSchema(2000).required(),
});

export function StockAdjustmentScreen({
  navigation,
  route,
}: ScreenProps<'StockAdjustment'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {showOutcome} = useStockWarnings();
  const {id, name, stock, base_unit: unit} = route.params.product;
  const adjustStock = useApiMutation('post', '/products/{id}/adjust');
  const form = useAppForm(schema, {mode: 'count', qty: '', date: useToday(), reason: ''});
  const {control} = form;

  async function submitAdjustment({mode, qty, ...values}: yup.InferType<typeof schema>) {
    const isConfirmed = await dialogs.confirm({
      title: t('catalog.adjust'),
      message: t(`catalog.adjustmentEffects.${mode}`, {
        name,
        qty: formatQuantity(qty, unit),
        date: formatDate(values.date),
      }),
      confirmLabel: t('catalog.adjust'),
    });
    if (isConfirmed) {
      const change = {count: {counted_qty: qty}, add: {qty}, subtract: {qty: `-${qty}`}}[mode];
      const {warnings} = await adjustStock({path: {id}, body: {...values, ...change}});
      showOutcome(t('catalog.adjusted'), warnings);
      navigation.goBack();
    }
  }

  return (
    <FormScreen title={t('catalog.adjust')} form={form} onSubmit={submitAdjustment}>
      <SectionTitle icon="package-variant-closed" title={name} />
      <SegmentedField
        control={control}
        name="mode"
        label={t('catalog.adjustmentMode')}
        options={modes.map(value => ({value, label: t(`catalog.adjustmentModes.${value}`)}))}
      />
      <QuantityField
        control={control}
        name="qty"
        label={t('common.quantity')}
        hint={t('catalog.stockValue', {qty: formatQuantity(stock, unit)})}
        unit={unit}
      />
      <DateField control={control} name="date" label={t('common.date')} isPostingDate />
      <TextField control={control} name="reason" label={t('common.reason')} multiline />
    </FormScreen>
  );
}
