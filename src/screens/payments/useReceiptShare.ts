import {useTranslation} from 'react-i18next';

import {useDownloadShare} from '../../api/files';
import type {Payment} from '../../api/payments';

export function useReceiptShare(): (payment: Payment) => Promise<void> {
  const {t} = useTranslation();
  const sharePdf = useDownloadShare('/payments/{id}/pdf');
  return ({id, number}) => sharePdf({path: {id}}, t('payments.fileName', {number}));
}
