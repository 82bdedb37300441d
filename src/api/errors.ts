import {isAxiosError} from 'axios';

import type {Schemas} from './types';

const RETRYABLE_STATUSES = [408, 429];

/** A failed request. status is 0 when no response arrived from the server. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: Schemas['FieldError'][];
  readonly existingId?: string;
  readonly details?: Record<string, string>;

  constructor(status: number, body: Partial<Schemas['Error']> & {code: string}) {
    super(body.message ?? body.code);
    this.status = status;
    this.code = body.code;
    this.fields = body.fields ?? [];
    this.existingId = body.existing_id;
    this.details = body.details;
  }

  /** True when the server refused the request, so that sending it again would not help. */
  get isRejection(): boolean {
    return this.status >= 400 && this.status < 500 && !RETRYABLE_STATUSES.includes(this.status);
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && error.isRejection;
}

/** Converts an axios error to an ApiError, and returns any other error unchanged. */
export function convertHttpError(error: unknown): unknown {
  if (!isAxiosError(error)) {
    return error;
  }
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(0, {code: isTimeout ? 'timeout' : 'network'});
  }

  const {status, data, headers, config} = error.response;
  if (!String(headers['content-type']).startsWith('application/json')) {
    // The response is a proxy's, so its status does not mean that the server refused the request.
    return status === 413
      ? new ApiError(status, {code: 'file_too_large'})
      : new ApiError(0, {code: 'network'});
  }
  const isBinary = config.responseType === 'arraybuffer';
  return new ApiError(status, isBinary ? JSON.parse(decodeUtf8(data)) : data);
}

function decodeUtf8(buffer: ArrayBuffer): string {
  const escapeByte = (byte: number) => `%${byte.toString(16).padStart(2, '0')}`;
  return decodeURIComponent(Array.from(new Uint8Array(buffer), escapeByte).join(''));
}
