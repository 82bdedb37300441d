import {useTranslation} from 'react-i18next';

import type {Employee} from '../../api/hr';
import {useDialogs} from '../../components';
import {useAppNavigation} from '../../navigation/types';

/** Returns a function that shows an invited employee's code. The response to a retried request has none. */
export function useInvitationCodeScreen(): (employee: Employee) => void {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();

  return ({invitation_code: code, full_name, user_email: email = ''}) => {
    if (code) {
      navigation.navigate('AccessCode', {kind: 'invitation', code, user: {full_name, email}});
    } else {
      dialogs.showToast(t('admin.codes.lost'), 'warning');
    }
  };
}
