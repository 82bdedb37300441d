import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {
  type PayStubFilter,
  type PayStubTotals,
  useOpenUploadList,
  usePayStubList,
  usePayStubTotalsQuery,
} from '../../api/payStubs';
import {
  CompanyFilter,
  FilterBand,
  Notice,
  QueryView,
  Screen,
  SearchBox,
  SelectFilter,
  StatusTabs,
} from '../../components';
import {useActiveCompanyId, useToday} from '../../hooks/useSession';
import {type ScreenProps, useAppNavigation} from '../../navigation/types';
import {shiftMonth, useMonthOptions} from '../hr/months';
import {BoardActions} from './BoardActions';
import {LabelledProgress} from './LabelledProgress';
import {PayStubList} from './PayStubList';
import {usePeriodTitle} from './usePeriodTitle';

const countedFilters = ['unsent', 'unsigned', 'signed', 'undelivered', 'disputed'] as const;

export function PayStubBoardScreen({navigation, route}: ScreenProps<'PayStubBoard'>): ReactElement {
  const {t} = useTranslation();
  const currentMonth = shiftMonth(useToday(), 0);
  const latestStubs = usePayStubList({limit: 1});

  return (
    <Screen title={t('payStubs.title')}>
      <QueryView query={latestStubs}>
        {([latest]) => (
          <PeriodBoard
            period={route.params?.period ?? latest?.period ?? currentMonth}
            onChangePeriod={period => navigation.setParams({period})}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function PeriodBoard({
  period,
  onChangePeriod,
}: {
  period: string;
  onChangePeriod(period: string): void;
}) {
  const {t} = useTranslation();
  const monthOptions = useMonthOptions();
  const [filter, setFilter] = useState<PayStubFilter>();
  const [search, setSearch] = useState('');
  const batch = {company_id: useActiveCompanyId(), period};
  const totals = usePayStubTotalsQuery(batch).data;

  return (
    <>
      <FilterBand>
        <CompanyFilter />
        <SelectFilter
          icon="calendar"
          label={t('common.period')}
          options={monthOptions}
          value={period}
          onChange={onChangePeriod}
        />
      </FilterBand>
      <StatusTabs<PayStubFilter | undefined>
        tabs={[
          {value: undefined, label: t('payStubs.filters.all')},
          ...countedFilters.map(value => ({
            value,
            label: t(`payStubs.filters.${value}`),
            count: totals?.[value],
          })),
          {value: 'void', label: t('payStubs.filters.void')},
        ]}
        value={filter}
        onChange={setFilter}
      />
      <SearchBox placeholder={t('employees.searchPlaceholder')} onSearch={setSearch} />
      <PayStubList filters={{...batch, filter, search}} header={<BoardSummary totals={totals} />} />
      <BoardActions batch={batch} totals={totals} />
    </>
  );
}

function BoardSummary({totals}: {totals: PayStubTotals | undefined}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const getPeriodTitle = usePeriodTitle();
  const uploads = useOpenUploadList().data ?? [];
  const signedCount = totals?.signed ?? 0;
  const sentCount = signedCount + (totals?.unsigned ?? 0);
  const progress = t('payStubs.progress', {
    sentCount,
    signedCount,
    pendingCount: sentCount - signedCount,
  });

  return (
    <>
      {uploads.map(upload => (
        <Notice
          key={upload.id}
          tone="warning"
          message={t('payStubUploads.unconfirmed', {period: getPeriodTitle(upload)})}
          action={{
            label: t('payStubUploads.review'),
            onPress: () => navigation.navigate('PayStubUpload', {id: upload.id}),
          }}
        />
      ))}
      {sentCount > 0 && <LabelledProgress label={progress} fraction={signedCount / sentCount} />}
    </>
  );
}
