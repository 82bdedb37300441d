import Big from 'big.js';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  isOpenOrder,
  openProductionOrderSource,
  type ProductionOrder,
  useProductionOrderQuery,
  useProductionReportList,
} from '../../api/production';
import type {Schemas} from '../../api/types';
import {
  Badge,
  Card,
  DetailRow,
  LedgerLines,
  LedgerRow,
  PagedList,
  QueryView,
  QueuedWriteRows,
  Screen,
  ScrollBody,
  SectionTitle,
  StatusTabs,
} from '../../components';
import {useReferenceItems} from '../../hooks/useReferenceData';
import {useQueuedWrites} from '../../hooks/useSyncQueue';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatDate} from '../../utils/dates';
import {formatQuantity} from '../../utils/decimals';
import {OrderActions} from './OrderActions';
import {OrderProgress} from './OrderProgress';
import {RecipeLines} from './RecipeLines';

const tabs = ['ingredients', 'reports'] as const;

export function ProductionOrderScreen({route}: ScreenProps<'ProductionOrder'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const [tab, setTab] = useState<(typeof tabs)[number]>('ingredients');
  const query = useProductionOrderQuery(id);
  // Offline, an open order that was never opened on this phone is still in its reference data.
  const storedOrder = useReferenceItems(openProductionOrderSource, [id]).data?.[0];

  function renderOrder(order: ProductionOrder) {
    return (
      <>
        <StatusTabs
          tabs={tabs.map(value => ({value, label: t(`production.orderTabs.${value}`)}))}
          value={tab}
          onChange={setTab}
        />
        {tab === 'ingredients' ? <OrderDetails order={order} /> : <OrderReports orderId={id} />}
        <OrderActions order={order} />
      </>
    );
  }

  return (
    <Screen title={t('production.order')} record={{entity: 'production_order', id}}>
      {query.isLoadingError && storedOrder ? (
        renderOrder(storedOrder)
      ) : (
        <QueryView query={query}>{renderOrder}</QueryView>
      )}
    </Screen>
  );
}

function OrderDetails({order}: {order: ProductionOrder}) {
  const {t} = useTranslation();

  return (
    <ScrollBody>
      <Card>
        <OrderProgress order={order} />
        <DetailRow label={t('common.note')} value={order.note} />
      </Card>
      {isOpenOrder(order) ? (
        <>
          <SectionTitle icon="format-list-checks" title={t('production.requiredIngredients')} />
          {order.ingredients.map(ingredient => (
            <IngredientCard key={ingredient.product_id} ingredient={ingredient} />
          ))}
        </>
      ) : (
        <RecipeLines
          yieldText={formatQuantity(order.yield, order.base_unit)}
          lines={order.ingredients}
        />
      )}
    </ScrollBody>
  );
}

function IngredientCard({ingredient}: {ingredient: Schemas['ProductionIngredient']}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const unit = ingredient.base_unit;
  const shortage = Big(ingredient.required_qty).minus(ingredient.stock);

  return (
    <Card onPress={getRecordLink('product', ingredient.product_id)}>
      <LedgerLines
        title={ingredient.product_name}
        amount={formatQuantity(ingredient.required_qty, unit)}
        details={[t('catalog.stockValue', {qty: formatQuantity(ingredient.stock, unit)})]}
        badge={
          shortage.gt(0) && (
            <Badge
              tone="danger"
              label={t('production.shortage', {qty: formatQuantity(shortage, unit)})}
            />
          )
        }
      />
    </Card>
  );
}

function OrderReports({orderId}: {orderId: string}) {
  const {t} = useTranslation();
  const getRecordLink = useRecordLink();
  const reports = useProductionReportList(orderId);
  const queuedReports = useQueuedWrites('production_report').filter(
    write => write.orderingKey === orderId,
  );

  return (
    <PagedList
      query={reports}
      header={<QueuedWriteRows writes={queuedReports} />}
      empty={{
        icon: 'clipboard-edit-outline',
        title: t('production.emptyReportsTitle'),
        hint: t('production.emptyReportsHint'),
      }}
      renderItem={report => (
        <LedgerRow
          title={formatDate(report.date)}
          amount={formatQuantity(report.qty, report.base_unit)}
          details={[report.user_name, report.note]}
          badge={report.status === 'void' && <Badge tone="danger" label={t('catalog.voided')} />}
          onPress={getRecordLink('production_report', report.id)}
        />
      )}
    />
  );
}
