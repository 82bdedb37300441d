import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type MonthEnd, type TaxMonth, useMonthEndQuery} from '../../api/taxes';
import {
  ActionBar,
  Badge,
  Button,
  DetailRow,
  FilterBand,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  SectionTitle,
  SelectFilter,
} from '../../components';
import {
  useDefaultCompanyId,
  useHasPermission,
  useMembership,
  useToday,
} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {BookAmountRows} from './BookAmountRows';
import {MonthFilesButton, PeriodStatusButton, ShareArchiveButton} from './MonthEndActions';
import {getPeriod, usePeriodOptions} from './options';
import {TaxTotals} from './TaxTotals';

export function MonthEndScreen(): ReactElement {
  const companyId = useDefaultCompanyId();
  return <CompanyMonthEnd key={companyId} initialCompanyId={companyId} />;
}

function CompanyMonthEnd({initialCompanyId}: {initialCompanyId: string}) {
  const {t} = useTranslation();
  const {companies} = useMembership();
  const periodOptions = usePeriodOptions();
  const [companyId, setCompanyId] = useState(initialCompanyId);
  const [period, setPeriod] = useState(getPeriod(useToday(), -1));
  const month = {company_id: companyId, period};
  const query = useMonthEndQuery(month);

  return (
    <Screen title={t('taxes.title')} actions={<MonthFilesButton month={month} />}>
      <FilterBand>
        {companies.length > 1 && (
          <SelectFilter
            icon="domain"
            label={t('common.company')}
            options={companies.map(({id, legal_name}) => ({value: id, label: legal_name}))}
            value={companyId}
            onChange={setCompanyId}
          />
        )}
        <SelectFilter
          icon="calendar"
          label={t('common.period')}
          options={periodOptions}
          value={period}
          onChange={setPeriod}
        />
      </FilterBand>
      <QueryView query={query}>
        {summary => <MonthEndBody month={month} summary={summary} />}
      </QueryView>
    </Screen>
  );
}

function MonthEndBody({month, summary}: {month: TaxMonth; summary: MonthEnd}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useHasPermission('taxes.manage');
  const {
    is_closed: isClosed,
    unconverted_invoice_count: count,
    sicore_omitted_orders: omittedOrders,
  } = summary;

  return (
    <>
      <ScrollBody>
        {count > 0 && <Notice tone="danger" message={t('taxes.unconvertedInvoices', {count})} />}
        {omittedOrders.length > 0 && (
          <Notice
            tone="warning"
            message={t('taxes.sicoreOmissions', {numbers: omittedOrders.join(', ')})}
          />
        )}
        <View>
          <SectionTitle
            icon="book-open-outline"
            title={t('taxes.vatBook')}
            action={
              <Badge
                tone={isClosed ? 'success' : 'warning'}
                label={t(isClosed ? 'taxes.closed' : 'taxes.open')}
              />
            }
          />
          <DetailRow
            label={t('taxes.vouchers')}
            value={String(summary.invoice_count)}
            onPress={() => navigation.navigate('VatBook', month)}
          />
          <BookAmountRows amounts={summary.purchases} />
        </View>
        <Button
          variant="outline"
          icon="compare-horizontal"
          label={t('reconciliation.open')}
          onPress={() => navigation.navigate('ReconciliationList', {companyId: month.company_id})}
        />
        <TaxTotals month={month} totals={summary.tax_totals} />
        <Button
          variant="outline"
          icon="percent-outline"
          label={t('withholding.regimes')}
          onPress={() => navigation.navigate('RegimeList')}
        />
      </ScrollBody>
      <ActionBar>
        {canManage && <PeriodStatusButton month={month} isClosed={isClosed} />}
        <ShareArchiveButton month={month} />
      </ActionBar>
    </>
  );
}
