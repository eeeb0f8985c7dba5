import type { RealtimeEvent, RealtimeStatus } from '@moftah/api-client';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;
const HANDSHAKE_TIMEOUT_MS = 15_000;
// The server sends a heartbeat every 25 seconds.
const HEARTBEAT_TIMEOUT_MS = 60_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

interface RealtimeClientOptions {
  apiUrl: string;
  token: string;
  /** Called on every connection. Events from before it are not replayed. */
  onReady: () => void;
  onEvent: (event: RealtimeEvent) => void;
  onTokenRefused: () => void;
}

/** Exponential backoff with jitter, so that clients do not all return at once after an outage. */
export function calculateRetryDelay(failureCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Keeps one socket to `/ws` open between `connect` and `disconnect`. */
export class RealtimeClient {
  private socket: WebSocket | null = null;
  /** The timeout of the current socket, or the delay before the next one. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly options: RealtimeClientOptions) {}

  connect(): void {
    const { apiUrl, token, onReady, onEvent, onTokenRefused } = this.options;
    const socket = new WebSocket(new URL('/ws', apiUrl).href.replace(/^http/, 'ws'));
    let isReady = false;
    this.socket = socket;
    this.restartTimer(() => this.scheduleRetry(), HANDSHAKE_TIMEOUT_MS);

    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => {
      this.restartTimer(() => this.scheduleRetry(), HEARTBEAT_TIMEOUT_MS);
      const message: RealtimeEvent | RealtimeStatus = JSON.parse(data);
      if ('refId' in message) {
        onEvent(message);
      } else if (message.type === 'ready') {
        isReady = true;
        this.failureCount = 0;
        onReady();
      }
    };
    // Every error is followed by a close event.
    socket.onerror = () => {};
    socket.onclose = ({ code }) => {
      this.scheduleRetry();
      // A sign-out closes a ready socket with the same code, and is not a refusal.
      if (code === UNAUTHENTICATED_CLOSE_CODE && !isReady) onTokenRefused();
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    this.socket.onopen = null;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private scheduleRetry(): void {
    this.disconnect();
    this.restartTimer(() => this.connect(), calculateRetryDelay(this.failureCount));
    this.failureCount += 1;
  }

  private restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
