import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {useDialogs} from '../../components';
import {formatQuantity} from '../../utils/decimals';

export type NegativeStock = Pick<Schemas['StockWarning'], 'product_name' | 'base_unit' | 'stock'>;

interface StockWarnings {
  describeWarnings(warnings: NegativeStock[]): string;
  /** Confirms a write with message, followed by the products that it left below zero. */
  showOutcome(message: string, warnings?: NegativeStock[]): void;
}

export function useStockWarnings(): StockWarnings {
  const {t} = useTranslation();
  const {showToast} = useDialogs();

  function describeWarnings(warnings: NegativeStock[]) {
    const products = warnings.map(
      warning => `${warning.product_name} (${formatQuantity(warning.stock, warning.base_unit)})`,
    );
    return t('catalog.negativeStockWarning', {products: products.join(', ')});
  }

  function showOutcome(message: string, warnings: NegativeStock[] = []) {
    if (warnings.length > 0) {
      showToast(`${message}\n${describeWarnings(warnings)}`, 'warning');
    } else {
      showToast(message);
    }
  }

  return {describeWarnings, showOutcome};
}
