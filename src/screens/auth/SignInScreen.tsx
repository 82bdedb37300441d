import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {
  AppText,
  Button,
  FormError,
  Notice,
  PasswordField,
  useAppForm,
  useSubmit,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useRuntime} from '../../store/contexts';
import {yup} from '../../utils/validation';
import {AuthLayout} from './AuthLayout';
import {EmailField} from './EmailField';
import {emailSchema} from './schemas';

const schema = yup.object({
  email: emailSchema,
  password: yup.string().required(),
});

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const {session} = useRuntime();
  const {hasExpired} = useStore(session.state);
  const form = useAppForm(schema, {email: '', password: ''});

  const signIn = useSubmit(form, ({email, password}) => session.signIn(email, password));

  return (
    <AuthLayout>
      {hasExpired && <Notice tone="info" message={t('common.errors.invalid_token')} />}
      <EmailField control={form.control} name="email" />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={signIn}
      />
      <FormError form={form} />
      <Button label={t('auth.signIn')} onPress={signIn} />
      <Button
        variant="text"
        label={t('auth.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', {email: form.getValues('email')})}
      />
      <Button
        variant="outline"
        label={t('auth.haveInvitation')}
        onPress={() => navigation.navigate('AcceptInvitation', {email: form.getValues('email')})}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {t('auth.accountHint')}
      </AppText>
    </AuthLayout>
  );
}
