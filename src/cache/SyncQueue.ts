import type {ApiClient} from '../api/client';
import {ApiError, isRejection} from '../api/errors';
import type {FileStorage} from '../services/types';
import {buildWrite, isWriteDiscardable, isWriteEditable, type QueuedWrite} from './queuedWrite';
import type {NewAttachment, QueueStore} from './QueueStore';

/** How long a form waits for the server before it reports its write as pending. */
const RESPONSE_TIMEOUT_MS = 5000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

type WriteRequest = Pick<QueuedWrite, 'orgId' | 'method' | 'route' | 'request'>;

export type NewWrite = WriteRequest &
  Pick<QueuedWrite, 'kind' | 'orderingKey' | 'summary' | 'formValues' | 'removedItem'> & {
    /** The id of the rejected or unsent write that this one corrects. */
    replacesId?: string;
    attachment?: NewAttachment;
    /** Called once the write is in SQLite, before it is sent. */
    onStored?(): Promise<unknown>;
    /** Reports whether the form still holds the input, and can show a rejection. */
    isFormOpen?(): boolean;
  };

export type WriteOutcome<Result> = {status: 'sent'; record: Result} | {status: 'queued'};

interface Waiter {
  resolve(outcome: WriteOutcome<unknown>): void;
  reject(error: ApiError): void;
  /** False for a new write whose form is open: after a rejection, it stays only in that form. */
  shouldKeepRejectedWrite(): boolean;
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
    /** Runs before write leaves the queue. */
    private readonly onWriteAccepted: (write: QueuedWrite) => Promise<void>,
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
    isFormOpen,
    ...fields
  }: NewWrite): Promise<WriteOutcome<unknown>> {
    const write = buildWrite({...fields, isUnsent: true});
    if (replacesId) {
      write.id = replacesId;
      // The server stores only successes, so the old key accepts a new body unless the old one was posted.
      await this.changeWrite(replacesId, isWriteEditable, ({idempotencyKey}) =>
        this.store.saveWriteWithFile({...write, idempotencyKey}, attachment),
      );
    } else {
      await this.store.saveWriteWithFile(write, attachment);
    }
    await onStored?.();
    return this.waitForOutcome(write.id, () => replacesId !== undefined || !isFormOpen?.());
  }

  /** Deletes a write, unless it may have been posted. */
  discardWrite(id: string): Promise<void> {
    return this.changeWrite(id, isWriteDiscardable, write => this.store.deleteWrite(write));
  }

  /**
   * Sends a write that needs a connection, and again while its outcome is unknown and shouldRetry
   * agrees. The write is stored first, so the queue resolves it if the user gives up or the app is killed.
   */
  sendOnlineWrite(request: WriteRequest, shouldRetry: () => Promise<boolean>): Promise<unknown> {
    const write = buildWrite({...request, kind: 'unconfirmed'});
    return this.store
      .saveWriteInFlight(write, () => this.sendUntilResolved(write, shouldRetry))
      .finally(() => this.scheduleRetry());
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

  private async sendUntilResolved(
    write: QueuedWrite,
    shouldRetry: () => Promise<boolean>,
  ): Promise<unknown> {
    do {
      try {
        const record = await this.sendRequest(write);
        await this.store.deleteWrite(write);
        return record;
      } catch (error) {
        if (isRejection(error)) {
          await this.store.deleteWrite(write);
          throw error;
        }
      }
    } while (await shouldRetry());
    throw new ApiError(0, {code: 'write_unconfirmed'});
  }

  private waitForOutcome(
    id: string,
    shouldKeepRejectedWrite: () => boolean,
  ): Promise<WriteOutcome<unknown>> {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<WriteOutcome<unknown>>((resolve, reject) => {
      const reportQueued = () => resolve({status: 'queued'});
      this.waiters.set(id, {resolve, reject, shouldKeepRejectedWrite});
      timer = setTimeout(reportQueued, RESPONSE_TIMEOUT_MS);
      this.replayWrites().then(reportQueued);
    }).finally(() => {
      clearTimeout(timer);
      this.waiters.delete(id);
    });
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

  private canSend(): boolean {
    return this.isRunning && this.isOnline();
  }

  /** Offline there is no timer: the workspace replays the queue on reconnection. */
  private scheduleRetry(): void {
    clearTimeout(this.retryTimer);
    if (this.canSend() && this.listPendingWrites().length > 0) {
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
      if (!this.canSend() || blockedKeys.has(orderingKey)) {
        continue;
      }
      try {
        await this.sendWrite(write);
      } catch (error) {
        // The stored copy may have gained its file_key during the attempt.
        const stored = this.store.findWrite(write.id);
        // A stopped queue stores nothing, because the next one may have settled the write.
        if (!stored || !this.isRunning || isConnectionFailure(error)) {
          return;
        }
        if (isRejection(error)) {
          await this.rejectWrite(stored, error);
        } else {
          // A 500, or a local failure such as an unreadable photo, concerns only this write.
          blockedKeys.add(orderingKey);
          const serverErrorCount = (stored.serverErrorCount ?? 0) + 1;
          await this.store.saveWrite({...stored, serverErrorCount});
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

    const record = await this.sendRequest({...write, request});
    await this.onWriteAccepted(write);
    await this.store.deleteWrite(write);
    this.waiters.get(write.id)?.resolve({status: 'sent', record});
  }

  private sendRequest(write: QueuedWrite): Promise<unknown> {
    return this.api
      .withOrganization(write.orgId)
      .withIdempotencyKey(write.idempotencyKey)
      .send(write.method, write.route, write.request);
  }

  private async rejectWrite(write: QueuedWrite, error: ApiError): Promise<void> {
    const waiter = this.waiters.get(write.id);
    waiter?.reject(error);
    if (waiter && !waiter.shouldKeepRejectedWrite()) {
      await this.store.deleteWrite(write);
    } else {
      const {status, code, fields, details} = error;
      await this.store.saveWrite({...write, rejection: {status, code, fields, details}});
    }
  }
}

/** Reports whether error would also fail every other write: no response, no session, or an unavailable server. */
function isConnectionFailure(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  return error.status === 401 || (!error.isRejection && error.status !== 500);
}
