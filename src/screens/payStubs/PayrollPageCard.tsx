import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useApiMutation} from '../../api/mutations';
import type {PayrollPage, PayStubUpload} from '../../api/payStubs';
import {Badge, Button, Card, LedgerLines, useDialogs} from '../../components';
import {spacing} from '../../constants/theme';
import {useAppNavigation} from '../../navigation/types';
import {formatDocNumber} from '../hr/docNumber';
import {useEmployeePicker} from '../hr/useEmployeePicker';

const matchTones = {
  matched: 'success',
  manual: 'info',
  excluded: 'neutral',
  no_person: 'warning',
  unknown_person: 'warning',
  several_people: 'danger',
} as const;

interface PayrollPageCardProps {
  upload: PayStubUpload;
  page: PayrollPage;
}

export function PayrollPageCard({upload, page}: PayrollPageCardProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const title = t('payStubUploads.page', {pageNumber: page.page_number});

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
        {upload.status === 'to_review' && (
          <AssignmentButtons upload={upload} page={page} title={title} />
        )}
      </View>
    </Card>
  );
}

function AssignmentButtons({upload, page, title}: PayrollPageCardProps & {title: string}) {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const employeePicker = useEmployeePicker(upload.company_id);
  const assignPage = useApiMutation('post', '/pay-stub-uploads/{id}/assign');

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
    if (hasOtherPerson(page, employee.id)) {
      const isConfirmed = await dialogs.confirm({
        title,
        message: t('payStubUploads.anotherPersonWarning', {name: employee.full_name}),
        confirmLabel: t('payStubUploads.assign'),
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
    }
    await saveAssignment(employee.id);
  }

  return (
    <>
      {page.match_status !== 'excluded' && (
        <Button
          variant="text"
          label={t('payStubUploads.exclude')}
          accessibilityLabel={`${t('payStubUploads.exclude')}: ${title}`}
          onPress={() => saveAssignment()}
        />
      )}
      <Button
        variant="outline"
        label={t(page.employee_id ? 'payStubUploads.reassign' : 'payStubUploads.assign')}
        accessibilityLabel={`${t('payStubUploads.assign')}: ${title}`}
        onPress={chooseEmployee}
      />
    </>
  );
}

/** Reports whether page is known to hold the CUIL or DNI of someone other than employeeId. */
function hasOtherPerson(page: PayrollPage, employeeId: string): boolean {
  return (
    page.match_status === 'several_people' ||
    page.match_status === 'unknown_person' ||
    (page.match_status === 'matched' && page.employee_id !== employeeId)
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm},
});
