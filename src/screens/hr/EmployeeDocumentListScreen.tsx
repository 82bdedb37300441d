import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../components';
import {EmployeeDocumentList} from './EmployeeDocumentList';

export function EmployeeDocumentListScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('employees.documents.all')}>
      <EmployeeDocumentList />
    </Screen>
  );
}
