import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useCustomerList} from '../../api/customers';
import {Screen} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {PartyList} from '../parties/PartyList';

export function CustomerListScreen({navigation}: ScreenProps<'CustomerList'>): ReactElement {
  const {t} = useTranslation();
  const action = useHasPermission('customers.manage') && {
    label: t('customers.create'),
    onPress: () => navigation.navigate('CustomerForm'),
  };

  return (
    <Screen title={t('customers.title')}>
      <PartyList
        useParties={useCustomerList}
        empty={{
          icon: 'storefront-outline',
          title: t('customers.emptyTitle'),
          hint: t('customers.emptyHint'),
          action,
        }}
        onOpen={id => navigation.navigate('Customer', {id})}
      />
    </Screen>
  );
}
