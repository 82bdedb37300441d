import {useTranslation} from 'react-i18next';

import type {Recipe} from '../../api/production';
import {useCompanyTag} from '../../hooks/useSession';
import {formatQuantity} from '../../utils/decimals';

/** Returns a function that gives the content of a recipe's row in a list or a picker. */
export function useRecipeRow(): (recipe: Recipe) => {
  title: string;
  details: (string | undefined)[];
} {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  return recipe => ({
    title: recipe.product_name,
    details: [
      t('production.yieldValue', {qty: formatQuantity(recipe.yield, recipe.base_unit)}),
      t('production.ingredientCount', {count: recipe.lines.length}),
      getCompanyTag(recipe.company_id),
    ],
  });
}
