import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {type Recipe, useRecipeCostQuery, useRecipeQuery} from '../../api/production';
import {
  ActionBar,
  AppText,
  Badge,
  Button,
  Card,
  DetailRow,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {useCompanyTag, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatQuantity} from '../../utils/decimals';
import {formatBalances} from '../parties/balances';
import {RecipeLines} from './RecipeLines';

export function RecipeScreen({navigation, route}: ScreenProps<'Recipe'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useRecipeQuery(id);
  const getCompanyTag = useCompanyTag();
  const canManage = useHasPermission('production.manage');

  return (
    <Screen title={t('production.recipe')} record={{entity: 'recipe', id}}>
      <QueryView query={query}>
        {recipe => (
          <>
            <ScrollBody>
              <Card>
                <AppText variant="headline">{recipe.product_name}</AppText>
                {recipe.archived && <Badge tone="neutral" label={t('production.recipeArchived')} />}
                <DetailRow label={t('common.company')} value={getCompanyTag(recipe.company_id)} />
                <RecipeCost recipe={recipe} />
              </Card>
              <RecipeLines
                yieldText={formatQuantity(recipe.yield, recipe.base_unit)}
                lines={recipe.lines}
              />
            </ScrollBody>
            {canManage && (
              <ActionBar>
                <Button
                  variant="outline"
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('RecipeForm', {recipe})}
                />
                {!recipe.archived && (
                  <Button
                    label={t('production.createOrder')}
                    onPress={() => navigation.navigate('ProductionOrderForm', {recipe})}
                  />
                )}
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function RecipeCost({recipe}: {recipe: Recipe}) {
  const {t} = useTranslation();
  const query = useRecipeCostQuery(recipe.id);

  return (
    <QueryView query={query}>
      {cost => (
        <>
          <DetailRow
            isTotal
            label={t('production.unitCost', {unit: recipe.base_unit})}
            value={formatBalances(cost.unit_cost).join(' + ')}
          />
          <DetailRow
            label={t('production.batchCost', {qty: formatQuantity(recipe.yield, recipe.base_unit)})}
            value={formatBalances(cost.batch_cost).join(' + ')}
          />
          <AppText variant="caption" color="textMuted">
            {t('production.costHint')}
          </AppText>
          {cost.missing_product_names.length > 0 && (
            <Notice
              tone="warning"
              message={t('production.missingCosts', {names: cost.missing_product_names.join(', ')})}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
