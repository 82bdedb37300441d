import type {AppModule} from '../../navigation/types';
import {PendingWritesScreen} from './PendingWritesScreen';

declare module '../../navigation/types' {
  interface ScreenParams {
    PendingWrites: undefined;
  }
}

export const syncModule: AppModule = {
  screens: {PendingWrites: PendingWritesScreen},
  settingsEntries: [
    {
      screen: 'PendingWrites',
      icon: 'cloud-sync-outline',
      titleKey: 'sync.title',
      isVisible: () => true,
    },
  ],
};
