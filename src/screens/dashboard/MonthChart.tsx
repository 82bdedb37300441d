import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Schemas} from '../../api/types';
import {type ChartColumn, ColumnChart} from '../../components';
import type {ColorName} from '../../constants/theme';
import {formatMonth, formatShortMonth} from '../../utils/dates';
import {formatCompactDecimal, formatMoney} from '../../utils/decimals';
import {
  type CardProps,
  type DashboardFilters,
  getMonthAmount,
  listMonths,
  restrictToMonth,
} from './filters';

interface MonthChartProps extends CardProps {
  series: {name: string; color: ColorName; months: Schemas['MonthAmount'][]}[];
  onPress(monthFilters: DashboardFilters): void;
}

export function MonthChart({filters, series, onPress}: MonthChartProps): ReactElement {
  const {language} = useTranslation().i18n;

  function buildColumn(month: string): ChartColumn {
    const entries = series.map(({name, color, months}) => ({
      name,
      color,
      amount: getMonthAmount(months, month),
    }));
    const descriptions = entries.map(
      ({name, amount}) => `${name} ${formatMoney(amount, filters.currency)}`,
    );
    return {
      label: formatShortMonth(month, language),
      accessibilityLabel: `${formatMonth(month, language)}: ${descriptions.join(', ')}`,
      bars: entries.map(({color, amount}) => ({
        color,
        value: Number(amount),
        label: formatCompactDecimal(amount),
      })),
      onPress: () => onPress(restrictToMonth(filters, month)),
    };
  }

  return (
    <ColumnChart columns={listMonths(series.flatMap(({months}) => months)).map(buildColumn)} />
  );
}
