import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  type Category,
  isRegisterVisible,
  type Register,
  useRegisterOptions,
} from '../../api/treasury';
import type {Currency, Schemas} from '../../api/types';
import {
  type AppForm,
  AttachmentField,
  CompanyField,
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
import {
  useDefaultCompanyId,
  useHasPermission,
  useMembership,
  useToday,
  useUser,
} from '../../hooks/useSession';
import {useQueuedMutation, useRejectedWrite} from '../../hooks/useSyncQueue';
import type {ScreenProps} from '../../navigation/types';
import type {LocalFile} from '../../services/types';
import {formatMoney} from '../../utils/decimals';
import {buildChoiceSchema, buildMoneySchema, buildTextSchema, yup} from '../../utils/validation';
import {RejectionNotice} from '../sync/RejectionNotice';
import {CategoryField, clearPicker, RegisterField} from '../treasury/pickers';

const methods: Schemas['PaymentMethod'][] = ['cash', 'card', 'transfer', 'check'];

const schema = yup.object({
  company_id: buildTextSchema().required(),
  category: yup.mixed<Category>().required(),
  amount: buildMoneySchema().required(),
  currency: buildChoiceSchema<Currency>(),
  date: buildTextSchema().required(),
  method: buildChoiceSchema<Schemas['PaymentMethod']>(),
  register: yup
    .mixed<Register>()
    .nullable()
    .defined()
    .test(
      'method',
      'register_kind_mismatch',
      (register, {parent}) =>
        !register || (register.kind === 'cash') === (parent.method === 'cash'),
    ),
  note: buildTextSchema(2000),
  photo: yup.mixed<LocalFile>().nullable().defined(),
});

type ExpenseValues = yup.InferType<typeof schema>;

export function ExpenseFormScreen({navigation, route}: ScreenProps<'ExpenseForm'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const replacesId = route.params?.rejectedWriteId;
  const rejectedWrite = useRejectedWrite<ExpenseValues>(replacesId);
  const queueExpense = useQueuedMutation('expense', 'post', '/expenses');
  const form = useAppForm(schema, {
    ...useDefaultValues(),
    ...rejectedWrite?.formValues,
    photo: rejectedWrite?.file ?? null,
  });

  async function submitExpense({photo, ...formValues}: ExpenseValues) {
    const {category, register, amount, currency, date, method, note} = formValues;
    const isConfirmed =
      !register ||
      (await dialogs.confirm({
        title: category.name,
        message: t('treasury.movementEffect.out', {
          amount: formatMoney(amount, currency),
          register: register.name,
        }),
        confirmLabel: t('expenses.post'),
      }));
    if (!isConfirmed) {
      return;
    }

    const outcome = await queueExpense(
      {
        body: {
          category_id: category.id,
          register_id: register?.id,
          amount,
          currency,
          date,
          method,
          note,
        },
      },
      {
        summary: {title: t('expenses.summary', {category: category.name}), amount, currency},
        attachment: photo ? {field: 'photo_key', file: photo} : undefined,
        orderingKey: register?.id,
        formValues,
        replacesId,
      },
    );
    dialogs.showToast(t(outcome.status === 'sent' ? 'expenses.saved' : 'sync.savedOffline'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('expenses.create')} form={form} onSubmit={submitExpense}>
      <RejectionNotice write={rejectedWrite} />
      <ExpenseFields form={form} />
      <PaymentFields form={form} />
    </FormScreen>
  );
}

function useDefaultValues(): Partial<ExpenseValues> {
  const companyId = useDefaultCompanyId();
  const company = useMembership().companies.find(({id}) => id === companyId);
  return {
    company_id: companyId,
    amount: '',
    currency: company?.base_currency,
    date: useToday(),
    method: 'cash',
    register: null,
    note: '',
  };
}

function ExpenseFields({form}: {form: AppForm<ExpenseValues>}) {
  const {t} = useTranslation();
  const {control} = form;
  const [companyId, currency] = useWatch({control, name: ['company_id', 'currency']});

  function clearCompanyRecords() {
    clearPicker(form, 'category');
    clearPicker(form, 'register');
  }

  return (
    <>
      <SectionTitle icon="receipt-text-outline" title={t('expenses.expense')} />
      <CompanyField control={control} name="company_id" onChange={clearCompanyRecords} />
      <CategoryField control={control} name="category" kind="out" companyId={companyId} />
      <MoneyField control={control} name="amount" label={t('common.amount')} currency={currency} />
      <DateField control={control} name="date" label={t('common.date')} isPostingDate />
      <AttachmentField control={control} name="photo" label={t('expenses.receipt')} allowsPdf />
      <TextField control={control} name="note" label={t('common.note')} />
    </>
  );
}

function PaymentFields({form}: {form: AppForm<ExpenseValues>}) {
  const {t} = useTranslation();
  const {control} = form;
  const user = useUser();
  const canCreateMovements = useHasPermission('cash.create');
  const [companyId, register] = useWatch({control, name: ['company_id', 'register']});
  const isEligible = (candidate: Register) =>
    candidate.user_id === user.id || (canCreateMovements && isRegisterVisible(candidate));
  const hasRegisters = Boolean(useRegisterOptions('', {companyId, isEligible}).data?.length);

  return (
    <>
      <SectionTitle icon="wallet-outline" title={t('expenses.payment')} />
      <SegmentedField
        control={control}
        name="method"
        label={t('expenses.method')}
        options={methods.map(value => ({value, label: t(`common.paymentMethods.${value}`)}))}
        onChange={() => form.trigger('register')}
      />
      {(hasRegisters || register) && (
        <RegisterField
          control={control}
          name="register"
          label={t('expenses.paidFrom')}
          hint={t('expenses.paidFromHint')}
          companyId={companyId}
          isEligible={isEligible}
          isClearable
          onChange={chosen => chosen && form.setValue('currency', chosen.currency)}
        />
      )}
      {!register && <CurrencyField control={control} name="currency" />}
    </>
  );
}
