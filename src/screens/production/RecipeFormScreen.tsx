import type {ReactElement} from 'react';
import {type Control, useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import type {Recipe} from '../../api/production';
import type {Product} from '../../api/products';
import {
  CheckboxField,
  FormScreen,
  PickerField,
  RemovableLine,
  SectionTitle,
  useAppForm,
  useDialogs,
} from '../../components';
import {useActiveCompanyId} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {buildQuantitySchema, buildTextSchema, yup} from '../../utils/validation';
import {AddLineButton} from '../catalog/AddLineButton';
import {QuantityField} from '../catalog/QuantityField';
import {useProductPicker} from '../catalog/useProductPicker';

type ProductSummary = Pick<Product, 'id' | 'company_id' | 'name' | 'base_unit'>;

const schema = yup.object({
  product: yup.mixed<ProductSummary>().required(),
  yield: buildQuantitySchema().required(),
  lines: yup
    .array(
      yup.object({
        product_id: buildTextSchema(),
        product_name: buildTextSchema(),
        base_unit: buildTextSchema(),
        qty: buildQuantitySchema().required(),
      }),
    )
    .required()
    .min(1),
  archived: yup.boolean().defined(),
});

type RecipeValues = yup.InferType<typeof schema>;

function buildRecipeValues(recipe: Recipe): RecipeValues {
  const {product_id: id, product_name: name, company_id, base_unit, lines, archived} = recipe;
  return {product: {id, name, company_id, base_unit}, yield: recipe.yield, lines, archived};
}

export function RecipeFormScreen({navigation, route}: ScreenProps<'RecipeForm'>): ReactElement {
  const {t} = useTranslation();
  const recipe = route.params?.recipe;
  const createRecipe = useApiMutation('post', '/recipes');
  const updateRecipe = useApiMutation('patch', '/recipes/{id}');
  const form = useAppForm(
    schema,
    recipe
      ? buildRecipeValues(recipe)
      : {product: undefined, yield: '', lines: [], archived: false},
  );
  const {control} = form;
  const product: ProductSummary | undefined = useWatch({control, name: 'product'});

  async function saveRecipe(values: RecipeValues) {
    const fields = {
      yield: values.yield,
      lines: values.lines.map(({product_id, qty}) => ({product_id, qty})),
    };
    if (recipe) {
      await updateRecipe({
        path: {id: recipe.id},
        body: {...fields, archived: values.archived, version: recipe.version},
      });
      navigation.goBack();
    } else {
      const {id} = await createRecipe({body: {...fields, product_id: values.product.id}});
      navigation.replace('Recipe', {id});
    }
  }

  return (
    <FormScreen
      title={t(recipe ? 'production.editRecipe' : 'production.createRecipe')}
      form={form}
      onSubmit={saveRecipe}>
      {recipe ? (
        <SectionTitle icon="package-variant-closed" title={recipe.product_name} />
      ) : (
        <OutputField control={control} />
      )}
      <QuantityField
        control={control}
        name="yield"
        label={t('production.yield')}
        hint={t('production.yieldHint')}
        unit={product?.base_unit}
      />
      {product && <IngredientFields control={control} companyId={product.company_id} />}
      {recipe && (
        <CheckboxField
          control={control}
          name="archived"
          label={t('common.archive')}
          hint={t('common.archiveHint')}
        />
      )}
    </FormScreen>
  );
}

/** Once there are ingredients, it offers only the products of their company. */
function OutputField({control}: {control: Control<RecipeValues>}) {
  const {t} = useTranslation();
  const activeCompanyId = useActiveCompanyId();
  const [product, lines] = useWatch({control, name: ['product', 'lines']});
  const picker = useProductPicker(lines.length > 0 ? product.company_id : activeCompanyId);

  return (
    <PickerField control={control} name="product" label={t('production.output')} {...picker} />
  );
}

function IngredientFields({
  control,
  companyId,
}: {
  control: Control<RecipeValues>;
  companyId: string;
}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const picker = useProductPicker(companyId);
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});

  async function addIngredient() {
    const product = await dialogs.pickItem({...picker, title: t('production.addIngredient')});
    if (product) {
      append({
        product_id: product.id,
        product_name: product.name,
        base_unit: product.base_unit,
        qty: '',
      });
    }
  }

  return (
    <>
      <SectionTitle icon="format-list-bulleted" title={t('production.ingredients')} />
      {fields.map((line, index) => (
        <RemovableLine key={line.id} onRemove={() => remove(index)}>
          <QuantityField
            control={control}
            name={`lines.${index}.qty`}
            label={line.product_name}
            unit={line.base_unit}
          />
        </RemovableLine>
      ))}
      <AddLineButton
        control={control}
        lineCount={fields.length}
        label={t('production.addIngredient')}
        onPress={addIngredient}
      />
    </>
  );
}
