import type {ReactElement} from 'react';
import {type Control, useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useApiMutation} from '../../api/mutations';
import {
  CheckboxField,
  CompanyField,
  DateField,
  FieldRow,
  FormScreen,
  RemovableLine,
  SectionTitle,
  SelectField,
  TextField,
  useAppForm,
} from '../../components';
import {useDefaultCompanyId, useHasPermission, useToday} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatQuantity} from '../../utils/decimals';
import {vatRates} from '../../utils/fiscal';
import {AddLineButton} from './AddLineButton';
import {buildProductValues, productSchema, type ProductValues} from './productSchema';
import {QuantityField} from './QuantityField';

export function ProductFormScreen({navigation, route}: ScreenProps<'ProductForm'>): ReactElement {
  const {t} = useTranslation();
  const product = route.params?.product;
  const canAdjust = useHasPermission('products.adjust');
  const createProduct = useApiMutation('post', '/products');
  const updateProduct = useApiMutation('patch', '/products/{id}');
  const defaults = {
    companyId: useDefaultCompanyId(),
    today: useToday(),
    presentationName: t('catalog.defaultPresentation'),
  };
  const form = useAppForm(productSchema, buildProductValues(product, defaults));
  const {control} = form;
  const unit = useWatch({control, name: 'base_unit'});

  async function saveProduct({company_id, opening_stock, archived, ...values}: ProductValues) {
    const fields = {...values, min_stock: values.min_stock || '0'};
    if (product) {
      await updateProduct({
        path: {id: product.id},
        body: {...fields, archived, version: product.version},
      });
      navigation.goBack();
    } else {
      const {id} = await createProduct({
        body: {...fields, company_id, opening_stock: opening_stock.qty ? opening_stock : undefined},
      });
      navigation.replace('Product', {id});
    }
  }

  return (
    <FormScreen
      title={t(product ? 'catalog.edit' : 'catalog.create')}
      form={form}
      onSubmit={saveProduct}>
      {!product && <CompanyField control={control} name="company_id" />}
      <ProductFields control={control} unit={unit} />
      {!product && canAdjust && <OpeningStockFields control={control} unit={unit} />}
      <PresentationFields control={control} unit={unit} />
      {product && (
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

interface FieldsProps {
  control: Control<ProductValues>;
  unit: string;
}

function ProductFields({control, unit}: FieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <TextField control={control} name="name" label={t('common.name')} />
      <FieldRow>
        <TextField
          control={control}
          name="sku"
          label={t('catalog.sku')}
          autoCapitalize="characters"
        />
        <SelectField
          control={control}
          name="vat_rate"
          label={t('catalog.vatRate')}
          options={vatRates.map(value => ({value, label: formatQuantity(value, '%')}))}
        />
      </FieldRow>
      <FieldRow>
        <TextField
          control={control}
          name="base_unit"
          label={t('catalog.baseUnit')}
          hint={t('catalog.baseUnitHint')}
          autoCapitalize="none"
        />
        <QuantityField
          control={control}
          name="min_stock"
          label={t('catalog.minStock')}
          unit={unit}
        />
      </FieldRow>
    </>
  );
}

function OpeningStockFields({control, unit}: FieldsProps) {
  const {t} = useTranslation();
  return (
    <FieldRow>
      <QuantityField
        control={control}
        name="opening_stock.qty"
        label={t('catalog.sources.opening_balance')}
        unit={unit}
      />
      <DateField
        control={control}
        name="opening_stock.date"
        label={t('common.date')}
        isPostingDate
      />
    </FieldRow>
  );
}

function PresentationFields({control, unit}: FieldsProps) {
  const {t} = useTranslation();
  const {fields, append, remove} = useFieldArray({control, name: 'presentations'});
  return (
    <>
      <SectionTitle icon="package-variant" title={t('catalog.presentations')} />
      {fields.map((field, index) => (
        <RemovableLine key={field.id} onRemove={() => remove(index)}>
          <FieldRow>
            <TextField
              control={control}
              name={`presentations.${index}.name`}
              label={t('catalog.presentationNumber', {number: index + 1})}
            />
            <QuantityField
              control={control}
              name={`presentations.${index}.factor`}
              label={t('catalog.factor')}
              unit={unit}
            />
          </FieldRow>
        </RemovableLine>
      ))}
      <AddLineButton
        control={control}
        lineCount={fields.length}
        label={t('catalog.addPresentation')}
        onPress={() => append({name: '', factor: ''})}
      />
    </>
  );
}
