import {parseISO} from 'date-fns';
import {Pressable, TextInput, View} from 'react-native';
import initSqlJs from 'sql.js';

import {FakePushService} from '../../dev/FakePushService';
import {createSqlJsDatabase} from '../../dev/sqlJsDatabase';
import type {PushService} from '../../src/services/push';
import type {
  Connectivity,
  DownloadedFile,
  PreferenceStore,
  Services,
  ShareSheet,
  Tokens,
  TokenStore,
} from '../../src/services/types';
import {FakeFilePicker, FakeFileStorage} from './files';

export class FakeTokenStore implements TokenStore {
  tokens: Tokens | null = null;

  async loadTokens() {
    return this.tokens;
  }

  async saveTokens(tokens: Tokens) {
    this.tokens = tokens;
  }

  async clearTokens() {
    this.tokens = null;
  }
}

class FakePreferenceStore implements PreferenceStore {
  private readonly items = new Map<string, string>();

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.items.set(key, value);
  }

  async removeItem(key: string) {
    this.items.delete(key);
  }
}

class FakeConnectivity implements Connectivity {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

class FakeShareSheet implements ShareSheet {
  readonly files: DownloadedFile[] = [];
  readonly texts: string[] = [];

  async shareFile(file: DownloadedFile) {
    this.files.push(file);
  }

  async shareText(text: string) {
    this.texts.push(text);
  }
}

export type FakeDevice = Awaited<ReturnType<typeof createFakeDevice>>;

/** Returns the services of a new es-AR phone. Pressing its signature pad "draws" the picker's next file. */
export async function createFakeDevice(apiUrl: string, push: PushService = new FakePushService()) {
  const fileStorage = new FakeFileStorage();
  const filePicker = new FakeFilePicker(fileStorage);
  return {
    apiUrl,
    deviceName: 'Teléfono de prueba',
    locale: {languageTag: 'es-AR', decimalSeparator: ','},
    tokenStore: new FakeTokenStore(),
    preferences: new FakePreferenceStore(),
    database: createSqlJsDatabase(new (await initSqlJs()).Database()),
    connectivity: new FakeConnectivity(),
    filePicker,
    fileStorage,
    shareSheet: new FakeShareSheet(),
    push,
    hideLaunchScreen: () => undefined,
    PdfView: () => <View aria-label="PDF" />,
    DatePicker: ({onSelect}) => (
      <TextInput aria-label="Calendario" onChangeText={text => onSelect(parseISO(text))} />
    ),
    SignaturePad: ({onChange}) => (
      <Pressable
        role="button"
        aria-label="Trazar firma"
        onPress={() => onChange(filePicker.takeNextFiles()[0])}
      />
    ),
  } satisfies Services;
}
