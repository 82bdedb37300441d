import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {type Recipe, useRecipeList} from '../../api/production';
import {DateField, FormScreen, PickerField, TextField, useAppForm} from '../../components';
import {useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {buildQuantitySchema, buildTextSchema, yup} from '../../utils/validation';
import {QuantityField} from '../catalog/QuantityField';
import {useRecipeRow} from './useRecipeRow';

const schema = yup.object({
  recipe: yup.mixed<Recipe>().required(),
  target_qty: buildQuantitySchema().required(),
  date: buildTextSchema().required(),
  note: buildTextSchema(2000),
});

function useMatchingRecipes(search: string) {
  return useRecipeList({search});
}

export function ProductionOrderFormScreen({
  navigation,
  route,
}: ScreenProps<'ProductionOrderForm'>): ReactElement {
  const {t} = useTranslation();
  const describeRecipe = useRecipeRow();
  const createOrder = useApiMutation('post', '/production-orders');
  const form = useAppForm(schema, {
    recipe: route.params?.recipe,
    target_qty: '',
    date: useToday(),
    note: '',
  });
  const {control} = form;
  const selectedRecipe: Recipe | undefined = useWatch({control, name: 'recipe'});

  async function saveOrder({recipe, ...values}: yup.InferType<typeof schema>) {
    const {id} = await createOrder({body: {...values, recipe_id: recipe.id}});
    navigation.replace('ProductionOrder', {id});
  }

  return (
    <FormScreen title={t('production.createOrder')} form={form} onSubmit={saveOrder}>
      <PickerField
        control={control}
        name="recipe"
        label={t('production.recipe')}
        useItems={useMatchingRecipes}
        describeItem={describeRecipe}
        emptyHint={t('production.recipePickerEmptyHint')}
      />
      <QuantityField
        control={control}
        name="target_qty"
        label={t('production.targetQty')}
        unit={selectedRecipe?.base_unit}
      />
      <DateField control={control} name="date" label={t('production.plannedDate')} />
      <TextField control={control} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}
