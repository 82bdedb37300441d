import type {PropsWithChildren, ReactElement} from 'react';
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
import {useAppNavigation} from '../../navigation/types';
import {AuthLayout} from './AuthLayout';
import {EmailField} from './EmailField';
import {codeSchema, type CodeValues} from './schemas';

interface CodeFormProps {
  kind: 'invitation' | 'reset';
  email: string;
  onSubmit(values: CodeValues): Promise<void>;
}

/** The screen on which a single-use code sets a password. Its children follow the title. */
export function CodeForm({
  kind,
  email,
  onSubmit,
  children,
}: PropsWithChildren<CodeFormProps>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const form = useAppForm(codeSchema, {email, code: '', password: ''});
  const submit = useSubmit(form, onSubmit);

  return (
    <AuthLayout>
      <AppText role="heading" variant="title" align="center">
        {t(`auth.${kind}.title`)}
      </AppText>
      {children}
      <EmailField control={form.control} name="email" />
      <TextField
        control={form.control}
        name="code"
        label={t(`auth.${kind}.code`)}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
      />
      <PasswordField
        control={form.control}
        name="password"
        label={t(`auth.${kind}.password`)}
        hint={t(`auth.${kind}.passwordHint`)}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormError form={form} />
      <Button label={t(`auth.${kind}.submit`)} onPress={submit} />
      <Button variant="text" label={t('common.back')} onPress={navigation.goBack} />
    </AuthLayout>
  );
}
