import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type WebSocket, WebSocketServer } from 'ws';

import { calculateRetryDelay, RealtimeClient } from './realtimeClient';

const handlers = { onReady: jest.fn(), onEvent: jest.fn(), onTokenRefused: jest.fn() };
let socketServer: WebSocketServer;
let client: RealtimeClient;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0, path: '/ws' });
  await once(socketServer, 'listening');
  const { port } = socketServer.address() as AddressInfo;
  client = new RealtimeClient({ apiUrl: `http://127.0.0.1:${port}`, token: 'token', ...handlers });
});

afterEach(() => {
  client.disconnect();
  socketServer.clients.forEach((socket) => socket.terminate());
  socketServer.close();
  Object.values(handlers).forEach((handler) => handler.mockReset());
  jest.useRealTimers();
});

/** Resolves with the server's side of the next connection, once its first message has arrived. */
async function acceptConnection() {
  const [socket] = (await once(socketServer, 'connection')) as [WebSocket];
  const [firstMessage] = await once(socket, 'message');
  return { socket, firstMessage: String(firstMessage) };
}

function connectClient() {
  client.connect();
  return acceptConnection();
}

/** Resolves after the client has handled message, because frames are processed in order. */
async function sendMessage(socket: WebSocket, message: object) {
  socket.send(JSON.stringify(message));
  socket.ping();
  await once(socket, 'pong');
}

test('sends the token as its first message', async () => {
  const { firstMessage } = await connectClient();

  expect(firstMessage).toBe('{"token":"token"}');
});

test.each(['launch.created', 'notification.created', 'deal.updated'])('emits %s', async (type) => {
  const { socket } = await connectClient();

  await sendMessage(socket, { type, refId: 'record-1' });

  expect(handlers.onEvent.mock.calls).toEqual([[{ type, refId: 'record-1' }]]);
});

test('replaces a socket that has been silent for 60 seconds', async () => {
  await sendMessage((await connectClient()).socket, { type: 'ready' });

  jest.advanceTimersByTime(62_000);
  await sendMessage((await acceptConnection()).socket, { type: 'ready' });

  expect(handlers.onReady).toHaveBeenCalledTimes(2);
});

test('a heartbeat keeps the socket open', async () => {
  const { socket } = await connectClient();
  await sendMessage(socket, { type: 'ready' });

  jest.advanceTimersByTime(50_000);
  await sendMessage(socket, { type: 'heartbeat' });
  jest.advanceTimersByTime(50_000);
  await sendMessage(socket, { type: 'deal.updated', refId: 'deal-1' });

  expect(handlers.onEvent).toHaveBeenCalledTimes(1);
});

test('retries after the server closes the socket', async () => {
  const { socket } = await connectClient();
  socket.close(4401);
  await new Promise((resolve) => handlers.onTokenRefused.mockImplementation(resolve));

  jest.advanceTimersByTime(2_000);

  expect((await acceptConnection()).firstMessage).toBe('{"token":"token"}');
});

test.each([
  [0, 1_000, 2_000],
  [2, 4_000, 8_000],
  [50, 15_000, 30_000],
])('after %i failures the delay varies from %i to %i ms', (failureCount, minMs, maxMs) => {
  const random = jest.spyOn(Math, 'random').mockReturnValueOnce(0).mockReturnValueOnce(1);

  const delays = [calculateRetryDelay(failureCount), calculateRetryDelay(failureCount)];

  random.mockRestore();
  expect(delays).toEqual([minMs, maxMs]);
});
