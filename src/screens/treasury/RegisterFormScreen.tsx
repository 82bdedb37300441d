import type {ReactElement} from 'react';
import {type Control, useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useApiMutation} from '../../api/mutations';
import {type Register, registerKinds} from '../../api/treasury';
import type {Currency, Schemas} from '../../api/types';
import {
  type AppForm,
  AppText,
  CheckboxField,
  CheckRow,
  CompanyField,
  CurrencyField,
  DateField,
  FormScreen,
  MoneyField,
  PickerField,
  SectionTitle,
  SegmentedField,
  TextField,
  useAppForm,
} from '../../components';
import {useDefaultCompanyId, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {buildChoiceSchema, buildMoneySchema, buildTextSchema, yup} from '../../utils/validation';
import {buildMemberPicker} from './pickers';

const nonCashMethods: Schemas['PaymentMethod'][] = ['transfer', 'card', 'check'];

const schema = yup.object({
  company_id: buildTextSchema().required(),
  name: buildTextSchema().required(),
  kind: buildChoiceSchema<Register['kind']>(),
  currency: buildChoiceSchema<Currency>(),
  user: yup.mixed<Schemas['Member']>().nullable().defined(),
  default_methods: yup.array(buildChoiceSchema<Schemas['PaymentMethod']>()).defined(),
  archived: yup.boolean().defined(),
  opening_balance: yup.object({
    amount: buildMoneySchema('any'),
    date: buildTextSchema().required(),
  }),
});

type RegisterValues = yup.InferType<typeof schema>;

export function RegisterFormScreen({navigation, route}: ScreenProps<'RegisterForm'>): ReactElement {
  const {t} = useTranslation();
  const register = route.params?.register;
  const defaultCompanyId = useDefaultCompanyId();
  const createRegister = useApiMutation('post', '/registers');
  const updateRegister = useApiMutation('patch', '/registers/{id}');
  const form = useAppForm(schema, {
    company_id: register?.company_id ?? defaultCompanyId,
    name: register?.name ?? '',
    kind: register?.kind ?? 'cash',
    currency: register?.currency ?? 'ARS',
    user: register?.user_id ? {id: register.user_id, full_name: register.user_name} : null,
    default_methods: register?.default_methods ?? [],
    archived: register?.archived ?? false,
    opening_balance: {amount: '', date: useToday()},
  });

  async function saveRegister({name, kind, user, ...values}: RegisterValues) {
    const fields = {name, kind, default_methods: kind === 'cash' ? [] : values.default_methods};
    if (register) {
      await updateRegister({
        path: {id: register.id},
        body: {
          ...fields,
          user_id: user?.id ?? null,
          archived: values.archived,
          version: register.version,
        },
      });
      navigation.goBack();
    } else {
      const {company_id, currency, opening_balance: opening} = values;
      const {id} = await createRegister({
        body: {
          ...fields,
          company_id,
          currency,
          user_id: user?.id,
          opening_balance: opening.amount ? opening : undefined,
        },
      });
      navigation.replace('Register', {id});
    }
  }

  return (
    <FormScreen
      title={t(register ? 'treasury.editRegister' : 'treasury.createRegister')}
      form={form}
      onSubmit={saveRegister}>
      <RegisterFields form={form} isNew={!register} />
      {register ? (
        <CheckboxField
          control={form.control}
          name="archived"
          label={t('common.archive')}
          hint={t('common.archiveHint')}
        />
      ) : (
        <OpeningBalanceFields control={form.control} />
      )}
    </FormScreen>
  );
}

function RegisterFields({form, isNew}: {form: AppForm<RegisterValues>; isNew: boolean}) {
  const {t} = useTranslation();
  const {control} = form;
  const [companyId, kind] = useWatch({control, name: ['company_id', 'kind']});

  return (
    <>
      <SectionTitle icon="cash-register" title={t('parties.details')} />
      {isNew && (
        <CompanyField
          control={control}
          name="company_id"
          onChange={() => form.setValue('user', null)}
        />
      )}
      <TextField control={control} name="name" label={t('common.name')} />
      <SegmentedField
        control={control}
        name="kind"
        label={t('treasury.kind')}
        options={registerKinds.map(value => ({value, label: t(`treasury.kinds.${value}`)}))}
      />
      {isNew && <CurrencyField control={control} name="currency" />}
      <PickerField
        control={control}
        name="user"
        label={t('treasury.assignedUser')}
        hint={t('treasury.assignedUserHint')}
        isClearable
        {...buildMemberPicker(companyId)}
      />
      {kind !== 'cash' && <DefaultMethodFields control={control} />}
    </>
  );
}

function DefaultMethodFields({control}: {control: Control<RegisterValues>}) {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'default_methods'});

  return (
    <View>
      <SectionTitle icon="bank-transfer-in" title={t('treasury.defaultMethods')} />
      <AppText variant="caption" color="textMuted">
        {t('treasury.defaultMethodsHint')}
      </AppText>
      {nonCashMethods.map(method => (
        <CheckRow
          key={method}
          title={t(`common.paymentMethods.${method}`)}
          isChecked={field.value.includes(method)}
          onChange={isChecked =>
            field.onChange(
              isChecked ? [...field.value, method] : field.value.filter(other => other !== method),
            )
          }
        />
      ))}
    </View>
  );
}

function OpeningBalanceFields({control}: {control: Control<RegisterValues>}) {
  const {t} = useTranslation();
  const currency = useWatch({control, name: 'currency'});

  return (
    <>
      <SectionTitle icon="scale-balance" title={t('parties.openingBalance')} />
      <MoneyField
        control={control}
        name="opening_balance.amount"
        label={t('common.amount')}
        currency={currency}
        allowsNegative
      />
      <DateField
        control={control}
        name="opening_balance.date"
        label={t('common.date')}
        isPostingDate
      />
    </>
  );
}
