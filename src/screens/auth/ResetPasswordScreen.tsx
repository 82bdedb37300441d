import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Notice, useDialogs} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {useRuntime} from '../../store/contexts';
import {CodeForm} from './CodeForm';
import type {CodeValues} from './schemas';

export function ResetPasswordScreen({
  navigation,
  route,
}: ScreenProps<'ResetPassword'>): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {session} = useRuntime();
  const {email, isMailed} = route.params;

  async function resetPassword(body: CodeValues) {
    await session.publicApi.post('/auth/reset-password', {body});
    try {
      await session.signIn(body.email, body.password);
    } catch {
      // The code is used up, so the user continues on the sign-in screen, which reports the cause.
      dialogs.showToast(t('auth.passwordChanged'));
      navigation.popToTop();
    }
  }

  return (
    <CodeForm kind="reset" email={email} onSubmit={resetPassword}>
      {isMailed && <Notice tone="success" message={t('auth.codeMailed')} />}
    </CodeForm>
  );
}
