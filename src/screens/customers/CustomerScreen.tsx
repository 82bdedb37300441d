import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Customer, useCachedCustomer, useCustomerQuery} from '../../api/customers';
import {isRejection} from '../../api/errors';
import {
  ActionBar,
  Button,
  DetailRow,
  IconButton,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatMoney, formatQuantity, toDecimal} from '../../utils/decimals';
import {PartyDetails} from '../parties/PartyDetails';
import {ContactButtons} from './ContactButtons';
import {useBaseCurrency, useCompanyPriceLists} from './terms';

export function CustomerScreen({navigation, route}: ScreenProps<'Customer'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useCustomerQuery(id);
  const cached = useCachedCustomer(id);
  const canManage = useHasPermission('customers.manage');

  return (
    <Screen
      title={t('customers.customer')}
      record={{entity: 'customer', id}}
      actions={
        canManage &&
        query.data && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => navigation.navigate('CustomerForm', {customer: query.data})}
          />
        )
      }>
      {cached && query.isLoadingError && !isRejection(query.error) ? (
        <CustomerDetails customer={cached} />
      ) : (
        <QueryView query={query}>{customer => <CustomerDetails customer={customer} />}</QueryView>
      )}
    </Screen>
  );
}

function CustomerDetails({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getRecordLink = useRecordLink();
  const canOrder = useHasPermission('orders.create') && !customer.archived;
  const canCollect = useHasPermission('payments.collect');
  const currency = useBaseCurrency(customer.company_id);
  const list = useCompanyPriceLists(customer.company_id).find(
    ({id}) => id === customer.price_list_id,
  );
  const discount = toDecimal(customer.discount_percent);
  const creditLimit = toDecimal(customer.credit_limit);

  return (
    <>
      <ScrollBody>
        <PartyDetails party={customer} actions={<ContactButtons phone={customer.phone} />}>
          <DetailRow
            label={t('customers.priceList')}
            value={list?.name}
            onPress={getRecordLink('price_list', list?.id)}
          />
          <DetailRow
            label={t('customers.discount')}
            value={discount.gt(0) && formatQuantity(discount, '%')}
          />
          <DetailRow
            label={t('customers.creditLimit')}
            value={creditLimit.gt(0) && formatMoney(creditLimit, currency)}
          />
        </PartyDetails>
        <CustomerLinks customer={customer} />
      </ScrollBody>
      <ActionBar>
        {canCollect && (
          <Button
            variant="success"
            label={t('payments.collect')}
            onPress={() => navigation.navigate('PaymentForm', {customer})}
          />
        )}
        {canOrder && (
          <Button
            label={t('orders.create')}
            onPress={() => navigation.navigate('OrderEntry', {customerId: customer.id})}
          />
        )}
      </ActionBar>
    </>
  );
}

function CustomerLinks({customer}: {customer: Customer}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canViewStatement = useHasPermission('customers.view');
  const canViewOrders = useHasPermission('orders.create', 'orders.view_all');
  const canAdjust = useHasPermission('customers.adjust');
  const {id, name, company_id} = customer;

  return (
    <>
      {canViewStatement && (
        <Button
          variant="outline"
          icon="book-open-outline"
          label={t('parties.statement')}
          onPress={() => navigation.navigate('CustomerStatement', {id})}
        />
      )}
      {canViewOrders && (
        <Button
          variant="outline"
          icon="cart-outline"
          label={t('customers.viewOrders')}
          onPress={() =>
            navigation.push('OrderList', {
              filters: {customer_id: id, company_id},
              names: {customer: name},
            })
          }
        />
      )}
      {canAdjust && (
        <Button
          variant="outline"
          icon="scale-balance"
          label={t('parties.adjust')}
          onPress={() =>
            navigation.navigate('AccountAdjustment', {kind: 'customer', party: customer})
          }
        />
      )}
    </>
  );
}
