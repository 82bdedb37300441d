import type {Schemas} from '../../api/types';
import type {AppModule} from '../../navigation/types';
import {AccessCodeScreen} from './AccessCodeScreen';
import {adminEntries, AdminScreen} from './AdminScreen';
import {CompanyFormScreen} from './CompanyFormScreen';
import {CompanyListScreen} from './CompanyListScreen';
import {CompanyScreen} from './CompanyScreen';
import {FirstStepsCard} from './FirstStepsCard';
import {RoleFormScreen} from './RoleFormScreen';
import {RoleListScreen} from './RoleListScreen';
import {RoleScreen} from './RoleScreen';
import {UserFormScreen} from './UserFormScreen';
import {UserListScreen} from './UserListScreen';
import {UserScreen} from './UserScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    Admin: undefined;
    UserList: undefined;
    User: {id: string};
    UserForm: {user: Schemas['User']} | undefined;
    AccessCode: {
      kind: 'invitation' | 'reset';
      code: string;
      user: Pick<Schemas['User'], 'email' | 'full_name'>;
    };
    RoleList: undefined;
    Role: {id: string};
    /** With isCopy, the form creates a new role from role. */
    RoleForm: {role: Schemas['Role']; isCopy?: boolean} | undefined;
    CompanyList: undefined;
    Company: {id: string};
    CompanyForm: {company: Schemas['Company']} | undefined;
  }
}

export const adminModule: AppModule = {
  screens: {
    Admin: AdminScreen,
    UserList: UserListScreen,
    User: UserScreen,
    UserForm: UserFormScreen,
    AccessCode: AccessCodeScreen,
    RoleList: RoleListScreen,
    Role: RoleScreen,
    RoleForm: RoleFormScreen,
    CompanyList: CompanyListScreen,
    Company: CompanyScreen,
    CompanyForm: CompanyFormScreen,
  },
  tiles: [
    {
      screen: 'Admin',
      icon: 'shield-account-outline',
      titleKey: 'admin.title',
      tabTitleKey: 'admin.tabTitle',
      isVisible: membership => adminEntries.some(entry => entry.isVisible(membership)),
    },
  ],
  HomeCard: FirstStepsCard,
  firstStepScreens: {company: 'CompanyList', user: 'UserList'},
  recordScreens: {
    user: {screen: 'User', permissions: ['users.manage']},
    role: {screen: 'Role', permissions: ['roles.manage', 'users.manage']},
    company: {screen: 'Company'},
  },
};
