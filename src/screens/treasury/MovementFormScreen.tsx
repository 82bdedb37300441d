import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {isRegisterVisible} from '../../api/treasury';
import {
  type AppForm,
  DateField,
  FormScreen,
  MoneyField,
  TextField,
  useAppForm,
  useDialogs,
} from '../../components';
import {
  useActiveCompanyId,
  useDefaultCompanyId,
  useMembership,
  useToday,
} from '../../hooks/useSession';
import {useQueuedMutation, useRejectedWrite} from '../../hooks/useSyncQueue';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {RejectionNotice} from '../sync/RejectionNotice';
import {DirectionField} from './DirectionField';
import {getMovementInstant, movementSchema, type MovementValues} from './movementSchema';
import {CategoryField, clearPicker, RegisterField} from './pickers';

export function MovementFormScreen({navigation, route}: ScreenProps<'MovementForm'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {time_zone: timeZone} = useMembership();
  const {rejectedWriteId, ...presets} = route.params;
  const rejectedWrite = useRejectedWrite<MovementValues>(rejectedWriteId);
  const queueMovement = useQueuedMutation('cash_movement', 'post', '/cash-movements');
  const form = useAppForm(movementSchema, {
    direction: 'out',
    amount: '',
    date: useToday(),
    note: '',
    ...presets,
    ...rejectedWrite?.formValues,
  });

  async function submitMovement(values: MovementValues) {
    const {direction, register, category, amount, note} = values;
    const isConfirmed = await dialogs.confirm({
      title: category.name,
      message: t(`treasury.movementEffect.${direction}`, {
        amount: formatMoney(amount, register.currency),
        register: register.name,
      }),
      confirmLabel: t(`treasury.postMovement.${direction}`),
    });
    if (!isConfirmed) {
      return;
    }

    const date = getMovementInstant(values.date, timeZone);
    const outcome = await queueMovement(
      {body: {register_id: register.id, direction, category_id: category.id, amount, date, note}},
      {
        summary: {
          title: `${category.name} · ${register.name}`,
          amount: direction === 'in' ? amount : `-${amount}`,
          currency: register.currency,
        },
        orderingKey: register.id,
        formValues: values,
        replacesId: rejectedWriteId,
      },
    );
    dialogs.showToast(
      t(outcome.status === 'sent' ? 'treasury.movementSaved' : 'sync.savedOffline'),
    );
    navigation.goBack();
  }

  return (
    <FormScreen title={t('treasury.createMovement')} form={form} onSubmit={submitMovement}>
      <RejectionNotice write={rejectedWrite} />
      <MovementFields form={form} />
    </FormScreen>
  );
}

function MovementFields({form}: {form: AppForm<MovementValues>}) {
  const {t} = useTranslation();
  const {control} = form;
  const activeCompanyId = useActiveCompanyId();
  const defaultCompanyId = useDefaultCompanyId();
  const [direction, register, category] = useWatch({
    control,
    name: ['direction', 'register', 'category'],
  });

  return (
    <>
      <DirectionField
        control={control}
        name="direction"
        onChange={() => clearPicker(form, 'category')}
      />
      <RegisterField
        control={control}
        name="register"
        label={t('treasury.register')}
        companyId={activeCompanyId}
        isEligible={isRegisterVisible}
        onChange={chosen =>
          chosen?.company_id !== category?.company_id && clearPicker(form, 'category')
        }
      />
      <CategoryField
        control={control}
        name="category"
        kind={direction}
        companyId={register?.company_id ?? defaultCompanyId}
      />
      <MoneyField
        control={control}
        name="amount"
        label={t('common.amount')}
        currency={register?.currency ?? 'ARS'}
      />
      <DateField control={control} name="date" label={t('common.date')} isPostingDate />
      <TextField control={control} name="note" label={t('common.note')} multiline />
    </>
  );
}
