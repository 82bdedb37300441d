import {waitFor} from '@testing-library/react-native';
import type {AxiosRequestConfig, AxiosResponse} from 'axios';

import {createFakeDevice} from '../../test/fakes/device';
import {ApiError} from '../api/errors';
import type {Permission, Schemas} from '../api/types';
import {migrateDatabase} from '../database/migrations';
import {Session} from './Session';

interface PendingRequest {
  config: AxiosRequestConfig;
  respond(data: unknown): void;
  reject(error: ApiError): void;
}

const invalidTokenError = new ApiError(401, {code: 'invalid_token'});

function buildLogin(userId: string, permissions: Permission[] = []): Schemas['Login'] {
  const login = {
    access_token: `access-${userId}`,
    refresh_token: `refresh-${userId}`,
    user: {id: userId},
    memberships: [{org_id: 'organization', permissions, companies: [{id: 'company'}]}],
  };
  return login as Schemas['Login'];
}

/** Signs "ana" in over a transport whose requests stay pending until the test settles them. */
async function startSession() {
  const requests: PendingRequest[] = [];
  const device = await createFakeDevice('https://hornero.example');
  await migrateDatabase(device.database);
  const session = new Session(
    device,
    config =>
      new Promise((resolve, reject) => {
        requests.push({config, reject, respond: data => resolve({data} as AxiosResponse)});
      }),
  );
  await session.startSession(buildLogin('ana'));
  return {session, requests, api: session.createUserApi('ana')};
}

test('requests that fail together share one token refresh', async () => {
  const {requests, api} = await startSession();
  api.get('/customers', {});
  api.get('/suppliers', {});

  requests.forEach(request => request.reject(invalidTokenError));
  await waitFor(() => expect(requests).toHaveLength(3));
  requests[2].respond({access_token: 'renewed', refresh_token: 'rotated'});
  await waitFor(() => expect(requests).toHaveLength(5));

  expect(requests.slice(2).map(({config}) => [config.url, config.headers?.Authorization])).toEqual([
    ['/auth/refresh', undefined],
    ['/customers', 'Bearer renewed'],
    ['/suppliers', 'Bearer renewed'],
  ]);
});

test('a token refresh that gets no response keeps the user signed in', async () => {
  const {session, requests, api} = await startSession();
  const response = api.get('/customers', {});
  requests[0].reject(invalidTokenError);
  await waitFor(() => expect(requests).toHaveLength(2));

  requests[1].reject(new ApiError(0, {code: 'network'}));

  await expect(response).rejects.toThrow('network');
  expect(session.state.getState().account?.user.id).toBe('ana');
});

test('a request that outlives its session is not sent again as the next user', async () => {
  const {session, requests, api} = await startSession();
  const onError = jest.fn();
  api.get('/customers', {}).catch(onError);
  const signOut = session.signOut();
  await waitFor(() => expect(requests).toHaveLength(2));
  requests[1].respond(undefined);
  await signOut;
  await session.startSession(buildLogin('bruno'));

  requests[0].reject(invalidTokenError);

  await waitFor(() => expect(onError).toHaveBeenCalledWith(invalidTokenError), {timeout: 2000});
  expect(requests.map(({config}) => config.url)).toEqual(['/customers', '/auth/logout']);
});

test('a late response does not restore permissions that a newer one removed', async () => {
  const {session, requests} = await startSession();
  const olderRefresh = session.refreshAccount();
  const newerRefresh = session.refreshAccount();

  requests[1].respond(buildLogin('ana', []));
  await newerRefresh;
  requests[0].respond(buildLogin('ana', ['cash.view']));
  await olderRefresh;

  expect(session.state.getState().account?.memberships[0].permissions).toEqual([]);
});
