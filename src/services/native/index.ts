import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getLocales, getNumberFormatSettings} from 'react-native-localize';

import type {Services} from '../types';
import {WebSocketPushService} from '../WebSocketPushService';
import {openDatabase} from './database';
import {filePicker} from './filePicker';
import {excludeStorageFromBackup, fileStorage} from './fileStorage';
import {NativeDatePicker} from './NativeDatePicker';
import {NativeNotifier} from './NativeNotifier';
import {NativePdfView} from './NativePdfView';
import {NativeSignaturePad} from './NativeSignaturePad';
import {shareSheet} from './shareSheet';
import {deleteExpiredFiles} from './temporaryFiles';
import {tokenStore} from './tokenStore';

export function createNativeServices(apiUrl: string): Services {
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`API_URL is ${apiUrl}, but a release build requires HTTPS`);
  }
  // By default NetInfo probes a Google address, and the app talks only to its own server.
  NetInfo.configure({reachabilityShouldRun: () => false});
  excludeStorageFromBackup();
  // A failure must not stop the app, and the next launch retries.
  deleteExpiredFiles().catch(() => undefined);

  return {
    apiUrl,
    deviceName: getDeviceName(),
    locale: {
      languageTag: getLocales()[0].languageTag,
      decimalSeparator: getNumberFormatSettings().decimalSeparator,
    },
    tokenStore,
    preferences: createAsyncStorage('preferences'),
    database: openDatabase(),
    connectivity: {
      subscribe: listener =>
        NetInfo.addEventListener(state => listener(state.isConnected !== false)),
    },
    filePicker,
    fileStorage,
    shareSheet,
    push: new WebSocketPushService(apiUrl, new NativeNotifier()),
    hideLaunchScreen: () => BootSplash.hide({fade: true}),
    PdfView: NativePdfView,
    DatePicker: NativeDatePicker,
    SignaturePad: NativeSignaturePad,
  };
}

function getDeviceName(): string {
  if (Platform.OS === 'android') {
    return `${Platform.constants.Brand} ${Platform.constants.Model}`;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
