import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Currency} from '../../api/types';
import {
  CurrencyField,
  DateField,
  FormScreen,
  MoneyField,
  SectionTitle,
  SegmentedField,
  TextField,
  useAppForm,
  useDialogs,
} from '../../components';
import {useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, toDecimal} from '../../utils/decimals';
import {buildChoiceSchema, buildMoneySchema, buildTextSchema, yup} from '../../utils/validation';

const schema = yup.object({
  direction: buildChoiceSchema<'debit' | 'credit'>(),
  currency: buildChoiceSchema<Currency>(),
  amount: buildMoneySchema().required(),
  date: buildTextSchema().required(),
  reason: buildTextSchema(2000).required(),
});

export function AccountAdjustmentScreen({
  navigation,
  route,
}: ScreenProps<'AccountAdjustment'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {kind, party} = route.params;
  const adjustAccount = useApiMutation('post', `/${kind}s/{id}/adjust`);
  const form = useAppForm(schema, {
    direction: 'debit',
    currency: 'ARS',
    amount: '',
    date: useToday(),
    reason: '',
  });
  const {control} = form;
  const currency = useWatch({control, name: 'currency'});

  async function submitAdjustment({direction, ...values}: yup.InferType<typeof schema>) {
    const amount = direction === 'debit' ? values.amount : `-${values.amount}`;
    const balance = toDecimal(party.balances?.[currency]);
    const isConfirmed = await dialogs.confirm({
      title: t('parties.adjust'),
      message: t('parties.adjustmentEffect', {
        name: party.name,
        before: formatMoney(balance, currency),
        after: formatMoney(balance.plus(amount), currency),
      }),
      confirmLabel: t('parties.adjust'),
    });
    if (isConfirmed) {
      await adjustAccount({path: {id: party.id}, body: {...values, amount}});
      navigation.goBack();
    }
  }

  return (
    <FormScreen title={t('parties.adjust')} form={form} onSubmit={submitAdjustment}>
      <SectionTitle icon="account-outline" title={party.name} />
      <SegmentedField
        control={control}
        name="direction"
        label={t('parties.adjustmentDirection')}
        options={[
          {value: 'debit', label: t('parties.increaseDebt')},
          {value: 'credit', label: t('parties.decreaseDebt')},
        ]}
      />
      <CurrencyField control={control} name="currency" />
      <MoneyField control={control} name="amount" label={t('common.amount')} currency={currency} />
      <DateField control={control} name="date" label={t('common.date')} isPostingDate />
      <TextField control={control} name="reason" label={t('common.reason')} multiline />
    </FormScreen>
  );
}
