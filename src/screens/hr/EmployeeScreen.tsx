import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {type Employee, useEmployeeQuery} from '../../api/hr';
import {
  ActionBar,
  Button,
  DetailRow,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
  StatusTabs,
} from '../../components';
import {useCompanyName, useHasPermission} from '../../hooks/useSession';
import type {ScreenProps} from '../../navigation/types';
import {formatDate} from '../../utils/dates';
import {PayStubList} from '../payStubs/PayStubList';
import {formatDocNumber} from './docNumber';
import {EmployeeAccess} from './EmployeeAccess';
import {EmployeeDocumentList} from './EmployeeDocumentList';
import {HrNoticeList} from './HrNoticeList';

const sections = ['data', 'documents', 'notices', 'payStubs'] as const;

export function EmployeeScreen({navigation, route}: ScreenProps<'Employee'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = useEmployeeQuery(id);
  const canManage = useHasPermission('hr.manage');
  const canReadStubs = useHasPermission('hr.pay_stubs');
  const [section, setSection] = useState<(typeof sections)[number]>('data');
  const tabs = sections
    .filter(value => value !== 'payStubs' || canReadStubs)
    .map(value => ({value, label: t(`employees.sections.${value}`)}));

  return (
    <Screen title={query.data?.full_name ?? t('employees.file')} record={{entity: 'employee', id}}>
      <StatusTabs tabs={tabs} value={section} onChange={setSection} />
      <QueryView query={query}>
        {employee => (
          <>
            {section === 'data' && <EmployeeData employee={employee} />}
            {section === 'documents' && <EmployeeDocumentList employeeId={id} />}
            {section === 'notices' && <HrNoticeList filters={{employee_id: id}} />}
            {section === 'payStubs' && <PayStubList filters={{employee_id: id}} />}
            <ActionBar>
              {canManage && section === 'data' && (
                <Button
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('EmployeeForm', {employee})}
                />
              )}
              {canManage && section === 'documents' && (
                <Button
                  icon="plus"
                  label={t('employees.documents.create')}
                  onPress={() => navigation.navigate('EmployeeDocumentForm', {employeeId: id})}
                />
              )}
              {canManage && section === 'notices' && (
                <Button
                  icon="plus"
                  label={t('hrNotices.create')}
                  onPress={() => navigation.navigate('HrNoticeForm', {employee})}
                />
              )}
              {section === 'payStubs' && (
                <Button
                  icon="plus"
                  label={t('payStubs.create')}
                  onPress={() => navigation.navigate('PayStubForm', {employee})}
                />
              )}
            </ActionBar>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function EmployeeData({employee}: {employee: Employee}) {
  const {t} = useTranslation();
  const getCompanyName = useCompanyName();

  return (
    <ScrollBody>
      {employee.archived && <Notice tone="neutral" message={t('employees.archivedNotice')} />}
      <View>
        <DetailRow
          label={t('employees.identification')}
          value={formatDocNumber(employee.doc_number)}
        />
        <DetailRow label={t('common.company')} value={getCompanyName(employee.company_id)} />
        <DetailRow label={t('employees.jobTitle')} value={employee.job_title} />
        <DetailRow label={t('employees.hireDate')} value={formatDate(employee.hire_date)} />
        <DetailRow label={t('employees.phone')} value={employee.phone} />
        <DetailRow label={t('employees.address')} value={employee.address} />
      </View>
      <EmployeeAccess employee={employee} />
    </ScrollBody>
  );
}
