import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Permission} from '../../api/types';
import {FormScreen, Notice, TextField, useAppForm} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatRoleName} from '../../utils/roles';
import {buildChoiceSchema, buildTextSchema, yup} from '../../utils/validation';
import {PermissionMatrix} from './PermissionMatrix';

const roleSchema = yup.object({
  name: buildTextSchema().required(),
  permissions: yup.array(buildChoiceSchema<Permission>()).required(),
});

export function RoleFormScreen({navigation, route}: ScreenProps<'RoleForm'>): ReactElement {
  const {t} = useTranslation();
  const {role: source, isCopy} = route.params ?? {};
  const editedRole = isCopy ? undefined : source;
  const copyName =
    source && t('admin.roles.copyName', {name: formatRoleName(source.name, source.key)});
  const createRole = useApiMutation('post', '/roles');
  const updateRole = useApiMutation('patch', '/roles/{id}');
  const form = useAppForm(roleSchema, {
    name: editedRole?.name ?? copyName ?? '',
    permissions: source?.permissions ?? [],
  });
  const {field: permissions} = useController({control: form.control, name: 'permissions'});

  async function saveRole(values: yup.InferType<typeof roleSchema>) {
    if (editedRole) {
      await updateRole({path: {id: editedRole.id}, body: {...values, version: editedRole.version}});
      navigation.goBack();
    } else {
      const {id} = await createRole({body: values});
      navigation.popTo('Role', {id});
    }
  }

  return (
    <FormScreen
      title={t(editedRole ? 'admin.roles.edit' : 'admin.roles.create')}
      form={form}
      onSubmit={saveRole}>
      <TextField control={form.control} name="name" label={t('common.name')} />
      {Boolean(editedRole?.user_count) && (
        <Notice tone="info" message={t('admin.roles.editEffect')} />
      )}
      <PermissionMatrix granted={permissions.value} onChange={permissions.onChange} />
    </FormScreen>
  );
}
