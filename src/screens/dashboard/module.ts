import type {Currency, Schemas} from '../../api/types';
import type {Period} from '../../components';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {DashboardScreen} from './DashboardScreen';
import type {DashboardFilters} from './filters';
import {PayableAgeListScreen} from './PayableAgeListScreen';
import {ProductionResultListScreen, ProductionResultScreen} from './ProductionScreens';
import {PartyBalanceListScreen, SalesRankingScreen} from './RankingScreens';
import {RegisterBalanceListScreen} from './RegisterBalanceListScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Dashboard: undefined;
    RegisterBalanceList: {currency: Currency; kind?: Schemas['RegisterGroup']['kind']};
    PayableAgeList: {currency: Currency; bucket?: Schemas['AgeBucket']};
    PartyBalanceList: {currency: Currency; kind: Schemas['BalanceKind']};
    SalesRanking: {filters: DashboardFilters; dimension: Schemas['SalesDimension']};
    ProductionResultList: {period: Period};
    ProductionResult: {period: Period; productId: string; name: string};
  }
}

export const dashboardModule: AppModule = {
  screens: {
    Dashboard: DashboardScreen,
    RegisterBalanceList: RegisterBalanceListScreen,
    PayableAgeList: PayableAgeListScreen,
    PartyBalanceList: PartyBalanceListScreen,
    SalesRanking: SalesRankingScreen,
    ProductionResultList: ProductionResultListScreen,
    ProductionResult: ProductionResultScreen,
  },
  tiles: [
    {
      screen: 'Dashboard',
      icon: 'chart-box-outline',
      titleKey: 'dashboard.title',
      isVisible: membership => hasPermission(membership, 'reports.view'),
    },
  ],
};
