import type {ComponentType} from 'react';

import type {PushService} from './push';

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  loadTokens(): Promise<Tokens | null>;
  saveTokens(tokens: Tokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export interface PreferenceStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

export interface Database {
  execute<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface Connectivity {
  /** Calls listener with the current state and with each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
}

export class CameraUnavailableError extends Error {}

/** Each method resolves to null, or to an empty list, when the user cancels. */
export interface FilePicker {
  /** Rejects with CameraUnavailableError when the permission is denied or there is no camera. */
  takePhoto(): Promise<LocalFile | null>;
  pickPhoto(): Promise<LocalFile | null>;
  pickDocuments(options: {
    kind: 'pdf' | 'spreadsheet';
    allowsMultiple: boolean;
  }): Promise<LocalFile[]>;
}

export interface FileStorage {
  /** Copies file to storage that the system never clears, under storageKey. */
  storeFile(storageKey: string, file: LocalFile): Promise<void>;
  /** Returns the current URI of a stored file. iOS moves the app's directory on an update. */
  getFileUri(storageKey: string): string;
  deleteFile(storageKey: string): Promise<void>;
  /** Returns a multipart body whose part "file" is file. */
  createUploadForm(file: LocalFile): Promise<FormData>;
}

export interface DownloadedFile {
  name: string;
  contentType: string;
  data: ArrayBuffer;
}

export interface ShareSheet {
  shareFile(file: DownloadedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface DeviceLocale {
  languageTag: string;
  decimalSeparator: string;
}

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

export interface DatePickerProps {
  value: Date;
  maximumDate?: Date;
  onSelect(date: Date): void;
  onCancel(): void;
}

export interface SignaturePadProps {
  /** Called after each stroke with a PNG of the whole drawing. Remount the pad to clear it. */
  onChange(signature: LocalFile): void;
}

/** Every device capability. The entry point builds them and hands them to App. */
export interface Services {
  apiUrl: string;
  deviceName: string;
  locale: DeviceLocale;
  tokenStore: TokenStore;
  preferences: PreferenceStore;
  database: Database;
  connectivity: Connectivity;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  shareSheet: ShareSheet;
  push: PushService;
  hideLaunchScreen(): void;
  PdfView: ComponentType<PdfViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
}
