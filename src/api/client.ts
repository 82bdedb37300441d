import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';

import type {DownloadedFile} from '../services/types';
import {convertHttpError} from './errors';
import type {Method, RequestOf, RequestParts, ResponseOf, Route, Schemas} from './types';

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 180_000;

/** Sends one HTTP request, and rejects with an ApiError. */
export type Transport = (config: AxiosRequestConfig) => Promise<AxiosResponse>;

export function createHttpTransport(apiUrl: string): Transport {
  const http = axios.create({baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS});
  http.interceptors.response.use(undefined, error => Promise.reject(convertHttpError(error)));
  return http.request;
}

/** The typed calls of the OpenAPI file. headers go with every request. */
export class ApiClient {
  constructor(
    private readonly transport: Transport,
    private readonly headers: Record<string, string> = {},
  ) {}

  withHeader(name: string, value: string): ApiClient {
    return new ApiClient(this.transport, {...this.headers, [name]: value});
  }

  withOrganization(orgId: string): ApiClient {
    return this.withHeader('X-Organization-Id', orgId);
  }

  withIdempotencyKey(key: string): ApiClient {
    return this.withHeader('Idempotency-Key', key);
  }

  get<R extends Route<'get'>>(
    route: R,
    request: RequestOf<'get', R>,
  ): Promise<ResponseOf<'get', R>> {
    return this.send('get', route, request as RequestParts);
  }

  post<R extends Route<'post'>>(
    route: R,
    request: RequestOf<'post', R>,
  ): Promise<ResponseOf<'post', R>> {
    return this.send('post', route, request as RequestParts);
  }

  patch<R extends Route<'patch'>>(
    route: R,
    request: RequestOf<'patch', R>,
  ): Promise<ResponseOf<'patch', R>> {
    return this.send('patch', route, request as RequestParts);
  }

  /** The untyped form of get, post and patch. */
  async send<Result>(method: Method, route: string, request: RequestParts): Promise<Result> {
    return (await this.transport(this.buildConfig(method, route, request))).data;
  }

  async uploadFile(
    form: FormData,
    onProgress?: (fraction: number) => void,
  ): Promise<Schemas['StoredFile']> {
    const response = await this.transport({
      ...this.withHeader('Content-Type', 'multipart/form-data').buildConfig('post', '/files', {
        body: form,
      }),
      timeout: TRANSFER_TIMEOUT_MS,
      onUploadProgress: onProgress && (event => onProgress(event.progress ?? 0)),
    });
    return response.data;
  }

  async downloadFile(route: string, request: RequestParts, name: string): Promise<DownloadedFile> {
    const response = await this.transport({
      ...this.buildConfig('get', route, request),
      timeout: TRANSFER_TIMEOUT_MS,
      responseType: 'arraybuffer',
    });
    return {name, contentType: String(response.headers['content-type']), data: response.data};
  }

  private buildConfig(method: Method, route: string, request: RequestParts): AxiosRequestConfig {
    const url = route.replace(/{(\w+)}/g, (_match, name) =>
      encodeURIComponent(request.path?.[name] ?? ''),
    );
    return {method, url, params: request.query, data: request.body, headers: this.headers};
  }
}
