import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';

import {Button, WrapRow} from '../../components';
import {buildCallUrl, buildWhatsAppUrl} from './contactLinks';

/** It is absent when phone has no digits. */
export function ContactButtons({phone}: {phone: string}): ReactElement | null {
  const {t} = useTranslation();
  return /\d/.test(phone) ? (
    <WrapRow>
      <Button
        variant="text"
        icon="phone-outline"
        label={t('customers.call')}
        onPress={() => Linking.openURL(buildCallUrl(phone))}
      />
      <Button
        variant="text"
        icon="whatsapp"
        label={t('customers.whatsApp')}
        onPress={() => Linking.openURL(buildWhatsAppUrl(phone))}
      />
    </WrapRow>
  ) : null;
}
