import {openProductionOrderSource, type ProductionOrder, type Recipe} from '../../api/production';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {ProductionOrderFormScreen} from './ProductionOrderFormScreen';
import {ProductionOrderListScreen} from './ProductionOrderListScreen';
import {ProductionOrderScreen} from './ProductionOrderScreen';
import {ProductionReportFormScreen} from './ProductionReportFormScreen';
import {ProductionReportListScreen} from './ProductionReportListScreen';
import {ProductionReportScreen} from './ProductionReportScreen';
import {RecipeFormScreen} from './RecipeFormScreen';
import {RecipeListScreen} from './RecipeListScreen';
import {RecipeScreen} from './RecipeScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    ProductionOrderList: undefined;
    ProductionOrder: {id: string};
    ProductionOrderForm: {recipe: Recipe} | undefined;
    ProductionReportList: undefined;
    ProductionReport: {id: string};
    ProductionReportForm: {order?: ProductionOrder; rejectedWriteId?: string};
    RecipeList: undefined;
    Recipe: {id: string};
    RecipeForm: {recipe: Recipe} | undefined;
  }
}

const {permissions} = openProductionOrderSource;

export const productionModule: AppModule = {
  screens: {
    ProductionOrderList: ProductionOrderListScreen,
    ProductionOrder: ProductionOrderScreen,
    ProductionOrderForm: ProductionOrderFormScreen,
    ProductionReportList: ProductionReportListScreen,
    ProductionReport: ProductionReportScreen,
    ProductionReportForm: ProductionReportFormScreen,
    RecipeList: RecipeListScreen,
    Recipe: RecipeScreen,
    RecipeForm: RecipeFormScreen,
  },
  tiles: [
    {
      screen: 'ProductionOrderList',
      icon: 'clipboard-list-outline',
      titleKey: 'production.title',
      isVisible: membership => hasPermission(membership, ...permissions),
    },
  ],
  recordScreens: {
    recipe: {screen: 'Recipe', permissions: ['production.view', 'production.manage']},
    production_order: {screen: 'ProductionOrder', permissions},
    production_report: {screen: 'ProductionReport', permissions},
  },
  rejectedWriteScreens: {production_report: 'ProductionReportForm'},
  referenceSources: [openProductionOrderSource],
};
