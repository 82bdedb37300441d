import {useTranslation} from 'react-i18next';

import {useDownloadShare} from '../../api/files';
import type {OrderSummary} from '../../api/orders';

/** Returns a function that shares the PDF of an order, which is its delivery note once dispatched. */
export function useOrderShare(): (order: OrderSummary) => Promise<void> {
  const {t} = useTranslation();
  const sharePdf = useDownloadShare('/orders/{id}/pdf');
  return ({id, number}) => sharePdf({path: {id}}, t('orders.fileName', {number}));
}
