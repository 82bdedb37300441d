import {AppState} from 'react-native';

import {FakeNotifier} from '../../dev/FakePushService';
import {WebSocketPushService} from './WebSocketPushService';

const token = {access_token: 'secret', org_id: 'organization'};

let sockets: FakeWebSocket[];
let push: WebSocketPushService;

class FakeWebSocket {
  send = jest.fn();
  close = jest.fn();
  onopen?(): void;
  onmessage?(event: {data: string}): void;
  onclose?(event: {code: number}): void;

  constructor(readonly url: string) {
    sockets.push(this);
  }
}

/** Drops the current connection and returns the milliseconds until the next attempt. */
function measureRetryDelay() {
  const droppedAt = jest.now();
  sockets.at(-1)!.onclose!({code: 1006});
  jest.advanceTimersToNextTimer();
  return jest.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  Object.assign(globalThis, {WebSocket: FakeWebSocket});
  sockets = [];
  push = new WebSocketPushService('https://hornero.example', new FakeNotifier());
  push.register(token);
});

afterEach(() => {
  push.unregister();
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

test('sends the token in the first message and not in the URL', () => {
  sockets[0].onopen!();

  expect(sockets[0].url).toBe('wss://hornero.example/live');
  expect(sockets[0].send).toHaveBeenCalledWith(JSON.stringify(token));
});

test('doubles the retry delay up to a limit', () => {
  const delays = Array.from({length: 7}, measureRetryDelay);

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('a working connection resets the retry delay', () => {
  measureRetryDelay();

  sockets[1].onmessage!({data: '{"type": "ready"}'});

  expect(measureRetryDelay()).toBe(500);
});

test('replaces a connection that has gone silent', () => {
  jest.advanceTimersByTime(41_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('reconnects at once on return to the foreground', () => {
  const [, changeAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  changeAppState('active');

  expect(sockets).toHaveLength(2);
});

test('stops reconnecting once unregistered', () => {
  sockets[0].onclose!({code: 1006});

  push.unregister();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
