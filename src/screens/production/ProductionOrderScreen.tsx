import Big from 'big.js';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  isOpenOrder,
  openProductionOrderSource,
  type ProductionOrder,
  useProductionOrderQuery,
} from '../../api/production';
import type {Schemas} from '../../api/types';
import {
  Badge,
  Card,
  DetailRow,
  LedgerLines,
  QueryView,
  Screen,
  ScrollBody,
  SectionTitle,
  StatusTabs,
} from '../../components';
import {useReferenceItems} from '../../hooks/useReferenceData';
import type {ScreenProps} from '../../navigation/types';
import {useRecordLink} from '../../navigation/useRecordLink';
import {formatQuantity} from '../../utils/decimals';
import {OrderActions} from './OrderActions';
import {OrderProgress} from './OrderProgress';
import {RecipeLines} from './RecipeLines';
import {ReportList} from './ReportList';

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
        {tab === 'ingredients' ? <OrderDetails order={order} /> : <ReportList orderId={id} />}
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
  const getRecordLink = useRecordLink();
  const openRecipe = getRecordLink('recipe', order.recipe_id);

  return (
    <ScrollBody>
      <Card>
        <OrderProgress order={order} />
        <DetailRow label={t('common.note')} value={order.note} />
        <DetailRow
          label={t('production.currentRecipe')}
          value={openRecipe && t('common.view')}
          onPress={openRecipe}
        />
      </Card>
      {isOpenOrder(order) && (
        <>
          <SectionTitle icon="format-list-checks" title={t('production.requiredIngredients')} />
          {order.ingredients.map(ingredient => (
            <IngredientCard key={ingredient.product_id} ingredient={ingredient} />
          ))}
        </>
      )}
      <RecipeLines
        yieldText={formatQuantity(order.yield, order.base_unit)}
        lines={order.ingredients}
      />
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
