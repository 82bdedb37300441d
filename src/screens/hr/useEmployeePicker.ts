import {useTranslation} from 'react-i18next';

import {type Employee, useEmployeeList} from '../../api/hr';
import type {Picker} from '../../components/dialogs/PickerSheet';
import {useCompanyTag} from '../../hooks/useSession';
import {formatDocNumber} from './docNumber';

/** A form that edits a record can start from just these members. */
export type EmployeeChoice = Pick<Employee, 'id' | 'company_id' | 'full_name'> & {
  doc_number?: string;
};

export function useEmployeePicker(
  companyId: string | undefined,
): Omit<Picker<EmployeeChoice>, 'title'> {
  const {t} = useTranslation();
  const getCompanyTag = useCompanyTag();
  const useItems = (search: string) => useEmployeeList({company_id: companyId, search});

  return {
    useItems,
    emptyHint: t('employees.nothingToPick'),
    describeItem: employee => ({
      title: employee.full_name,
      details: [
        employee.doc_number && formatDocNumber(employee.doc_number),
        getCompanyTag(employee.company_id),
      ],
    }),
  };
}
