import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSupplierList} from '../../api/suppliers';
import {Screen} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {PartyList} from '../parties/PartyList';

export function SupplierListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useHasPermission('suppliers.manage');

  return (
    <Screen title={t('suppliers.title')}>
      <PartyList
        useParties={useSupplierList}
        empty={{
          icon: 'factory',
          title: t('suppliers.emptyTitle'),
          hint: t('suppliers.emptyHint'),
          action: canManage && {
            label: t('suppliers.create'),
            onPress: () => navigation.navigate('SupplierForm'),
          },
        }}
        onOpen={id => navigation.navigate('Supplier', {id})}
      />
    </Screen>
  );
}
