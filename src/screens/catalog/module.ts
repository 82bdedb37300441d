import {type Product, productSource} from '../../api/products';
import type {Permission} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {ProductFormScreen} from './ProductFormScreen';
import {ProductListScreen} from './ProductListScreen';
import {ProductScreen} from './ProductScreen';
import {StockAdjustmentScreen} from './StockAdjustmentScreen';
import {StockHistoryScreen} from './StockHistoryScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    ProductList: undefined;
    Product: {id: string};
    ProductForm: {product: Product} | undefined;
    StockHistory: {id: string};
    StockAdjustment: {product: Product};
  }
}

const permissions: Permission[] = ['products.view', 'products.manage', 'products.adjust'];

export const catalogModule: AppModule = {
  screens: {
    ProductList: ProductListScreen,
    Product: ProductScreen,
    ProductForm: ProductFormScreen,
    StockHistory: StockHistoryScreen,
    StockAdjustment: StockAdjustmentScreen,
  },
  tiles: [
    {
      screen: 'ProductList',
      icon: 'package-variant-closed',
      titleKey: 'catalog.title',
      isVisible: membership => hasPermission(membership, ...permissions),
    },
  ],
  firstStepScreens: {product: 'ProductList'},
  recordScreens: {product: {screen: 'Product', permissions}},
  referenceSources: [productSource],
};
