import type {
  OperationRequestBodyContent,
  PathsWithMethod,
  SuccessResponseJSON,
} from 'openapi-typescript-helpers';

import type {components, paths} from './schema';

export type Schemas = components['schemas'];
export type Currency = Schemas['Currency'];
export type Entity = Schemas['Entity'];
export type Permission = Schemas['Permission'];

export type WriteMethod = 'post' | 'patch' | 'delete';
export type Method = 'get' | WriteMethod;
export type Route<M extends Method> = PathsWithMethod<paths, M>;

type Operation<M extends Method, R extends Route<M>> = NonNullable<paths[R][M]>;

/** The path parameters, query parameters and body of an operation. */
export type RequestOf<M extends Method, R extends Route<M>> = (Operation<M, R> extends {
  parameters: infer Parameters;
}
  ? Parameters
  : never) &
  (Operation<M, R> extends {requestBody: object}
    ? {body: OperationRequestBodyContent<Operation<M, R>>}
    : {body?: never});

export type ResponseOf<M extends Method, R extends Route<M>> = SuccessResponseJSON<
  Operation<M, R> & Record<string | number, unknown>
>;

/** The query parameters of a GET route. */
export type QueryOf<R extends Route<'get'>> =
  RequestOf<'get', R> extends {query?: infer Query} ? NonNullable<Query> : never;

/** The row type of a list route. */
export type ItemOf<R extends Route<'get'>> =
  ResponseOf<'get', R> extends Page<infer Item> ? Item : never;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

/** RequestOf with its types erased, for the code that sends or stores any request. */
export interface RequestParts {
  path?: Record<string, string>;
  query?: object;
  body?: object;
}
