import { globalAgent } from 'node:http';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { httpClient } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { i18n } from '@/i18n';

import { server } from './server';

const MAX_TIMER_DELAY_MS = 120_000;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

Object.assign(globalThis, { WebSocket });
configure({ asyncUtilTimeout: 20_000 });

// No test lasts until the cache's garbage collection. Its timers would retain the file's modules.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) =>
    delay < MAX_TIMER_DELAY_MS ? setTimeout(callback, delay).unref() : 0,
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Responses from the real server arrive between a test's steps, where no act() scope is open.
const logError = console.error;
console.error = (...args) => {
  if (!String(args[0]).includes('not wrapped in act')) logError(...args);
};

beforeEach(async () => {
  onlineManager.setOnline(true);
  httpClient.interceptors.request.clear();
  await Promise.all([server.resetState(), AsyncStorage.clear(), i18n.changeLanguage('en')]);
});

// Test files share Node's pool of sockets, and each file's copy of axios adds listeners to them.
afterAll(() => globalAgent.destroy());

// V8 lets the modules of earlier files grow to gigabytes, and such a worker takes longer to exit
// than the 500 ms after which Jest kills it with a warning.
afterAll(() => {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
});
