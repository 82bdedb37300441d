import {useExpenseTotalsQuery} from '../../api/expenses';
import {hasPermission, useHasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import {ExpenseFormScreen} from './ExpenseFormScreen';
import {ExpenseListScreen} from './ExpenseListScreen';
import {ExpenseScreen} from './ExpenseScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    ExpenseList: undefined;
    Expense: {id: string};
    ExpenseForm: {rejectedWriteId: string} | undefined;
  }
}

function useReimbursementCount(): number | undefined {
  const isEnabled = useHasPermission('expenses.reimburse');
  const totals = useExpenseTotalsQuery({isEnabled}).data;
  return isEnabled ? totals?.owed_count : undefined;
}

export const expensesModule: AppModule = {
  screens: {ExpenseList: ExpenseListScreen, Expense: ExpenseScreen, ExpenseForm: ExpenseFormScreen},
  tiles: [
    {
      screen: 'ExpenseList',
      icon: 'receipt-text-outline',
      titleKey: 'expenses.title',
      tabTitleKey: 'expenses.tabTitle',
      isVisible: membership => hasPermission(membership, 'expenses.create', 'expenses.view_all'),
      useBadgeCount: useReimbursementCount,
    },
  ],
  recordScreens: {
    expense: {screen: 'Expense', permissions: ['expenses.create', 'expenses.view_all']},
  },
  rejectedWriteScreens: {expense: 'ExpenseForm'},
};
