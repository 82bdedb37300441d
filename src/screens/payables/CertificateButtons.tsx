import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useDownloadShare} from '../../api/files';
import type {PaymentOrder} from '../../api/payables';
import {Button} from '../../components';

/** A button that shares the PDF record of each withholding. An order has them once it is paid. */
export function CertificateButtons({order}: {order: PaymentOrder}): ReactElement[] {
  const {t} = useTranslation();
  const sharePdf = useDownloadShare('/payment-orders/{id}/withholdings/{withholding_id}/pdf');

  return order.withholdings
    .filter(withholding => withholding.certificate_number)
    .map(({id, kind, certificate_number: number}) => (
      <Button
        key={id}
        variant="outline"
        icon="share-variant"
        label={`${t('withholding.certificate', {number})} · ${t(`common.withholdingKinds.${kind}`)}`}
        onPress={() =>
          sharePdf(
            {path: {id: order.id, withholding_id: id}},
            t('withholding.certificateFileName', {number}),
          )
        }
      />
    ));
}
