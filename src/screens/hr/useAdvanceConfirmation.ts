import {useTranslation} from 'react-i18next';

import {useDialogs} from '../../components';

type AdvanceText = Record<'amount' | 'name' | 'register', string>;

/** Returns a function that states what paying an advance does, and resolves to the user's answer. */
export function useAdvanceConfirmation(): (advance: AdvanceText) => Promise<boolean> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  return advance =>
    dialogs.confirm({
      title: t('hrNotices.kinds.advance'),
      message: t('hrNotices.paymentEffect', advance),
      confirmLabel: t('hrNotices.pay'),
    });
}
