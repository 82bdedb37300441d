import {useTranslation} from 'react-i18next';

import {type Product, useProductList} from '../../api/products';
import type {ListQuery} from '../../api/queries';
import type {Schemas} from '../../api/types';
import {useDialogs} from '../../components';
import {formatQuantity} from '../../utils/decimals';

interface ProductPicker {
  useItems(search: string): ListQuery<Product>;
  describeItem(product: Product): {title: string; details: string[]; amount: string};
  emptyHint: string;
}

/** Returns the props that make a PickerField, or dialogs.pickItem, list the products of companyId. */
export function useProductPicker(companyId: string | undefined): ProductPicker {
  const {t} = useTranslation();
  return {
    useItems: function useCompanyProducts(search) {
      return useProductList({company_id: companyId, search});
    },
    describeItem: product => ({
      title: product.name,
      details: [product.sku],
      amount: formatQuantity(product.stock, product.base_unit),
    }),
    emptyHint: t('catalog.pickerEmptyHint'),
  };
}

export interface PickedPresentation {
  product: Product;
  presentation: Schemas['Presentation'];
}

/** Returns a function that asks for a product and, when it has several, for one of its presentations. */
export function usePresentationPicker(
  companyId: string | undefined,
): () => Promise<PickedPresentation | undefined> {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const picker = useProductPicker(companyId);

  return async () => {
    const product = await dialogs.pickItem({...picker, title: t('catalog.product')});
    if (!product) {
      return undefined;
    }
    const options = product.presentations.map(value => ({
      value,
      label: value.name,
      description: formatQuantity(value.factor, product.base_unit),
    }));
    const option =
      options.length === 1
        ? options[0]
        : await dialogs.chooseOption({title: product.name, options});
    return option && {product, presentation: option.value};
  };
}
