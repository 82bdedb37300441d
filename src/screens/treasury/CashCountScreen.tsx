import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {useRegisterQuery} from '../../api/treasury';
import {
  DetailRow,
  FormScreen,
  MoneyField,
  SectionTitle,
  TextField,
  TotalBar,
  useAppForm,
  useDialogs,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney, toDecimal} from '../../utils/decimals';
import {buildMoneySchema, buildTextSchema, yup} from '../../utils/validation';

const schema = yup.object({
  counted_balance: buildMoneySchema('any').required(),
  reason: buildTextSchema(2000).required(),
});

/** The result of a count, by the sign of its difference. */
const countResults = {[-1]: 'shortage', 0: 'match', 1: 'surplus'} as const;

export function CashCountScreen({navigation, route}: ScreenProps<'CashCount'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {
    id,
    name,
    currency,
    balance = '0',
  } = useRegisterQuery(route.params.register.id).data ?? route.params.register;
  const adjustRegister = useApiMutation('post', '/registers/{id}/adjust');
  const form = useAppForm(schema, {counted_balance: '', reason: t('treasury.defaultCountReason')});
  const {control} = form;
  const countedBalance = useWatch({control, name: 'counted_balance'});
  const difference = toDecimal(countedBalance).minus(balance);
  const result = countResults[difference.cmp(0)];
  const amount = formatMoney(difference.abs(), currency);

  async function submitCount(values: yup.InferType<typeof schema>) {
    const isConfirmed = await dialogs.confirm({
      title: t('treasury.cashCount'),
      message: t(`treasury.countEffect.${result}`, {
        amount,
        register: name,
        balance: formatMoney(values.counted_balance, currency),
      }),
      confirmLabel: t('treasury.postCount'),
    });
    if (isConfirmed) {
      await adjustRegister({path: {id}, body: {...values, expected_balance: balance}});
      dialogs.showToast(t('treasury.countSaved'));
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t('treasury.cashCount')}
      form={form}
      onSubmit={submitCount}
      summary={
        countedBalance !== '' && (
          <TotalBar label={t(`treasury.countResults.${result}`)} value={amount} />
        )
      }>
      <SectionTitle icon="cash-register" title={name} />
      <DetailRow label={t('treasury.currentBalance')} value={formatMoney(balance, currency)} />
      <MoneyField
        control={control}
        name="counted_balance"
        label={t('treasury.countedBalance')}
        currency={currency}
        allowsNegative={route.params.register.kind === 'bank'}
      />
      <TextField control={control} name="reason" label={t('common.reason')} multiline />
    </FormScreen>
  );
}
