import {useTranslation} from 'react-i18next';

import {formatMonth} from '../../utils/dates';

/** Returns a function that writes "Junio de 2026", or "Junio de 2026 · Aguinaldo". */
export function usePeriodTitle(): (record: {period: string; title: string}) => string {
  const {i18n} = useTranslation();
  return ({period, title}) =>
    [formatMonth(period, i18n.language), title].filter(Boolean).join(' · ');
}
