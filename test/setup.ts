import { globalAgent } from 'node:http';

import '@shopify/flash-list/jestSetup';

import { httpClient } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';

import { i18n } from '@/i18n';

import { server } from './server';

jest.dontMock('@shopify/flash-list');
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

// The cache's garbage collection timers would keep Node running after the last test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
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
