import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {TaxMonth} from '../../api/taxes';
import {FilterBand, FilterRow} from '../../components';
import {useCompanyName} from '../../hooks/useSession';
import {formatMonth} from '../../utils/dates';

/** Names the company and the month of a list. Its children are further filters. */
export function MonthBand({month, children}: PropsWithChildren<{month: TaxMonth}>): ReactElement {
  const {t, i18n} = useTranslation();
  const companyName = useCompanyName()(month.company_id);

  return (
    <FilterBand>
      {companyName !== undefined && (
        <FilterRow icon="domain" label={t('common.company')} value={companyName} />
      )}
      <FilterRow
        icon="calendar"
        label={t('common.period')}
        value={formatMonth(month.period, i18n.language)}
      />
      {children}
    </FilterBand>
  );
}
