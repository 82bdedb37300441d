import {v4 as generateUuid} from 'uuid';
import {createStore} from 'zustand';

import type {Database, FileStorage, LocalFile} from '../services/types';
import type {QueuedWrite} from './queuedWrite';

/** A file to upload, and the member of the request body that takes its file_key. */
export interface NewAttachment {
  field: string;
  file: LocalFile;
}

/** One user's queued writes in SQLite, oldest first, mirrored in a store that screens observe. */
export class QueueStore {
  readonly state = createStore<{writes: QueuedWrite[]}>(() => ({writes: []}));
  /** Writes that their form is still sending. They join the queue when it gives up, or after a restart. */
  private readonly inFlightIds = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly fileStorage: FileStorage,
    private readonly userId: string,
  ) {}

  listWrites(): QueuedWrite[] {
    return this.state.getState().writes;
  }

  findWrite(id: string): QueuedWrite | undefined {
    return this.listWrites().find(write => write.id === id);
  }

  async loadWrites(): Promise<void> {
    const rows = await this.database.execute<{data: string}>(
      'SELECT data FROM queued_writes WHERE user_id = ? ORDER BY sequence',
      [this.userId],
    );
    const writes: QueuedWrite[] = rows.map(row => JSON.parse(row.data));
    this.state.setState({writes: writes.filter(({id}) => !this.inFlightIds.has(id))});
  }

  /** Inserts write, or replaces the one with its id and keeps that one's position. */
  async saveWrite(write: QueuedWrite): Promise<void> {
    const replacedKey = this.findWrite(write.id)?.attachment?.storageKey;
    await this.database.execute(
      `INSERT INTO queued_writes (id, user_id, data) VALUES (?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET data = excluded.data`,
      [write.id, this.userId, JSON.stringify(write)],
    );
    await this.loadWrites();
    if (replacedKey !== write.attachment?.storageKey) {
      await this.deleteAttachment(replacedKey);
    }
  }

  /** saveWrite, with a durable copy of attachment. */
  async saveWriteWithFile(
    write: QueuedWrite,
    attachment: NewAttachment | undefined,
  ): Promise<void> {
    if (!attachment) {
      return this.saveWrite(write);
    }
    const {field, file} = attachment;
    let storageKey = this.findWrite(write.id)?.attachment?.storageKey;
    // A form that corrects a write holds the stored copy, which must outlive another rejection.
    if (!storageKey || this.fileStorage.getFileUri(storageKey) !== file.uri) {
      storageKey = generateUuid();
      await this.fileStorage.storeFile(storageKey, file);
    }
    const {name, contentType} = file;
    await this.saveWrite({...write, attachment: {field, storageKey, name, contentType}});
  }

  /** Stores write, and keeps it out of the queue until sendWrite settles. */
  async saveWriteInFlight<Result>(
    write: QueuedWrite,
    sendWrite: () => Promise<Result>,
  ): Promise<Result> {
    this.inFlightIds.add(write.id);
    try {
      await this.saveWrite(write);
      return await sendWrite();
    } finally {
      this.inFlightIds.delete(write.id);
      await this.loadWrites();
    }
  }

  async deleteWrite(write: QueuedWrite): Promise<void> {
    await this.database.execute('DELETE FROM queued_writes WHERE id = ?', [write.id]);
    await this.loadWrites();
    await this.deleteAttachment(write.attachment?.storageKey);
  }

  private async deleteAttachment(storageKey?: string): Promise<void> {
    if (storageKey) {
      // A file that cannot be deleted only wastes space; the write itself is settled.
      await this.fileStorage.deleteFile(storageKey).catch(() => undefined);
    }
  }
}
