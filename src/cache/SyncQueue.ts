import {v4 as generateUuid} from 'uuid';

import type {ApiClient} from '../api/client';
import {ApiError, isRejection} from '../api/errors';
import type {FileStorage, LocalFile} from '../services/types';
import {isWriteDiscardable, isWriteEditable, type QueuedWrite} from './queuedWrite';
import type {QueueStore} from './QueueStore';

/** How long a form waits for the server before it reports its write as pending. */
const RESPONSE_WAIT_MS = 5000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

type WriteRequest = Pick<QueuedWrite, 'orgId' | 'method' | 'route' | 'request'>;

export type NewWrite = WriteRequest &
  Pick<QueuedWrite, 'kind' | 'orderingKey' | 'summary' | 'formValues'> & {
    /** The id of the rejected or unsent write that this one corrects. */
    replacesId?: string;
    attachment?: {field: string; file: LocalFile};
    /** Called once the write is in SQLite, before it is sent. */
    onStored?(): Promise<unknown>;
  };

export type WriteOutcome<Result> = {status: 'sent'; record: Result} | {status: 'queued'};

interface Waiter {
  resolve(outcome: WriteOutcome<unknown>): void;
  reject(error: ApiError): void;
  /** A corrected write stays stored after another rejection; a new one stays only in its form. */
  keepsRejectedWrite: boolean;
}

/** Sends one user's stored writes in order, each with its own key and body, until the server answers. */
export class SyncQueue {
  private readonly waiters = new Map<string, Waiter>();
  private lastReplay: Promise<void> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isRunning = false;

  constructor(
    readonly store: QueueStore,
    private readonly api: ApiClient,
    private readonly fileStorage: FileStorage,
    private readonly onWriteAccepted: () => void,
    private readonly isOnline: () => boolean,
  ) {}

