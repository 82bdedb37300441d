import type {Product} from '../../api/products';
import {buildQuantitySchema, buildTextSchema, yup} from '../../utils/validation';

export const productSchema = yup.object({
  company_id: buildTextSchema().required(),
  name: buildTextSchema().required(),
  sku: buildTextSchema(60),
  base_unit: buildTextSchema(30).required(),
  vat_rate: buildTextSchema().required(),
  min_stock: buildQuantitySchema('nonNegative'),
  presentations: yup
    .array(
      yup.object({
        id: yup.string(),
        name: buildTextSchema().required(),
        factor: buildQuantitySchema().required(),
      }),
    )
    .required()
    .min(1),
  opening_stock: yup.object({qty: buildQuantitySchema('nonNegative'), date: buildTextSchema()}),
  archived: yup.boolean().defined(),
});

export type ProductValues = yup.InferType<typeof productSchema>;

export function buildProductValues(
  product: Product | undefined,
  defaults: {companyId: string; today: string; presentationName: string},
): ProductValues {
  return {
    company_id: product?.company_id ?? defaults.companyId,
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    base_unit: product?.base_unit ?? 'u',
    vat_rate: product?.vat_rate ?? '21',
    min_stock: product?.min_stock ?? '',
    presentations: product?.presentations.map(({id, name, factor}) => ({id, name, factor})) ?? [
      {name: defaults.presentationName, factor: '1'},
    ],
    opening_stock: {qty: '', date: defaults.today},
    archived: product?.archived ?? false,
  };
}
