import {addMonths, format, parseISO} from 'date-fns';
import {useTranslation} from 'react-i18next';

import {type Regime, useRegimesQuery} from '../../api/taxes';
import type {Option} from '../../components';
import {useToday} from '../../hooks/useSession';
import {formatMonth} from '../../utils/dates';

const MAX_PERIOD_COUNT = 72;

/** Returns the month, YYYY-MM, that is monthCount months after that of businessDate. */
export function getPeriod(businessDate: string, monthCount = 0): string {
  return format(addMonths(parseISO(businessDate), monthCount), 'yyyy-MM');
}

/** Lists the months from the next one back to that of earliestDate, or for six years. */
export function usePeriodOptions(earliestDate?: string): Option<string>[] {
  const {i18n} = useTranslation();
  const today = useToday();
  const earliest = earliestDate ? getPeriod(earliestDate) : '';
  return Array.from({length: MAX_PERIOD_COUNT}, (_, index) => getPeriod(today, 1 - index))
    .filter(period => period >= earliest)
    .map(value => ({value, label: formatMonth(value, i18n.language)}));
}

export function formatRegime({code, name}: Pick<Regime, 'code' | 'name'>): string {
  return `${code} · ${name}`;
}

/** Lists each regime's code once, with its latest name. */
export function useRegimeOptions(): Option<string>[] {
  const regimes = useRegimesQuery().data?.items ?? [];
  return regimes
    .filter((regime, index) => regime.code !== regimes[index - 1]?.code)
    .map(regime => ({value: String(regime.code), label: formatRegime(regime)}));
}
