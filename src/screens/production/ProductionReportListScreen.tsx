import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {CompanyFilter, FilterBand, Screen} from '../../components';
import {ReportList} from './ReportList';

export function ProductionReportListScreen(): ReactElement {
  const {t} = useTranslation();

  return (
    <Screen title={t('production.allReports')}>
      <FilterBand>
        <CompanyFilter />
      </FilterBand>
      <ReportList />
    </Screen>
  );
}
