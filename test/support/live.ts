import NodeWebSocket from 'ws';

import {FakeNotifier} from '../../dev/FakePushService';
import type {PushService} from '../../src/services/push';
import {WebSocketPushService} from '../../src/services/WebSocketPushService';
import {createFakeDevice} from '../fakes/device';
import {renderApp} from './app';
import {getScratchServer} from './scratchServer';

/** Node 20 has no WebSocket. Unlike a phone's, this library's throws an error that has no listener. */
class TestWebSocket extends NodeWebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => undefined);
  }
}

export function waitUntilReady(push: PushService) {
  return new Promise<void>(resolve => push.onMessage(({type}) => type === 'ready' && resolve()));
}

/** renderApp with the real WebSocket in place of the scripted PushService. */
export async function renderLiveApp(member: {email: string}) {
  Object.assign(globalThis, {WebSocket: TestWebSocket});
  const {url} = getScratchServer();
  const notifier = new FakeNotifier();
  const push = new WebSocketPushService(url, notifier);
  const ready = waitUntilReady(push);

  const device = await renderApp(member, await createFakeDevice(url, push));
  await ready;
  return {device, notifier};
}
