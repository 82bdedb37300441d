import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText, Button, FormError, useAppForm, useSubmit} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useRuntime} from '../../store/contexts';
import {yup} from '../../utils/validation';
import {AuthLayout} from './AuthLayout';
import {EmailField} from './EmailField';
import {emailSchema} from './schemas';

const schema = yup.object({email: emailSchema});

export function ForgotPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ForgotPassword'>): ReactElement {
  const {t} = useTranslation();
  const {session} = useRuntime();
  const form = useAppForm(schema, {email: route.params.email});

  const requestCode = useSubmit(form, async body => {
    await session.publicApi.post('/auth/forgot-password', {body});
    navigation.navigate('ResetPassword', {email: body.email, isMailed: true});
  });

  return (
    <AuthLayout>
      <AppText role="heading" variant="title" align="center">
        {t('auth.forgotTitle')}
      </AppText>
      <AppText color="textMuted" align="center">
        {t('auth.forgotHint')}
      </AppText>
      <EmailField control={form.control} name="email" />
      <FormError form={form} />
      <Button label={t('auth.sendCode')} onPress={requestCode} />
      <Button
        variant="outline"
        label={t('auth.haveCode')}
        onPress={() => navigation.navigate('ResetPassword', {email: form.getValues('email')})}
      />
      <Button variant="text" label={t('common.back')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
