import {readFileSync} from 'node:fs';
import path from 'node:path';

import {sampleDirectory} from '../../dev/server/LocalServer';
import {
  CameraUnavailableError,
  type FilePicker,
  type FileStorage,
  type LocalFile,
} from '../../src/services/types';

const contentTypes: Record<string, string> = {
  '.pdf': 'application/pdf',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
};

export class FakeFileStorage implements FileStorage {
  readonly contents = new Map<string, Buffer>();

  writeCacheFile(name: string, data: Buffer): LocalFile {
    const uri = `file:///cache/${name}`;
    this.contents.set(uri, data);
    return {uri, name, contentType: contentTypes[path.extname(name)] ?? 'application/octet-stream'};
  }

  /** Does what the system does when the phone runs out of space. */
  clearCacheDirectory() {
    for (const uri of this.contents.keys()) {
      if (uri.startsWith('file:///cache/')) {
        this.contents.delete(uri);
      }
    }
  }

  async storeFile(storageKey: string, file: LocalFile) {
    this.contents.set(this.getFileUri(storageKey), this.readFile(file));
  }

  getFileUri(storageKey: string) {
    return `file:///documents/${storageKey}`;
  }

  async deleteFile(storageKey: string) {
    this.contents.delete(this.getFileUri(storageKey));
  }

  async createUploadForm(file: LocalFile) {
    const form = new FormData();
    form.append('file', new Blob([this.readFile(file)]), file.name);
    return form;
  }

  private readFile({uri}: LocalFile) {
    const data = this.contents.get(uri);
    if (!data) {
      throw new Error(`file ${uri} does not exist`);
    }
    return data;
  }
}

export class FakeFilePicker implements FilePicker {
  isCameraDenied = false;
  private readonly nextFiles: LocalFile[] = [];

  constructor(private readonly storage: FakeFileStorage) {}

  /** Adds a file to what the user picks next. Without data, name is a file of the sample directory. */
  addNextFile(name: string, data = readFileSync(path.join(sampleDirectory, name))) {
    this.nextFiles.push(this.storage.writeCacheFile(name, data));
  }

  takeNextFiles() {
    return this.nextFiles.splice(0);
  }

  async takePhoto() {
    if (this.isCameraDenied) {
      throw new CameraUnavailableError('camera permission is denied');
    }
    return this.pickPhoto();
  }

  async pickPhoto() {
    return this.nextFiles.shift() ?? null;
  }

  async pickDocuments() {
    return this.takeNextFiles();
  }
}
