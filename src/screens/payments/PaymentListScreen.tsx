import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {type Payment, usePaymentList} from '../../api/payments';
import {
  ActionBar,
  Badge,
  Button,
  FilterBand,
  LedgerRow,
  PagedList,
  type Period,
  PeriodFilter,
  Screen,
  SearchBox,
} from '../../components';
import {useActiveCompanyId, useCompanyTag, useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {customerPicker} from '../customers/customerPicker';
import {PickerFilter} from '../orders/PickerFilter';
import {buildMemberPicker} from '../treasury/pickers';
import {CollectedTodayBar} from './CollectedTodayBar';

export function PaymentListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const companyId = useActiveCompanyId();
  const canViewAll = useHasPermission('payments.view_all');
  const canCollect = useHasPermission('payments.collect');
  const canPickCustomer = useHasPermission(
    'customers.view',
    'customers.manage',
    'orders.create',
    'orders.view_all',
  );
  const [period, setPeriod] = useState<Period>({});
  const [customerId, setCustomerId] = useState<string>();
  const [userId, setUserId] = useState<string>();
  const [search, setSearch] = useState('');
  const filters = {...period, customer_id: customerId, user_id: userId, search};
  const payments = usePaymentList(filters);

  return (
    <Screen title={t('payments.title')}>
      <FilterBand>
        <PeriodFilter value={period} onChange={setPeriod} />
        {canPickCustomer && (
          <PickerFilter
            icon="storefront-outline"
            label={t('customers.customer')}
            picker={customerPicker}
            onChange={setCustomerId}
          />
        )}
        {canViewAll && (
          <PickerFilter
            icon="account-outline"
            label={t('payments.collector')}
            picker={buildMemberPicker(companyId)}
            onChange={setUserId}
          />
        )}
      </FilterBand>
      <SearchBox placeholder={t('orders.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={payments}
        isFiltered={Object.values(filters).some(Boolean)}
        empty={{
          icon: 'hand-coin-outline',
          title: t('payments.emptyTitle'),
          hint: t('payments.emptyHint'),
        }}
        renderItem={payment => <PaymentRow payment={payment} showsCollector={canViewAll} />}
      />
      <CollectedTodayBar userId={userId} />
      <ActionBar>
        {canCollect && canPickCustomer && (
          <Button
            icon="plus"
            label={t('payments.create')}
            onPress={() => navigation.navigate('PaymentForm')}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

function PaymentRow({payment, showsCollector}: {payment: Payment; showsCollector: boolean}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();

  return (
    <LedgerRow
      title={payment.customer_name}
      amount={formatMoney(payment.amount, payment.currency)}
      details={[
        t('orders.number', {number: payment.number}),
        formatDate(payment.date),
        t(`common.paymentMethods.${payment.method}`),
        showsCollector && payment.user_name,
        getCompanyTag(payment.company_id),
      ]}
      badge={payment.status === 'void' && <Badge tone="danger" label={t('orders.statuses.void')} />}
      onPress={() => navigation.navigate('Payment', {id: payment.id})}
    />
  );
}
