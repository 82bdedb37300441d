import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {v4 as generateUuid} from 'uuid';

import type {FileStorage} from '../types';

const {fs} = BlobUtil;
const storageDirectory = `${fs.dirs.DocumentDir}/attachments`;

export const fileStorage: FileStorage = {
  async storeFile(storageKey, file) {
    if (!(await fs.exists(storageDirectory))) {
      await fs.mkdir(storageDirectory);
    }
    const sourcePath = decodeURIComponent(file.uri.replace('file://', ''));
    await fs.cp(sourcePath, `${storageDirectory}/${storageKey}`);
  },

  getFileUri: storageKey => `file://${storageDirectory}/${storageKey}`,

  deleteFile: storageKey => fs.unlink(`${storageDirectory}/${storageKey}`),

  async createUploadForm(file) {
    const form = new FormData();
    form.append('file', {uri: file.uri, name: file.name, type: file.contentType});
    return form;
  },
};

/** Writes a file that the system may clear later, and returns its URI. */
export async function writeTemporaryFile(name: string, base64Data: string): Promise<string> {
  const directory = `${fs.dirs.CacheDir}/${generateUuid()}`;
  const safeName = name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^\w.-]+/g, '-');
  await fs.mkdir(directory);
  await fs.writeFile(`${directory}/${safeName}`, base64Data, 'base64');
  return `file://${directory}/${safeName}`;
}

/** Keeps the database and the attachments out of iCloud. Android's manifest disables backup. */
export function excludeStorageFromBackup(): void {
  if (Platform.OS === 'ios') {
    BlobUtil.ios.excludeFromBackupKey(fs.dirs.DocumentDir);
  }
}
