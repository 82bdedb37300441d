import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button, DetailRow, Screen, SuccessView} from '../../components';
import type {ScreenProps} from '../../navigation/types';
import {formatMoney} from '../../utils/decimals';
import {useReceiptShare} from './useReceiptShare';

export function PaymentSavedScreen({navigation, route}: ScreenProps<'PaymentSaved'>): ReactElement {
  const {t} = useTranslation();
  const {payment, change} = route.params;
  const shareReceipt = useReceiptShare();
  const {id, number, currency} = payment;

  return (
    <Screen title={t('payments.payment')}>
      <SuccessView
        title={t('payments.saved')}
        lines={[
          t('payments.paymentNumber', {number}),
          payment.customer_name,
          formatMoney(payment.amount, currency),
        ]}>
        <DetailRow
          isTotal
          label={t('payments.change')}
          value={change && formatMoney(change, currency)}
        />
        <Button
          icon="share-variant"
          label={t('payments.shareReceipt')}
          onPress={() => shareReceipt(payment)}
        />
        <Button
          variant="outline"
          label={t('payments.view')}
          onPress={() => navigation.replace('Payment', {id})}
        />
        <Button variant="text" label={t('common.done')} onPress={navigation.goBack} />
      </SuccessView>
    </Screen>
  );
}
