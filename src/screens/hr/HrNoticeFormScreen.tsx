import type {ReactElement} from 'react';
import {type Control, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import type {HrNotice} from '../../api/hr';
import {useApiMutation} from '../../api/mutations';
import {
  type AppForm,
  DateField,
  FormScreen,
  MoneyField,
  PickerField,
  SectionTitle,
  SelectField,
  TextField,
  useAppForm,
} from '../../components';
import {useActiveCompanyId, useMembership, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {RegisterField} from '../treasury/pickers';
import {
  buildNoticeCreation,
  buildNoticeValues,
  noticeKinds,
  noticeSchema,
  type NoticeValues,
} from './noticeSchema';
import {useAdvanceConfirmation} from './useAdvanceConfirmation';
import {useEmployeePicker} from './useEmployeePicker';

export function HrNoticeFormScreen({navigation, route}: ScreenProps<'HrNoticeForm'>): ReactElement {
  const {t} = useTranslation();
  const {notice, employee, kind = 'absence'} = route.params;
  const today = useToday();
  const confirmPayment = useAdvanceConfirmation();
  const createNotice = useApiMutation('post', '/hr-notices');
  const updateNotice = useApiMutation('patch', '/hr-notices/{id}');
  const form = useAppForm(
    noticeSchema,
    notice
      ? buildNoticeValues(notice)
      : {employee, kind, date: today, end_date: '', amount: '', register: null, text: ''},
  );

  async function saveNotice(values: NoticeValues) {
    const body = buildNoticeCreation(values);
    if (body.register_id && values.register) {
      const isConfirmed = await confirmPayment({
        amount: formatMoney(values.amount, values.register.currency),
        name: values.employee.full_name,
        register: values.register.name,
      });
      if (!isConfirmed) {
        return;
      }
    }
    if (notice) {
      const {date, end_date = null, text, amount} = body;
      await updateNotice({
        path: {id: notice.id},
        body: {date, end_date, text, amount, version: notice.version},
      });
      navigation.goBack();
    } else {
      navigation.replace('HrNotice', {id: (await createNotice({body})).id});
    }
  }

  return (
    <FormScreen
      title={t(notice ? 'hrNotices.edit' : 'hrNotices.create')}
      form={form}
      onSubmit={saveNotice}>
      <SectionTitle
        icon="calendar-account-outline"
        title={notice?.employee_name ?? t('hrNotices.notice')}
      />
      {!notice && <NewNoticeFields form={form} />}
      <KindFields control={form.control} notice={notice} />
    </FormScreen>
  );
}

/** The fields that cannot change once the notice exists. */
function NewNoticeFields({form}: {form: AppForm<NoticeValues>}) {
  const {t} = useTranslation();
  const employeePicker = useEmployeePicker(useActiveCompanyId());

  return (
    <>
      <PickerField
        control={form.control}
        name="employee"
        label={t('employees.employee')}
        {...employeePicker}
        onChange={() => form.setValue('register', null)}
      />
      <SelectField
        control={form.control}
        name="kind"
        label={t('hrNotices.kind')}
        options={noticeKinds.map(value => ({value, label: t(`hrNotices.kinds.${value}`)}))}
      />
    </>
  );
}

function KindFields({control, notice}: {control: Control<NoticeValues>; notice?: HrNotice}) {
  const {t} = useTranslation();
  const [kind, employee] = useWatch({control, name: ['kind', 'employee']});
  const company = useMembership().companies.find(({id}) => id === employee?.company_id);
  const register = useWatch({control, name: 'register'});

  return (
    <>
      <DateField
        control={control}
        name="date"
        label={t(kind === 'absence' ? 'common.periods.from' : 'common.date')}
      />
      {kind === 'absence' && (
        <DateField
          control={control}
          name="end_date"
          label={t('common.periods.to')}
          hint={t('hrNotices.endDateHint')}
          isClearable
        />
      )}
      {kind === 'advance' && (
        <MoneyField
          control={control}
          name="amount"
          label={t('common.amount')}
          currency={notice?.currency ?? register?.currency ?? company?.base_currency ?? 'ARS'}
        />
      )}
      {kind === 'advance' && !notice && company && (
        <RegisterField
          control={control}
          name="register"
          label={t('hrNotices.payFrom')}
          hint={t('hrNotices.payFromHint')}
          companyId={company.id}
          isClearable
        />
      )}
      <TextField
        control={control}
        name="text"
        label={t('hrNotices.text')}
        hint={t('hrNotices.textHint')}
        multiline
      />
    </>
  );
}
