import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {FormScreen, Notice, PasswordField, useAppForm, useDialogs} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {yup} from '../../utils/validation';
import {newPasswordSchema} from '../auth/schemas';

const schema = yup.object({
  current_password: yup.string().required().max(200),
  password: newPasswordSchema,
  confirmation: yup
    .string()
    .defined()
    .oneOf([yup.ref('password')], 'password_mismatch'),
});

export function ChangePasswordScreen({navigation}: ScreenProps<'ChangePassword'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const changePassword = useApiMutation('post', '/auth/change-password', {hasSecret: true});
  const form = useAppForm(schema, {current_password: '', password: '', confirmation: ''});

  async function savePassword({current_password, password}: yup.InferType<typeof schema>) {
    await changePassword({body: {current_password, password}});
    dialogs.showToast(t('auth.passwordChanged'));
    navigation.goBack();
  }

  return (
    <FormScreen title={t('settings.changePassword')} form={form} onSubmit={savePassword}>
      <PasswordField
        control={form.control}
        name="current_password"
        label={t('settings.currentPassword')}
        autoComplete="current-password"
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.reset.password')}
        hint={t('auth.reset.passwordHint')}
        autoComplete="new-password"
      />
      <PasswordField
        control={form.control}
        name="confirmation"
        label={t('settings.confirmPassword')}
        autoComplete="new-password"
      />
      <Notice tone="info" message={t('settings.changePasswordEffect')} />
    </FormScreen>
  );
}
