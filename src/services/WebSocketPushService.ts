import {AppState, type NativeEventSubscription} from 'react-native';

import {Emitter} from '../utils/Emitter';
import type {Notifier, PushMessage, PushService, PushToken} from './push';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 seconds. A longer silence means a half-open connection. */
const IDLE_TIMEOUT_MS = 40_000;
const REJECTION_CLOSE_CODES = [4401, 4403];

/** Push over the server's WebSocket. It reconnects with backoff, and on return to the foreground. */
export class WebSocketPushService implements PushService {
  private readonly messages = new Emitter<PushMessage>();
  private token?: PushToken;
  private socket?: WebSocket;
  private foregroundListener?: NativeEventSubscription;
  /** The idle timeout while there is a socket, and the retry delay while there is none. */
  private timer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(
    private readonly apiUrl: string,
    readonly notifier: Notifier,
  ) {}

  register(token: PushToken): void {
    // Registering the current token again must not cut its retry delay short.
    if (token.access_token === this.token?.access_token && token.org_id === this.token.org_id) {
      return;
    }
    this.unregister();
    this.token = token;
    this.foregroundListener = AppState.addEventListener('change', state => {
      if (state === 'active') {
        this.openSocket();
      }
    });
    this.openSocket();
  }

  onMessage(listener: (message: PushMessage) => void): () => void {
    return this.messages.subscribe(listener);
  }

  unregister(): void {
    this.foregroundListener?.remove();
    this.foregroundListener = undefined;
    this.token = undefined;
    this.failureCount = 0;
    this.closeSocket();
  }

  private openSocket(): void {
    this.closeSocket();
    const socket = new WebSocket(`${this.apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/live`);
    socket.onopen = () => socket.send(JSON.stringify(this.token));
    socket.onmessage = event => this.handleMessage(JSON.parse(event.data));
    socket.onclose = event => this.handleClose(event.code);
    this.socket = socket;
    this.restartIdleTimeout();
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = null;
      this.socket.onmessage = null;
      this.socket.onclose = null;
      this.socket.close();
      this.socket = undefined;
    }
  }

  private handleMessage(message: PushMessage): void {
    this.failureCount = 0;
    this.restartIdleTimeout();
    this.messages.emit(message);
  }

  private handleClose(closeCode?: number): void {
    this.closeSocket();
    const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount++;
    // The jitter keeps every phone from reconnecting at the same instant after a server restart.
    this.timer = setTimeout(() => this.openSocket(), maxDelayMs * (0.5 + Math.random() / 2));

    if (closeCode && REJECTION_CLOSE_CODES.includes(closeCode)) {
      this.messages.emit({type: 'rejected'});
    }
  }

  private restartIdleTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleClose(), IDLE_TIMEOUT_MS);
  }
}
