import type { AppServices } from '@/services/types';

import { FakePushService } from '../../dev/standIns/FakePushService';
import { server } from '../server';
import { createFakeConnectivity } from './connectivity';
import { fakeDateTimePicker } from './dateTimePicker';
import { createFakeDocuments } from './documents';
import { createFakePhotoPicker } from './photoPicker';
import { createFakeTokenStorage } from './tokenStorage';

export function createFakeServices() {
  return {
    apiUrl: server.url,
    appUpdates: { downloadUpdate: jest.fn(async () => false), restartApp: jest.fn(async () => {}) },
    connectivity: createFakeConnectivity(),
    dateTimePicker: fakeDateTimePicker,
    layoutDirection: { setRightToLeft: jest.fn(async (_isRightToLeft: boolean) => {}) },
    links: { openUrl: jest.fn(async (_url: string) => {}), openSettings: jest.fn(async () => {}) },
    documents: createFakeDocuments(),
    photoPicker: createFakePhotoPicker(),
    push: new FakePushService(),
    tokenStorage: createFakeTokenStorage(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
