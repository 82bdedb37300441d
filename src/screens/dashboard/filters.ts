import {eachMonthOfInterval, endOfMonth, format, parseISO} from 'date-fns';

import type {Currency, Schemas} from '../../api/types';
import type {Period} from '../../components';
import {toBusinessDate} from '../../utils/dates';

export interface DashboardFilters extends Period {
  currency: Currency;
}

export interface CardProps {
  filters: DashboardFilters;
}

type MonthAmount = Schemas['MonthAmount'];

/** Returns every month, as YYYY-MM, from the earliest of amounts to the latest. */
export function listMonths(amounts: MonthAmount[]): string[] {
  const months = amounts.map(({month}) => month).sort();
  if (months.length === 0) {
    return [];
  }
  const interval = {start: parseISO(months[0]), end: parseISO(months[months.length - 1])};
  return eachMonthOfInterval(interval).map(date => format(date, 'yyyy-MM'));
}

export function getMonthAmount(amounts: MonthAmount[], month: string): string {
  return amounts.find(entry => entry.month === month)?.amount ?? '0';
}

/** Restricts the period of filters to its days in month. */
export function restrictToMonth(filters: DashboardFilters, month: string): DashboardFilters {
  const firstDay = `${month}-01`;
  const lastDay = toBusinessDate(endOfMonth(parseISO(month)));
  const {date_from = firstDay, date_to = lastDay} = filters;
  return {
    ...filters,
    date_from: date_from > firstDay ? date_from : firstDay,
    date_to: date_to < lastDay ? date_to : lastDay,
  };
}
