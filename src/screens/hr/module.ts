import type {Employee, EmployeeDocument, HrNotice, HrNoticeKind} from '../../api/hr';
import type {Permission} from '../../api/types';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule, MenuEntry} from '../../navigation/types';
import {EmployeeDocumentFormScreen} from './EmployeeDocumentFormScreen';
import {EmployeeDocumentListScreen} from './EmployeeDocumentListScreen';
import {EmployeeDocumentScreen} from './EmployeeDocumentScreen';
import {EmployeeFormScreen} from './EmployeeFormScreen';
import {EmployeeInvitationScreen} from './EmployeeInvitationScreen';
import {EmployeeListScreen} from './EmployeeListScreen';
import {EmployeeScreen} from './EmployeeScreen';
import {HrNoticeFormScreen} from './HrNoticeFormScreen';
import {HrNoticeScreen} from './HrNoticeScreen';
import {HrPanelScreen} from './HrPanelScreen';
import type {EmployeeChoice} from './useEmployeePicker';

declare module '../../navigation/types' {
  interface ScreenParams {
    HrPanel: undefined;
    HrNotice: {id: string};
    /** With notice, the form edits it. Otherwise employee and kind preset a new one. */
    HrNoticeForm: {notice?: HrNotice; employee?: EmployeeChoice; kind?: HrNoticeKind};
    EmployeeList: undefined;
    Employee: {id: string};
    EmployeeForm: {employee: Employee} | undefined;
    EmployeeInvitation: {employee: Employee};
    EmployeeDocumentList: undefined;
    EmployeeDocument: {id: string};
    EmployeeDocumentForm: {employeeId: string; document?: EmployeeDocument};
  }
}

const permissions: Permission[] = ['hr.view', 'hr.manage'];
const isVisible: MenuEntry['isVisible'] = membership => hasPermission(membership, ...permissions);

export const hrModule: AppModule = {
  screens: {
    HrPanel: HrPanelScreen,
    HrNotice: HrNoticeScreen,
    HrNoticeForm: HrNoticeFormScreen,
    EmployeeList: EmployeeListScreen,
    Employee: EmployeeScreen,
    EmployeeForm: EmployeeFormScreen,
    EmployeeInvitation: EmployeeInvitationScreen,
    EmployeeDocumentList: EmployeeDocumentListScreen,
    EmployeeDocument: EmployeeDocumentScreen,
    EmployeeDocumentForm: EmployeeDocumentFormScreen,
  },
  tiles: [
    {
      screen: 'HrPanel',
      icon: 'calendar-account-outline',
      titleKey: 'hrNotices.panelTitle',
      tabTitleKey: 'hrNotices.title',
      isVisible,
    },
    {screen: 'EmployeeList', icon: 'badge-account-outline', titleKey: 'employees.title', isVisible},
  ],
  recordScreens: {
    employee: {screen: 'Employee', permissions},
    employee_document: {screen: 'EmployeeDocument', permissions},
    hr_notice: {screen: 'HrNotice', permissions},
  },
};