  start(): void {
    this.isRunning = true;
    this.lastReplay = this.store.loadWrites();
    this.replayWrites();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Stores a write and sends it. It rejects when the server refuses the write while the form waits. */
  async submitWrite({
    replacesId,
    attachment,
    onStored,
    ...fields
  }: NewWrite): Promise<WriteOutcome<unknown>> {
    const write: QueuedWrite = {
      ...fields,
      id: replacesId ?? generateUuid(),
      idempotencyKey: generateUuid(),
      createdAt: new Date().toISOString(),
      isUnsent: true,
    };
    if (attachment) {
      const {name, contentType} = attachment.file;
      write.attachment = {field: attachment.field, storageKey: generateUuid(), name, contentType};
      await this.fileStorage.storeFile(write.attachment.storageKey, attachment.file);
    }
    if (replacesId) {
      // The server stores only successes, so the old key accepts a new body unless the old one was posted.
      await this.changeWrite(replacesId, isWriteEditable, ({idempotencyKey}) =>
        this.store.saveWrite({...write, idempotencyKey}),
      );
    } else {
      await this.store.saveWrite(write);
    }
    await onStored?.();

    let timer: ReturnType<typeof setTimeout>;
    return new Promise<WriteOutcome<unknown>>((resolve, reject) => {
      const reportQueued = () => resolve({status: 'queued'});
      this.waiters.set(write.id, {resolve, reject, keepsRejectedWrite: replacesId !== undefined});
      timer = setTimeout(reportQueued, RESPONSE_WAIT_MS);
      this.replayWrites().then(reportQueued);
    }).finally(() => {
      clearTimeout(timer);
      this.waiters.delete(write.id);
    });
  }

  /** Deletes a write, unless it may have been posted. */
  discardWrite(id: string): Promise<void> {
    return this.changeWrite(id, isWriteDiscardable, write => this.store.deleteWrite(write));
  }

  async addUnconfirmedWrite(write: WriteRequest & {idempotencyKey: string}): Promise<void> {
    const createdAt = new Date().toISOString();
    await this.store.saveWrite({...write, id: generateUuid(), kind: 'unconfirmed', createdAt});
    this.scheduleRetry();
  }

  /** Rejects while an earlier write to route may have been posted, so that nobody enters it twice. */
  async resolveUnconfirmedWrites(route: string): Promise<void> {
    const isUnconfirmed = (write: QueuedWrite) =>
      write.kind === 'unconfirmed' && write.route === route && !write.rejection;
    if (this.store.listWrites().some(isUnconfirmed)) {
      await this.replayWrites();
      throw new ApiError(0, {code: 'earlier_write_unconfirmed'});
    }
  }

  /** Makes one pass over the queue, after any pass in progress. It never rejects. */
  replayWrites(): Promise<void> {
    this.lastReplay = this.lastReplay
      .then(() => this.sendPendingWrites())
      .catch(error => console.error('replay queued writes', error))
      .then(() => this.scheduleRetry());
    return this.lastReplay;
  }

  /** Runs change between two passes, so that a pending write is never sent while it changes. */
  private changeWrite(
    id: string,
    isAllowed: (write: QueuedWrite) => boolean,
    change: (write: QueuedWrite) => Promise<void>,
  ): Promise<void> {
    const result = this.lastReplay.then(() => {
      const write = this.store.findWrite(id);
      if (!write || !isAllowed(write)) {
        throw new ApiError(0, {code: 'write_already_sent'});
      }
      return change(write);
    });
    this.lastReplay = result.catch(() => undefined);
    return result;
  }

  private listPendingWrites(): QueuedWrite[] {
    return this.store.listWrites().filter(write => !write.rejection);
  }

  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.isRunning && this.listPendingWrites().length > 0) {
      this.retryTimer = setTimeout(() => this.replayWrites(), this.retryDelayMs);
      this.retryDelayMs = Math.min(2 * this.retryDelayMs, MAX_RETRY_DELAY_MS);
    } else {
      this.retryDelayMs = FIRST_RETRY_DELAY_MS;
    }
  }

  private async sendPendingWrites(): Promise<void> {
    const blockedKeys = new Set<string>();
    for (const write of this.listPendingWrites()) {
      const orderingKey = write.orderingKey ?? write.id;
      if (!this.isRunning || !this.isOnline() || blockedKeys.has(orderingKey)) {
        continue;
      }
      try {
        await this.sendWrite(write);
      } catch (error) {
        // The stored copy may have gained its file_key during the attempt.
        const stored = this.store.findWrite(write.id);
        if (!stored) {
          continue;
        } else if (!(error instanceof ApiError) || error.status === 500) {
          // A local failure, such as an unreadable photo, concerns only this write, as a 500 does.
          blockedKeys.add(orderingKey);
          const serverErrorCount = (stored.serverErrorCount ?? 0) + 1;
          await this.store.saveWrite({...stored, serverErrorCount});
        } else if (error.status !== 401 && isRejection(error)) {
          await this.rejectWrite(stored, error);
        } else {
          return;
        }
      }
    }
  }

  private async sendWrite(write: QueuedWrite): Promise<void> {
    const api = this.api.withOrganization(write.orgId);
    let {request} = write;

    if (write.attachment && !(write.attachment.field in (request.body ?? {}))) {
      const {field, storageKey, name, contentType} = write.attachment;
      const file = {uri: this.fileStorage.getFileUri(storageKey), name, contentType};
      const {file_key} = await api.uploadFile(await this.fileStorage.createUploadForm(file));
      request = {...request, body: {...request.body, [field]: file_key}};
    }
    if (!this.isRunning) {
      // The next workspace's queue has taken over during the upload, and sends its own file_key.
      return;
    }
    if (write.isUnsent || request !== write.request) {
      await this.store.saveWrite({...write, request, isUnsent: false});
    }

    const record = await api
      .withIdempotencyKey(write.idempotencyKey)
      .send(write.method, write.route, request);
    await this.store.deleteWrite(write);
    this.waiters.get(write.id)?.resolve({status: 'sent', record});
    this.onWriteAccepted();
  }

  private async rejectWrite(write: QueuedWrite, error: ApiError): Promise<void> {
    const waiter = this.waiters.get(write.id);
    waiter?.reject(error);
    if (waiter && !waiter.keepsRejectedWrite) {
      await this.store.deleteWrite(write);
    } else {
      const {status, code, fields, details} = error;
      await this.store.saveWrite({...write, rejection: {status, code, fields, details}});
    }
  }
}
