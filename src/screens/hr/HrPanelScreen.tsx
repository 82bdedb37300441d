import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useDownloadShare} from '../../api/files';
import type {HrNoticeKind} from '../../api/hr';
import {
  ActionBar,
  Button,
  CompanyFilter,
  FilterBand,
  IconButton,
  type Period,
  PeriodFilter,
  Screen,
  SearchBox,
  StatusTabs,
  useDialogs,
} from '../../components';
import {useActiveCompanyId, useHasPermission} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {HrNoticeList} from './HrNoticeList';
import {useMonthOptions} from './months';
import {noticeKinds} from './noticeSchema';

export function HrPanelScreen(): ReactElement {
  const {t, i18n} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const companyId = useActiveCompanyId();
  const canManage = useHasPermission('hr.manage');
  const monthOptions = useMonthOptions();
  const shareExport = useDownloadShare('/hr-notice-exports');
  const [kind, setKind] = useState<HrNoticeKind>();
  const [period, setPeriod] = useState<Period>({});
  const [search, setSearch] = useState('');
  const tabs = [
    {value: undefined, label: t('hrNotices.all')},
    ...noticeKinds.map(value => ({value, label: t(`hrNotices.tabs.${value}`)})),
  ];

  async function exportMonth() {
    const month = await dialogs.chooseOption({title: t('hrNotices.export'), options: monthOptions});
    if (month) {
      const language = i18n.language === 'en' ? 'en' : 'es';
      await shareExport(
        {query: {company_id: companyId, period: month.value, language}},
        `${t('hrNotices.title')} ${month.value}.xlsx`,
      );
    }
  }

  return (
    <Screen
      title={t('hrNotices.panelTitle')}
      actions={
        <IconButton icon="file-table-outline" label={t('hrNotices.export')} onPress={exportMonth} />
      }>
      <FilterBand>
        <CompanyFilter />
        <PeriodFilter value={period} onChange={setPeriod} />
      </FilterBand>
      <StatusTabs tabs={tabs} value={kind} onChange={setKind} />
      <SearchBox placeholder={t('employees.searchPlaceholder')} onSearch={setSearch} />
      <HrNoticeList filters={{company_id: companyId, kind, search, ...period}} />
      <ActionBar>
        {canManage && (
          <Button
            icon="plus"
            label={t('hrNotices.create')}
            onPress={() => navigation.navigate('HrNoticeForm', {kind})}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
