import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {
  CheckboxField,
  CompanyField,
  DateField,
  DigitsField,
  FormScreen,
  SectionTitle,
  TextField,
  useAppForm,
} from '../../components';
import {useDefaultCompanyId, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {buildTextSchema, yup} from '../../utils/validation';
import {isValidDocNumber} from './docNumber';

const employeeSchema = yup.object({
  company_id: buildTextSchema().required(),
  full_name: buildTextSchema().required(),
  doc_number: buildTextSchema()
    .required()
    .test('docNumber', 'invalid_doc_number', value => !value || isValidDocNumber(value)),
  hire_date: buildTextSchema().required(),
  job_title: buildTextSchema(),
  phone: buildTextSchema(50),
  address: buildTextSchema(300),
  archived: yup.boolean().required(),
});

type EmployeeValues = yup.InferType<typeof employeeSchema>;

export function EmployeeFormScreen({navigation, route}: ScreenProps<'EmployeeForm'>): ReactElement {
  const {t} = useTranslation();
  const employee = route.params?.employee;
  const today = useToday();
  const createEmployee = useApiMutation('post', '/employees');
  const updateEmployee = useApiMutation('patch', '/employees/{id}');
  const form = useAppForm(employeeSchema, {
    company_id: useDefaultCompanyId(),
    full_name: employee?.full_name ?? '',
    doc_number: employee?.doc_number ?? '',
    hire_date: employee?.hire_date ?? today,
    job_title: employee?.job_title ?? '',
    phone: employee?.phone ?? '',
    address: employee?.address ?? '',
    archived: employee?.archived ?? false,
  });
  const {control} = form;

  async function saveEmployee({company_id, archived, ...fields}: EmployeeValues) {
    if (employee) {
      await updateEmployee({
        path: {id: employee.id},
        body: {...fields, archived, version: employee.version},
      });
      navigation.goBack();
    } else {
      const {id} = await createEmployee({body: {...fields, company_id}});
      navigation.replace('Employee', {id});
    }
  }

  return (
    <FormScreen
      title={t(employee ? 'employees.edit' : 'employees.create')}
      form={form}
      onSubmit={saveEmployee}>
      <SectionTitle icon="badge-account-outline" title={t('employees.sections.data')} />
      {!employee && <CompanyField control={control} name="company_id" />}
      <PersonalFields control={control} />
      {employee && (
        <CheckboxField
          control={control}
          name="archived"
          label={t('common.archive')}
          hint={t('common.archiveHint')}
        />
      )}
    </FormScreen>
  );
}

function PersonalFields({control}: {control: Control<EmployeeValues>}) {
  const {t} = useTranslation();
  return (
    <>
      <TextField
        control={control}
        name="full_name"
        label={t('employees.fullName')}
        autoCapitalize="words"
      />
      <DigitsField
        control={control}
        name="doc_number"
        label={t('employees.docNumber')}
        hint={t('employees.docNumberHint')}
        maxDigitCount={11}
      />
      <DateField control={control} name="hire_date" label={t('employees.hireDate')} />
      <TextField control={control} name="job_title" label={t('employees.jobTitle')} />
      <TextField
        control={control}
        name="phone"
        label={t('employees.phone')}
        keyboardType="phone-pad"
      />
      <TextField control={control} name="address" label={t('employees.address')} />
    </>
  );
}
