import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';

import type {ImportResult} from '../../api/spreadsheets';
import {AppText, EmptyState, LedgerRow, Notice, StatusTabs} from '../../components';
import {translateErrorCode} from '../../utils/i18n';

const outcomes = ['refused', 'created', 'updated', 'unchanged'] as const;

/** What an import would do, with one tab per outcome that it has. */
export function ImportRows({preview}: {preview: ImportResult}): ReactElement {
  const {t} = useTranslation();
  const tabs = outcomes
    .map(value => ({
      value,
      label: t(`spreadsheets.outcomes.${value}`),
      count: preview[`${value}_count`],
    }))
    .filter(tab => tab.count > 0);
  const [outcome, setOutcome] = useState(tabs[0]?.value);

  if (tabs.length === 0) {
    return (
      <EmptyState
        icon="table-off"
        title={t('spreadsheets.emptyTitle')}
        hint={t('spreadsheets.emptyHint')}
      />
    );
  }

  const records = preview.records.filter(record => record.outcome === outcome);
  const problems = outcome === 'refused' ? preview.problems : [];
  const listedRowCount = new Set([...records, ...problems].map(({row}) => row)).size;
  const unlistedCount = preview[`${outcome}_count`] - listedRowCount;

  return (
    <ScrollView>
      <ImportNotices preview={preview} />
      <StatusTabs tabs={tabs} value={outcome} onChange={setOutcome} />
      {problems.map((problem, index) => (
        <LedgerRow
          key={index}
          title={t('spreadsheets.cell', {row: problem.row, column: problem.column})}
          details={[problem.header, problem.value && `«${problem.value}»`]}
          badge={<AppText color="danger">{translateErrorCode(problem.code)}</AppText>}
        />
      ))}
      {records.map(({row, name}) => (
        <LedgerRow key={row} title={name} details={[t('spreadsheets.row', {row})]} />
      ))}
      {unlistedCount > 0 && <LedgerRow title={t('prices.unlistedCount', {count: unlistedCount})} />}
    </ScrollView>
  );
}

function ImportNotices({preview}: {preview: ImportResult}) {
  const {t} = useTranslation();
  const {refused_count, created_count, updated_count, new_price_lists, ignored_headers} = preview;
  return (
    <>
      {refused_count > 0 && (
        <Notice tone="danger" message={t('spreadsheets.errors.import_refused')} />
      )}
      {refused_count + created_count + updated_count === 0 && (
        <Notice tone="success" message={t('spreadsheets.nothingToImport')} />
      )}
      {new_price_lists.length > 0 && (
        <Notice
          tone="info"
          message={t('spreadsheets.newPriceLists', {names: new_price_lists.join(', ')})}
        />
      )}
      {ignored_headers.length > 0 && (
        <Notice
          tone="warning"
          message={t('spreadsheets.ignoredHeaders', {names: ignored_headers.join(', ')})}
        />
      )}
    </>
  );
}
