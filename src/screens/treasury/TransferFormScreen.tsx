import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {isRegisterVisible} from '../../api/treasury';
import {
  type AppForm,
  DateField,
  FormScreen,
  MoneyField,
  SectionTitle,
  TextField,
  useAppForm,
  useDialogs,
} from '../../components';
import {useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {buildDecimalSchema, buildMoneySchema, buildTextSchema, yup} from '../../utils/validation';
import {type RegisterChoice, RegisterField} from './pickers';
import {computeAmountTo, computeQuote, computeRate} from './transferAmounts';

function isExchange(source?: RegisterChoice, destination?: RegisterChoice): boolean {
  return Boolean(source && destination && source.currency !== destination.currency);
}

function requireForExchange(field: yup.StringSchema<string>) {
  return buildTextSchema().when(['from_register', 'to_register'], {
    is: isExchange,
    then: () => field.required(),
  });
}

const schema = yup.object({
  from_register: yup.mixed<RegisterChoice>().required(),
  to_register: yup.mixed<RegisterChoice>().required(),
  amount_from: buildMoneySchema().required(),
  quote: requireForExchange(buildDecimalSchema({maxPlaceCount: 4, sign: 'positive'})),
  amount_to: requireForExchange(buildMoneySchema()),
  date: buildTextSchema().required(),
  note: buildTextSchema(2000),
});

type TransferValues = yup.InferType<typeof schema>;

/** The user types one of these, and the form derives the other. */
type ExchangeField = 'quote' | 'amount_to';

function getExchange({from_register, amount_from, amount_to, quote}: TransferValues) {
  return {
    sourceCurrency: from_register?.currency,
    amountFrom: amount_from,
    amountTo: amount_to,
    quote,
  };
}

export function TransferFormScreen({navigation, route}: ScreenProps<'TransferForm'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const createTransfer = useApiMutation('post', '/transfers');
  const form = useAppForm(schema, {
    from_register: route.params?.source,
    to_register: route.params?.destination,
    amount_from: route.params?.amount ?? '',
    quote: '',
    amount_to: '',
    date: useToday(),
    note: '',
  });

  async function submitTransfer(values: TransferValues) {
    const {from_register: source, to_register: destination, amount_from, date, note} = values;
    const rate = isExchange(source, destination) ? computeRate(getExchange(values)) : undefined;
    const isConfirmed = await dialogs.confirm({
      title: t('treasury.transfer'),
      message: t('treasury.transferEffect', {
        source: source.name,
        destination: destination.name,
        amountFrom: formatMoney(amount_from, source.currency),
        amountTo: formatMoney(rate ? values.amount_to : amount_from, destination.currency),
      }),
      confirmLabel: t('treasury.transferAction'),
    });
    if (isConfirmed) {
      const {id} = await createTransfer({
        body: {
          from_register: source.id,
          to_register: destination.id,
          amount_from,
          rate,
          date,
          note,
        },
      });
      dialogs.showToast(t('treasury.transferSaved'));
      navigation.replace('Transfer', {id});
    }
  }

  return (
    <FormScreen title={t('treasury.createTransfer')} form={form} onSubmit={submitTransfer}>
      <SectionTitle icon="swap-horizontal" title={t('treasury.betweenRegisters')} />
      <TransferAmountFields form={form} />
      <DateField control={form.control} name="date" label={t('common.date')} isPostingDate />
      <TextField control={form.control} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}

function TransferAmountFields({form}: {form: AppForm<TransferValues>}) {
  const {t} = useTranslation();
  const {control, getValues, setValue, formState} = form;
  const [source, destination] = useWatch({control, name: ['from_register', 'to_register']});
  const [typedField, setTypedField] = useState<ExchangeField>('quote');

  function deriveOtherField(field: ExchangeField) {
    const exchange = getExchange(getValues());
    const validation = {shouldValidate: formState.isSubmitted};
    setTypedField(field);
    if (field === 'quote') {
      setValue('amount_to', computeAmountTo(exchange), validation);
    } else {
      setValue('quote', computeQuote(exchange), validation);
    }
  }

  return (
    <>
      <RegisterField
        control={control}
        name="from_register"
        label={t('treasury.sourceRegister')}
        hint={
          source?.balance &&
          t('parties.runningBalance', {amount: formatMoney(source.balance, source.currency)})
        }
        isEligible={register => isRegisterVisible(register) && register.id !== destination?.id}
        onChange={() => deriveOtherField('quote')}
      />
      <RegisterField
        control={control}
        name="to_register"
        label={t('treasury.destinationRegister')}
        isEligible={({id}) => id !== source?.id}
        isClearable
        onChange={() => deriveOtherField('quote')}
      />
      <MoneyField
        control={control}
        name="amount_from"
        label={t('common.amount')}
        currency={source?.currency ?? 'ARS'}
        onChange={() => deriveOtherField(typedField)}
      />
      {isExchange(source, destination) && (
        <>
          <MoneyField
            control={control}
            name="quote"
            label={t('treasury.quote')}
            currency="ARS"
            onChange={() => deriveOtherField('quote')}
          />
          <MoneyField
            control={control}
            name="amount_to"
            label={t('treasury.amountReceived')}
            hint={t('treasury.amountReceivedHint')}
            currency={destination.currency}
            onChange={() => deriveOtherField('amount_to')}
          />
        </>
      )}
    </>
  );
}
