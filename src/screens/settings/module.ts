import type {AppModule} from '../../navigation/types';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {DeviceListScreen} from './DeviceListScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    ChangePassword: undefined;
    DeviceList: undefined;
  }
}

export const settingsModule: AppModule = {
  screens: {ChangePassword: ChangePasswordScreen, DeviceList: DeviceListScreen},
  settingsEntries: [
    {
      screen: 'ChangePassword',
      icon: 'lock-reset',
      titleKey: 'settings.changePassword',
      isVisible: () => true,
    },
    {
      screen: 'DeviceList',
      icon: 'cellphone-link',
      titleKey: 'settings.devices',
      isVisible: () => true,
    },
  ],
};
