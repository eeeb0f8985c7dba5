/** Failures of the phone's storage and of `POST /leads`. Each lasts until the end of the test. */
import { httpClient } from '@moftah/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import axios, { type AxiosAdapter, AxiosError } from 'axios';

const defaultAdapter = httpClient.defaults.adapter;
const setItemMock = jest.mocked(AsyncStorage.setItem);
const defaultSetItem = setItemMock.getMockImplementation()!;

export const forwardRequest = axios.getAdapter(defaultAdapter);

afterEach(() => {
  restoreLeadRequests();
  setItemMock.mockImplementation(defaultSetItem);
});

export function interceptLeadRequests(adapter: AxiosAdapter) {
  httpClient.defaults.adapter = (config) =>
    config.method === 'post' && config.url === '/leads' ? adapter(config) : forwardRequest(config);
}

export function restoreLeadRequests() {
  httpClient.defaults.adapter = defaultAdapter;
}

export const dropResponse: AxiosAdapter = async (config) => {
  await forwardRequest(config);
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
};

/** Returns an adapter that answers with status and an HTML body, as a proxy does. */
export function buildProxyAdapter(status: number): AxiosAdapter {
  return async (config) => {
    const response = { status, statusText: '', data: '<html></html>', headers: {}, config };
    if (status >= 400) throw new AxiosError('Request failed', undefined, config, null, response);
    return response;
  };
}

export function failStorageWrites(isStorageFull: () => Promise<boolean> = async () => true) {
  setItemMock.mockImplementation(async (key, value) => {
    if (await isStorageFull()) throw new Error('database or disk is full');
    return defaultSetItem(key, value);
  });
}
