import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type {
  Connectivity,
  Database,
  FileStorage,
  Services,
  ShareSheet,
  TokenStore,
} from '../../src/services/types';
import {WebSocketPushService} from '../../src/services/WebSocketPushService';
import {FakeNotifier} from '../FakePushService';
import {createSqlJsDatabase} from '../sqlJsDatabase';
import {BrowserDatePicker} from './BrowserDatePicker';
import {BrowserPdfView} from './BrowserPdfView';
import {BrowserSignaturePad} from './BrowserSignaturePad';
import {filePicker} from './filePicker';

const DATABASE_PATH = '/storage/database';

/** Returns the browser's stand-ins for the phone's capabilities. */
export async function createBrowserServices(): Promise<Services> {
  const storage = await caches.open('hornero');
  const apiUrl = `${location.origin}/api`;
  return {
    apiUrl,
    deviceName: 'Vista previa',
    locale: {
      languageTag: navigator.language,
      decimalSeparator: (1.5).toLocaleString(navigator.language)[1],
    },
    tokenStore,
    preferences: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    database: await openDatabase(storage),
    connectivity,
    filePicker,
    fileStorage: createFileStorage(storage),
    shareSheet,
    push: new WebSocketPushService(apiUrl, new FakeNotifier()),
    hideLaunchScreen: () => undefined,
    PdfView: BrowserPdfView,
    DatePicker: BrowserDatePicker,
    SignaturePad: BrowserSignaturePad,
  };
}

const tokenStore: TokenStore = {
  loadTokens: async () => JSON.parse(localStorage.getItem('tokens') ?? 'null'),
  saveTokens: async tokens => localStorage.setItem('tokens', JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem('tokens'),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), {
        signal: controller.signal,
      });
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

/** Sharing saves the file, or the text, as a download. */
const shareSheet: ShareSheet = {
  shareFile: async ({name, contentType, data}) =>
    downloadBlob(name, new Blob([data], {type: contentType})),
  shareText: async text => downloadBlob('mensaje.txt', new Blob([text])),
};

function downloadBlob(name: string, blob: Blob): void {
  Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(blob),
    download: name,
  }).click();
}

async function openDatabase(storage: Cache): Promise<Database> {
  const sqlJs = await initSqlJs({locateFile: () => sqlWasmUrl});
  const stored = await (await storage.match(DATABASE_PATH))?.arrayBuffer();
  const connection = new sqlJs.Database(stored && new Uint8Array(stored));
  return createSqlJsDatabase(connection, () =>
    storage.put(DATABASE_PATH, new Response(connection.export().slice())),
  );
}

function createFileStorage(storage: Cache): FileStorage {
  const getFileUri = (storageKey: string) => `/storage/${storageKey}`;
  const readBlob = async (uri: string) => ((await storage.match(uri)) ?? (await fetch(uri))).blob();

  return {
    getFileUri,
    storeFile: async (storageKey, file) =>
      storage.put(getFileUri(storageKey), new Response(await readBlob(file.uri))),
    async deleteFile(storageKey) {
      await storage.delete(getFileUri(storageKey));
    },
    async createUploadForm(file) {
      const form = new FormData();
      form.append('file', await readBlob(file.uri), file.name);
      return form;
    },
  };
}
