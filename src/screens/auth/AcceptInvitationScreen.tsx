import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  AppText,
  Button,
  FormError,
  PasswordField,
  TextField,
  useAppForm,
  useSubmit,
} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useRuntime} from '../../store/contexts';
import {buildTextSchema, yup} from '../../utils/validation';
import {AuthLayout} from './AuthLayout';
import {EmailField} from './EmailField';

const schema = yup.object({
  email: buildTextSchema(254).required().email(),
  code: buildTextSchema(100).required(),
  password: yup.string().required().min(8).max(72),
});

export function AcceptInvitationScreen({
  navigation,
  route,
}: ScreenProps<'AcceptInvitation'>): ReactElement {
  const {t} = useTranslation();
  const {session, services} = useRuntime();
  const form = useAppForm(schema, {email: route.params.email, code: '', password: ''});

  const acceptInvitation = useSubmit(form, async values => {
    const body = {...values, device_name: services.deviceName};
    await session.startSession(await session.publicApi.post('/auth/accept-invitation', {body}));
  });

  return (
    <AuthLayout>
      <AppText role="heading" variant="title" align="center">
        {t('auth.invitationTitle')}
      </AppText>
      <EmailField control={form.control} name="email" />
      <TextField
        control={form.control}
        name="code"
        label={t('auth.invitationCode')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint')}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={acceptInvitation}
      />
      <FormError form={form} />
      <Button label={t('auth.acceptInvitation')} onPress={acceptInvitation} />
      <Button variant="text" label={t('common.back')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
