import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {PayStub} from '../../api/payStubs';
import {Badge} from '../../components';
import {useHasPermission} from '../../hooks/useSession';

const deliveryTones = {
  pending: 'neutral',
  sent: 'info',
  failed: 'danger',
  no_chat: 'neutral',
} as const;

/** The state of the signature and, for HR, of the delivery. */
export function PayStubBadges({stub}: {stub: PayStub}): ReactElement {
  const {t} = useTranslation();
  const showsDelivery = useHasPermission('hr.pay_stubs');

  if (stub.void_reason || !stub.released_at) {
    return (
      <Badge
        tone="neutral"
        label={t(stub.void_reason ? 'payStubs.states.void' : 'payStubs.states.unsent')}
      />
    );
  }
  return (
    <>
      {showsDelivery && (
        <Badge
          tone={deliveryTones[stub.send_status]}
          label={t(`payStubs.deliveries.${stub.send_status}`)}
        />
      )}
      {!stub.signed_at && <Badge tone="warning" label={t('payStubs.states.unsigned')} />}
      {stub.in_agreement === true && <Badge tone="success" label={t('payStubs.states.signed')} />}
      {stub.in_agreement === false && <Badge tone="danger" label={t('payStubs.states.disputed')} />}
      {hasOtherSigner(stub) && <Badge tone="warning" label={t('payStubs.states.otherSigner')} />}
    </>
  );
}

/** Reports whether the employee is now linked to a user other than the one who signed stub. */
function hasOtherSigner({signed_by, employee_user_id}: PayStub): boolean {
  return Boolean(signed_by && employee_user_id) && signed_by !== employee_user_id;
}
