import {type PayStub, usePayStubTotalsQuery} from '../../api/payStubs';
import {hasPermission} from '../../hooks/useSession';
import type {AppModule} from '../../navigation/types';
import type {EmployeeChoice} from '../hr/useEmployeePicker';
import {MyPayStubsScreen} from './MyPayStubsScreen';
import {PayStubBoardScreen} from './PayStubBoardScreen';
import {PayStubFormScreen} from './PayStubFormScreen';
import {PayStubScreen} from './PayStubScreen';
import {SignatureScreen} from './SignatureScreen';
import {SignedScreen} from './SignedScreen';
import {UploadFormScreen} from './UploadFormScreen';
import {UploadScreen} from './UploadScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    PayStubBoard: {period: string} | undefined;
    PayStub: {id: string};
    PayStubForm: {employee: EmployeeChoice};
    PayStubUploadForm: undefined;
    PayStubUpload: {id: string};
    MyPayStubs: undefined;
    PayStubSignature: {stub: PayStub};
    PayStubSigned: {stub: PayStub};
  }
}

export const payStubsModule: AppModule = {
  screens: {
    PayStubBoard: PayStubBoardScreen,
    PayStub: PayStubScreen,
    PayStubForm: PayStubFormScreen,
    PayStubUploadForm: UploadFormScreen,
    PayStubUpload: UploadScreen,
    MyPayStubs: MyPayStubsScreen,
    PayStubSignature: SignatureScreen,
    PayStubSigned: SignedScreen,
  },
  tiles: [
    {
      screen: 'PayStubBoard',
      icon: 'file-send-outline',
      titleKey: 'payStubs.title',
      tabTitleKey: 'payStubs.tabTitle',
      isVisible: membership => hasPermission(membership, 'hr.pay_stubs'),
    },
    {
      screen: 'MyPayStubs',
      icon: 'file-sign',
      titleKey: 'payStubs.mine',
      isVisible: membership => membership.is_employee,
      useBadgeCount: () => usePayStubTotalsQuery({mine: true}).data?.unsigned,
    },
  ],
  recordScreens: {
    pay_stub: {screen: 'PayStub'},
    pay_stub_upload: {screen: 'PayStubUpload', permissions: ['hr.pay_stubs']},
  },
};
