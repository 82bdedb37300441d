import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type PaymentOrder,
  usePaymentOrderCountsQuery,
  usePaymentOrderList,
} from '../../api/payables';
import {
  ActionBar,
  Button,
  Card,
  CompanyFilter,
  FilterBand,
  LedgerLines,
  PagedList,
  Screen,
  SearchBox,
  StatusTabs,
  Touchable,
  WrapRow,
} from '../../components';
import {useCompanyTag, useHasPermission} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {formatMoney} from '../../utils/decimals';
import {NextActionButton, PaymentOrderBadge, useNextAction} from './PaymentOrderActions';

type Status = PaymentOrder['status'];

const tabValues: (Status | undefined)[] = [undefined, 'draft', 'approved', 'paid', 'void'];

export function PaymentOrderListScreen({route}: ScreenProps<'PaymentOrderList'>): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canPrepare = useHasPermission('payment_orders.prepare');
  const [status, setStatus] = useState<Status>();
  const [search, setSearch] = useState('');
  const orders = usePaymentOrderList({status, search, ...route.params});
  const counts: Partial<Record<Status, number>> = usePaymentOrderCountsQuery().data ?? {};
  const listsAllSuppliers = !route.params;

  return (
    <Screen title={t('payables.title')}>
      <FilterBand>{listsAllSuppliers && <CompanyFilter />}</FilterBand>
      <StatusTabs
        tabs={tabValues.map(value => ({
          value,
          label: t(`payables.tabs.${value ?? 'all'}`),
          count: value && listsAllSuppliers ? counts[value] : undefined,
        }))}
        value={status}
        onChange={setStatus}
      />
      <SearchBox placeholder={t('payables.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        query={orders}
        layout="cards"
        isFiltered={search !== '' || status !== undefined}
        empty={{icon: 'checkbook', title: t('payables.emptyTitle'), hint: t('payables.emptyHint')}}
        renderItem={order => <PaymentOrderCard order={order} />}
      />
      {listsAllSuppliers && (
        <ActionBar>
          <Button
            variant="outline"
            label={t('payables.dueTitle')}
            onPress={() => navigation.navigate('DueInvoiceList')}
          />
          {canPrepare && (
            <Button
              icon="plus"
              label={t('payables.create')}
              onPress={() => navigation.navigate('PaymentOrderForm', {})}
            />
          )}
        </ActionBar>
      )}
    </Screen>
  );
}

function PaymentOrderCard({order}: {order: PaymentOrder}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getCompanyTag = useCompanyTag();
  const action = useNextAction(order);
  const openOrder = () => navigation.navigate('PaymentOrder', {id: order.id});

  return (
    <Card>
      <Touchable onPress={openOrder}>
        <LedgerLines
          title={order.supplier_name}
          amount={formatMoney(order.net_paid, order.register_currency)}
          details={[
            t('treasury.number', {number: order.number}),
            formatDate(order.paid_on ?? order.date),
            order.register_name,
            getCompanyTag(order.company_id),
          ]}
          badge={<PaymentOrderBadge status={order.status} />}
        />
      </Touchable>
      {action && (
        <WrapRow>
          <Button variant="outline" label={t('payables.review')} onPress={openOrder} />
          <NextActionButton order={order} action={action} />
        </WrapRow>
      )}
    </Card>
  );
}
