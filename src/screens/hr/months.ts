import {addMonths, parseISO} from 'date-fns';
import {useTranslation} from 'react-i18next';

import type {Option} from '../../components';
import {useToday} from '../../hooks/useSession';
import {formatMonth, toBusinessDate} from '../../utils/dates';

const PAST_MONTH_COUNT = 120;

/** Returns the period, YYYY-MM, monthCount months after a period or a business date. */
export function shiftMonth(date: string, monthCount: number): string {
  return toBusinessDate(addMonths(parseISO(date), monthCount)).slice(0, 7);
}

/** Returns the periods from next month back through the ten years for which pay stubs are kept. */
export function useMonthOptions(): Option<string>[] {
  const {i18n} = useTranslation();
  const today = useToday();
  return Array.from({length: PAST_MONTH_COUNT + 2}, (_value, index) => {
    const period = shiftMonth(today, 1 - index);
    return {value: period, label: formatMonth(period, i18n.language)};
  });
}
