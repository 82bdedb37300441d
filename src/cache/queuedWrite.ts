import {v4 as generateUuid} from 'uuid';

import type {Currency, Entity, RequestParts, Schemas, WriteMethod} from '../api/types';

/** What the list of pending items shows about a write. */
export interface WriteSummary {
  title: string;
  detail?: string;
  amount?: string;
  currency?: Currency;
}

/** A write that the server has not accepted yet. It is stored as JSON: a new member must be optional. */
export interface QueuedWrite<FormValues = unknown> {
  id: string;
  orgId: string;
  /** "unconfirmed" is a write that needed a connection and whose response was lost. */
  kind: Entity | 'delivery' | 'order_return' | 'unconfirmed';
  method: WriteMethod;
  route: string;
  request: RequestParts;
  idempotencyKey: string;
  createdAt: string;
  /** Writes that share this key, such as one register's movements, never overtake each other. */
  orderingKey?: string;
  summary?: WriteSummary;
  /** The form as it was filled in, for editing after a rejection. */
  formValues?: FormValues;
  /** A file to upload first. Its file_key goes into the body member named field. */
  attachment?: {field: string; storageKey: string; name: string; contentType: string};
  /** The reference item that leaves its list when the server accepts the write. */
  removedItem?: {kind: string; id: string};
  rejection?: Pick<Schemas['Error'], 'code' | 'fields' | 'details'> & {status: number};
  serverErrorCount?: number;
  /** True until the first attempt with a connection, from which the server may have the write. */
  isUnsent?: boolean;
}

export function buildWrite(
  fields: Omit<QueuedWrite, 'id' | 'idempotencyKey' | 'createdAt'>,
): QueuedWrite {
  const createdAt = new Date().toISOString();
  return {...fields, id: generateUuid(), idempotencyKey: generateUuid(), createdAt};
}

/** A write that fails this many times can be discarded: had it committed, its response would be replayed. */
const DISCARDABLE_ERROR_COUNT = 5;

/** Reports whether the server is known not to have write. */
export function isWriteEditable(write: QueuedWrite): boolean {
  return Boolean(write.rejection || write.isUnsent);
}

export function isWriteFailing(write: QueuedWrite): boolean {
  return !write.rejection && (write.serverErrorCount ?? 0) >= DISCARDABLE_ERROR_COUNT;
}

export function isWriteDiscardable(write: QueuedWrite): boolean {
  return isWriteEditable(write) || isWriteFailing(write);
}
