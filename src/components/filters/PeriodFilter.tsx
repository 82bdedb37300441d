import {parseISO, startOfMonth, subMonths} from 'date-fns';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useToday} from '../../hooks/useSession';
import {formatDate, shiftDate, toBusinessDate} from '../../utils/dates';
import type {Option} from '../dialogs/OptionSheet';
import {useDialogs} from '../dialogs/useDialogs';
import {FilterRow} from './FilterBand';

/** A range of business dates, named like the API's filters. {} is all dates. */
export interface Period {
  date_from?: string;
  date_to?: string;
}

/** Returns monthCount calendar months, of which the last one ends on lastDay. */
export function getRecentMonths(lastDay: string, monthCount: number): Period {
  const firstDay = startOfMonth(subMonths(parseISO(lastDay), monthCount - 1));
  return {date_from: toBusinessDate(firstDay), date_to: lastDay};
}

function listPresets(t: TFunction, today: string): Option<Period>[] {
  const lastMonthEnd = shiftDate(`${today.slice(0, 7)}-01`, -1);
  return [
    {label: t('common.periods.all'), value: {}},
    {label: t('common.periods.today'), value: {date_from: today, date_to: today}},
    {label: t('common.periods.thisMonth'), value: getRecentMonths(today, 1)},
    {label: t('common.periods.lastMonth'), value: getRecentMonths(lastMonthEnd, 1)},
    ...[4, 12].map(monthCount => ({
      label: t('common.periods.recentMonths', {monthCount}),
      value: getRecentMonths(today, monthCount),
    })),
    {
      label: t('common.periods.thisYear'),
      value: {date_from: `${today.slice(0, 4)}-01-01`, date_to: today},
    },
  ];
}

interface PeriodFilterProps {
  value: Period;
  onChange(period: Period): void;
}

export function PeriodFilter({value, onChange}: PeriodFilterProps): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const today = useToday();
  const presets = listPresets(t, today);
  const selected = presets.find(
    preset => preset.value.date_from === value.date_from && preset.value.date_to === value.date_to,
  );

  async function pickRange(): Promise<Period | undefined> {
    const first = await dialogs.pickDate({
      title: t('common.periods.from'),
      value: value.date_from ?? today,
    });
    const second =
      first &&
      (await dialogs.pickDate({title: t('common.periods.to'), value: value.date_to ?? today}));
    if (!first || !second) {
      return undefined;
    }
    const [date_from, date_to] = [first, second].sort();
    return {date_from, date_to};
  }

  async function choosePeriod() {
    const option = await dialogs.chooseOption<Period | null>({
      title: t('common.period'),
      options: [...presets, {label: t('common.periods.custom'), value: null}],
      selected,
    });
    const period = option && (option.value ?? (await pickRange()));
    if (period) {
      onChange(period);
    }
  }

  const range = [value.date_from, value.date_to]
    .map(date => (date ? formatDate(date) : '…'))
    .join(' – ');
  return (
    <FilterRow
      icon="calendar"
      label={t('common.period')}
      value={selected?.label ?? range}
      onPress={choosePeriod}
    />
  );
}
