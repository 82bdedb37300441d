import {type PriceItem, priceItemSource, type PriceList, priceListSource} from '../../api/prices';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {PriceFormScreen} from './PriceFormScreen';
import {PriceHistoryScreen} from './PriceHistoryScreen';
import {PriceListFormScreen} from './PriceListFormScreen';
import {PriceListScreen} from './PriceListScreen';
import {PriceListsScreen} from './PriceListsScreen';
import {RepriceScreen} from './RepriceScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    PriceLists: undefined;
    PriceList: {id: string};
    PriceListForm: {list: PriceList; mode: 'edit' | 'copy'} | undefined;
    PriceForm: {
      list: PriceList;
      productName: string;
      presentation: {id: string; name: string};
      item?: PriceItem;
    };
    PriceHistory: {item: PriceItem};
    /** With neither search nor presentationIds, the whole list is repriced. */
    Reprice: {list: PriceList; search?: string; presentationIds?: string[]};
  }
}

export const pricesModule: AppModule = {
  screens: {
    PriceLists: PriceListsScreen,
    PriceList: PriceListScreen,
    PriceListForm: PriceListFormScreen,
    PriceForm: PriceFormScreen,
    PriceHistory: PriceHistoryScreen,
    Reprice: RepriceScreen,
  },
  tiles: [
    {
      screen: 'PriceLists',
      icon: 'tag-multiple-outline',
      titleKey: 'prices.title',
      tabTitleKey: 'prices.prices',
      isVisible: membership => hasPermission(membership, 'products.prices'),
    },
  ],
  firstStepScreens: {price_list: 'PriceListForm'},
  recordScreens: {
    price_list: {screen: 'PriceList', permissions: ['products.prices', 'orders.create']},
  },
  referenceSources: [priceListSource, priceItemSource],
};
