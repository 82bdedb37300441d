import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen, StatusTabs} from '../../components';
import {HrNoticeList} from '../hr/HrNoticeList';
import {PayStubList} from './PayStubList';

export function MyPayStubsScreen(): ReactElement {
  const {t} = useTranslation();
  const [showsNotices, setShowsNotices] = useState(false);
  const tabs = [
    {value: false, label: t('employees.sections.payStubs')},
    {value: true, label: t('employees.sections.notices')},
  ];

  return (
    <Screen title={t('payStubs.mine')}>
      <StatusTabs tabs={tabs} value={showsNotices} onChange={setShowsNotices} />
      {showsNotices ? (
        <HrNoticeList filters={{mine: true}} />
      ) : (
        <PayStubList filters={{mine: true}} />
      )}
    </Screen>
  );
}
