import type {ReactElement} from 'react';
import {type Control, useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useCompanyList, useRoleList} from '../../api/administration';
import {useApiMutation} from '../../api/mutations';
import type {Schemas} from '../../api/types';
import {
  AppText,
  CheckRow,
  FormScreen,
  PickerField,
  QueryView,
  SectionTitle,
  TextField,
  useAppForm,
  useDialogs,
} from '../../components';
import {useDefaultCompanyId} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatTaxId} from '../../utils/fiscal';
import {formatRoleName} from '../../utils/roles';
import {buildTextSchema, yup} from '../../utils/validation';
import {EmailField} from '../auth/EmailField';
import {emailSchema} from '../auth/schemas';
import {summarizePermissions} from './permissions';

/** A user's record names their role, but does not list its permissions. */
type RoleChoice = Pick<Schemas['Role'], 'id' | 'name'> & Partial<Schemas['Role']>;

const userSchema = yup.object({
  full_name: buildTextSchema().required(),
  email: emailSchema,
  role: yup.mixed<RoleChoice>().required(),
  company_ids: yup.array(yup.string().required()).required().min(1),
});

type UserValues = yup.InferType<typeof userSchema>;

export function UserFormScreen({navigation, route}: ScreenProps<'UserForm'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const user = route.params?.user;
  const defaultCompanyId = useDefaultCompanyId();
  const createUser = useApiMutation('post', '/users');
  const updateUser = useApiMutation('patch', '/users/{id}');
  const form = useAppForm(userSchema, {
    full_name: user?.full_name ?? '',
    email: user?.email ?? '',
    role: user && {id: user.role_id, name: user.role_name, key: user.role_key},
    company_ids: user?.company_ids ?? [defaultCompanyId],
  });

  async function saveUser({role, email, ...values}: UserValues) {
    const fields = {...values, role_id: role.id};
    if (user) {
      await updateUser({path: {id: user.id}, body: {...fields, version: user.version}});
      navigation.goBack();
      return;
    }
    const created = await createUser({body: {...fields, email}});
    if (created.invitation_code) {
      navigation.replace('AccessCode', {
        kind: 'invitation',
        code: created.invitation_code,
        user: created,
      });
    } else {
      dialogs.showToast(t('admin.codes.lost'), 'warning');
      navigation.replace('User', {id: created.id});
    }
  }

  return (
    <FormScreen
      title={t(user ? 'admin.users.edit' : 'admin.users.create')}
      submitLabel={t(user ? 'common.save' : 'admin.users.invite')}
      form={form}
      onSubmit={saveUser}>
      <UserFields control={form.control} isNew={!user} />
      <CompanyChecklist control={form.control} />
    </FormScreen>
  );
}

function UserFields({control, isNew}: {control: Control<UserValues>; isNew: boolean}) {
  const {t} = useTranslation();
  return (
    <>
      <SectionTitle icon="account-outline" title={t('admin.users.user')} />
      <TextField
        control={control}
        name="full_name"
        label={t('admin.users.fullName')}
        autoCapitalize="words"
      />
      {isNew && <EmailField control={control} name="email" />}
      <PickerField<UserValues, RoleChoice>
        control={control}
        name="role"
        label={t('admin.roles.role')}
        useItems={useRoleList}
        describeItem={role => ({
          title: formatRoleName(role.name, role.key),
          details: [role.permissions && summarizePermissions(role.permissions)],
        })}
      />
    </>
  );
}

function CompanyChecklist({control}: {control: Control<UserValues>}) {
  const {t} = useTranslation();
  const query = useCompanyList();
  const {field, fieldState} = useController({control, name: 'company_ids'});

  function toggleCompany(companyId: string, isChecked: boolean) {
    field.onChange(
      isChecked ? [...field.value, companyId] : field.value.filter(id => id !== companyId),
    );
  }

  return (
    <View>
      <SectionTitle icon="domain" title={t('admin.users.companies')} />
      <QueryView query={query}>
        {companies =>
          companies.map(company => (
            <CheckRow
              key={company.id}
              title={company.legal_name}
              subtitle={formatTaxId(company.tax_id)}
              isChecked={field.value.includes(company.id)}
              onChange={isChecked => toggleCompany(company.id, isChecked)}
            />
          ))
        }
      </QueryView>
      {fieldState.error && (
        <AppText role="alert" variant="caption" color="danger">
          {t('admin.users.companyRequired')}
        </AppText>
      )}
    </View>
  );
}
