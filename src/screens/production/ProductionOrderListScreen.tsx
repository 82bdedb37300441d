import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  isOpenOrder,
  type ProductionOrder,
  useOpenProductionOrders,
  useProductionOrderList,
} from '../../api/production';
import {
  ActionBar,
  Button,
  Card,
  CompanyFilter,
  FilterBand,
  IconButton,
  PagedList,
  type Period,
  PeriodFilter,
  QueuedWriteRows,
  Screen,
  SearchBox,
  StatusTabs,
  WrapRow,
} from '../../components';
import {useHasPermission} from '../../hooks/useSession';
import {useQueuedWrites} from '../../hooks/useSyncQueue';
import {useAppNavigation} from '../../navigation/types';
import {OrderProgress} from './OrderProgress';

const tabs = ['open', 'done', 'cancelled'] as const;

export function ProductionOrderListScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const [search, setSearch] = useState('');
  const [tab, setTab] = useState<(typeof tabs)[number]>('open');
  const [period, setPeriod] = useState<Period>({});
  const isOpenTab = tab === 'open';
  const openOrders = useOpenProductionOrders(search);
  const finishedOrders = useProductionOrderList(
    {search, status: isOpenTab ? undefined : tab, ...period},
    !isOpenTab,
  );
  const queuedReports = useQueuedWrites('production_report');

  return (
    <Screen
      title={t('production.title')}
      actions={
        <IconButton
          icon="clipboard-text-clock-outline"
          label={t('production.allReports')}
          onPress={() => navigation.navigate('ProductionReportList')}
        />
      }>
      <FilterBand>
        <CompanyFilter />
        {!isOpenTab && <PeriodFilter value={period} onChange={setPeriod} />}
      </FilterBand>
      <StatusTabs
        tabs={tabs.map(value => ({value, label: t(`production.tabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
      <SearchBox placeholder={t('production.searchPlaceholder')} onSearch={setSearch} />
      <PagedList
        layout="cards"
        query={isOpenTab ? openOrders : finishedOrders}
        isFiltered={search !== '' || !isOpenTab}
        header={queuedReports.length > 0 ? <QueuedWriteRows writes={queuedReports} /> : null}
        empty={{
          icon: 'clipboard-list-outline',
          title: t('production.emptyTitle'),
          hint: t('production.emptyHint'),
        }}
        renderItem={order => <OrderCard order={order} />}
      />
      <ListActions />
    </Screen>
  );
}

function ListActions() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useHasPermission('production.manage');
  const canViewRecipes = useHasPermission('production.view', 'production.manage');

  return (
    <ActionBar>
      {canViewRecipes && (
        <Button
          variant="outline"
          label={t('production.recipes')}
          onPress={() => navigation.navigate('RecipeList')}
        />
      )}
      {canManage && (
        <Button
          icon="plus"
          label={t('production.createOrder')}
          onPress={() => navigation.navigate('ProductionOrderForm')}
        />
      )}
    </ActionBar>
  );
}

function OrderCard({order}: {order: ProductionOrder}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canReport = useHasPermission('production.report') && isOpenOrder(order);
  const openOrder = () => navigation.navigate('ProductionOrder', {id: order.id});

  return (
    <Card onPress={canReport ? undefined : openOrder}>
      <OrderProgress order={order} />
      {canReport && (
        <WrapRow>
          <Button
            variant="outline"
            label={t('production.viewOrder')}
            accessibilityLabel={`${t('production.viewOrder')}: ${order.product_name}`}
            onPress={openOrder}
          />
          <Button
            variant="success"
            label={t('production.createReport')}
            accessibilityLabel={`${t('production.createReport')}: ${order.product_name}`}
            onPress={() => navigation.navigate('ProductionReportForm', {order})}
          />
        </WrapRow>
      )}
    </Card>
  );
}
