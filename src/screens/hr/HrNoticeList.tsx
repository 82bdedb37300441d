import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useHrNoticeList} from '../../api/hr';
import type {QueryOf} from '../../api/types';
import {PagedList} from '../../components';
import {useAppNavigation} from '../../navigation/types';
import {HrNoticeCard} from './HrNoticeCard';

export function HrNoticeList({filters}: {filters: QueryOf<'/hr-notices'>}): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const notices = useHrNoticeList(filters);

  return (
    <PagedList
      query={notices}
      layout="cards"
      isFiltered={Boolean(filters.search || filters.date_from)}
      empty={{
        icon: 'calendar-account-outline',
        title: t('hrNotices.emptyTitle'),
        hint: t('hrNotices.emptyHint'),
      }}
      renderItem={notice => (
        <HrNoticeCard
          notice={notice}
          onPress={() => navigation.push('HrNotice', {id: notice.id})}
        />
      )}
    />
  );
}
