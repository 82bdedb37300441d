import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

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

/** Keeps the database and the attachments out of iCloud. Android's manifest disables backup. */
export function excludeStorageFromBackup(): void {
  if (Platform.OS === 'ios') {
    BlobUtil.ios.excludeFromBackupKey(fs.dirs.DocumentDir);
  }
}
