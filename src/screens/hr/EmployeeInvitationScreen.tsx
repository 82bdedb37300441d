import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {AppText, FormScreen, useAppForm} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {yup} from '../../utils/validation';
import {EmailField} from '../auth/EmailField';
import {emailSchema} from '../auth/schemas';
import {useInvitationCodeScreen} from './useInvitationCodeScreen';

const invitationSchema = yup.object({email: emailSchema});

export function EmployeeInvitationScreen({
  navigation,
  route,
}: ScreenProps<'EmployeeInvitation'>): ReactElement {
  const {t} = useTranslation();
  const {id, version, full_name: name} = route.params.employee;
  const inviteEmployee = useApiMutation('post', '/employees/{id}/invite');
  const showInvitationCode = useInvitationCodeScreen();
  const form = useAppForm(invitationSchema, {email: ''});

  async function sendInvitation({email}: {email: string}) {
    const employee = await inviteEmployee({path: {id}, body: {email, version}});
    navigation.goBack();
    showInvitationCode(employee);
  }

  return (
    <FormScreen
      title={t('employees.access.invite')}
      form={form}
      submitLabel={t('employees.access.createInvitation')}
      onSubmit={sendInvitation}>
      <AppText>{t('employees.access.inviteEffect', {name})}</AppText>
      <EmailField control={form.control} name="email" />
    </FormScreen>
  );
}
