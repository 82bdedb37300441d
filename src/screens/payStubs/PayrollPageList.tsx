import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useApiMutation} from '../../api/mutations';
import {type PayrollPage, type PayStubUpload, usePayrollPageList} from '../../api/payStubs';
import type {Schemas} from '../../api/types';
import {
  Badge,
  Button,
  Card,
  LedgerLines,
  Notice,
  PagedList,
  SearchBox,
  StatusTabs,
  useDialogs,
} from '../../components';
import {spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';
import {translateErrorCode} from '../../utils/i18n';
import {formatDocNumber} from '../hr/docNumber';
import {useEmployeePicker} from '../hr/useEmployeePicker';

const pageFilters = ['unassigned', 'assigned', 'excluded'] as const;

const matchTones = {
  matched: 'success',
  manual: 'info',
  excluded: 'neutral',
  no_person: 'warning',
  unknown_person: 'warning',
  several_people: 'danger',
} as const;

/** Until the user picks a tab, it shows the pages that need a decision, and then the assigned ones. */
export function PayrollPageList({upload}: {upload: PayStubUpload}): ReactElement {
  const {t} = useTranslation();
  const [chosenFilter, setChosenFilter] = useState<Schemas['PayrollPageFilter']>();
  const [search, setSearch] = useState('');
  const hasUnassignedPages = upload.unassigned_page_count > 0;
  const filter = chosenFilter ?? (hasUnassignedPages ? 'unassigned' : 'assigned');
  const pages = usePayrollPageList(upload.id, {
    filter,
    search: filter === 'assigned' ? search : '',
  });
  const tabs = pageFilters.map(value => ({
    value,
    label: t(`payStubUploads.filters.${value}`),
    count: upload[`${value}_page_count`],
  }));

  return (
    <>
      {hasUnassignedPages && (
        <Notice tone="info" message={translateErrorCode('pages_unassigned')} />
      )}
      {!hasUnassignedPages && upload.repeated_employee_count > 0 && (
        <Notice
          tone="warning"
          message={t('payStubUploads.repeated', {count: upload.repeated_employee_count})}
        />
      )}
      <StatusTabs tabs={tabs} value={filter} onChange={setChosenFilter} />
      {filter === 'assigned' && (
        <SearchBox placeholder={t('employees.searchPlaceholder')} onSearch={setSearch} />
      )}
      <PagedList
        query={pages}
        layout="cards"
        empty={{icon: 'file-check-outline', title: t('payStubUploads.noPages')}}
        renderItem={page => <PayrollPageCard upload={upload} page={page} />}
      />
    </>
  );
}

function PayrollPageCard({upload, page}: {upload: PayStubUpload; page: PayrollPage}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const navigation = useAppNavigation();
  const employeePicker = useEmployeePicker(upload.company_id);
  const assignPage = useApiMutation('post', '/pay-stub-uploads/{id}/assign');
  const title = t('payStubUploads.page', {pageNumber: page.page_number});
  const isEditable = upload.status === 'to_review';

  const saveAssignment = (employeeId?: string) =>
    assignPage({
      path: {id: upload.id},
      body: {page_id: page.id, employee_id: employeeId, version: upload.version},
    });

  async function chooseEmployee() {
    const employee = await dialogs.pickItem({title, ...employeePicker});
    if (!employee) {
      return;
    }
    const namesAnotherPerson =
      page.match_status === 'several_people' ||
      page.match_status === 'unknown_person' ||
      (page.match_status === 'matched' && employee.id !== page.employee_id);
    const message = t('payStubUploads.anotherPersonWarning', {name: employee.full_name});
    if (
      !namesAnotherPerson ||
      (await dialogs.confirm({
        title,
        message,
        confirmLabel: t('payStubUploads.assign'),
        isDestructive: true,
      }))
    ) {
      await saveAssignment(employee.id);
    }
  }

  return (
    <Card>
      <LedgerLines
        title={page.employee_name ?? title}
        details={[
          page.doc_number && formatDocNumber(page.doc_number),
          page.employee_name && title,
          page.file_name,
        ]}
        badge={
          <Badge
            tone={matchTones[page.match_status]}
            label={t(`payStubUploads.auditValues.${page.match_status}`)}
          />
        }
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          label={t('common.view')}
          accessibilityLabel={`${t('common.view')}: ${title}`}
          onPress={() => navigation.navigate('FileViewer', {fileKey: page.file_key, title})}
        />
        {isEditable && page.match_status !== 'excluded' && (
          <Button
            variant="text"
            label={t('payStubUploads.exclude')}
            accessibilityLabel={`${t('payStubUploads.exclude')}: ${title}`}
            onPress={() => saveAssignment()}
          />
        )}
        {isEditable && (
          <Button
            variant="outline"
            label={t(page.employee_id ? 'payStubUploads.reassign' : 'payStubUploads.assign')}
            accessibilityLabel={`${t('payStubUploads.assign')}: ${title}`}
            onPress={chooseEmployee}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm},
});
