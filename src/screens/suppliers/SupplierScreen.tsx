import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSupplierQuery} from '../../api/suppliers';
import {ActionBar, Button, QueryView, Screen, ScrollBody} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {PartyDetails} from '../parties/PartyDetails';
import {PaymentOrderLinks} from '../payables/PaymentOrderLinks';
import {TaxProfileSection} from '../taxes/TaxProfileSection';

export function SupplierScreen({navigation, route}: ScreenProps<'Supplier'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useSupplierQuery(id);
  const canView = useHasPermission('suppliers.view');
  const canManage = useHasPermission('suppliers.manage');
  const canAdjust = useHasPermission('suppliers.adjust');
  const canViewInvoices = useHasPermission('invoices.view');

  return (
    <Screen title={t('suppliers.supplier')} record={{entity: 'supplier', id}}>
      <QueryView query={query}>
        {supplier => (
          <>
            <ScrollBody>
              <PartyDetails party={supplier} />
              {(canView || canManage) && <TaxProfileSection supplierId={id} />}
              <PaymentOrderLinks listFilters={{supplier_id: id}} prefill={{supplier}} />
              {canViewInvoices && (
                <Button
                  variant="outline"
                  icon="file-document-outline"
                  label={t('invoices.registeredTitle')}
                  onPress={() => navigation.push('InvoiceList', {supplierId: id})}
                />
              )}
              {canAdjust && (
                <Button
                  variant="outline"
                  icon="scale-balance"
                  label={t('parties.adjust')}
                  onPress={() =>
                    navigation.navigate('AccountAdjustment', {kind: 'supplier', party: supplier})
                  }
                />
              )}
            </ScrollBody>
            <ActionBar>
              {canManage && (
                <Button
                  variant="outline"
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('SupplierForm', {supplier})}
                />
              )}
              {canView && (
                <Button
                  label={t('parties.statement')}
                  onPress={() => navigation.navigate('SupplierStatement', {id})}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
