import { expoAppUpdates } from './appUpdates';
import { createConnectivityService } from './connectivity';
import { nativeDateTimePicker } from './dateTimePicker';
import { nativeLayoutDirection } from './layoutDirection';
import { expoLinks } from './links';
import { expoDocuments } from './documents';
import { expoPhotoPicker } from './photoPicker';
import { expoPush } from './push';
import { secureTokenStorage } from './tokenStorage';
import type { AppServices } from './types';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    appUpdates: expoAppUpdates,
    connectivity: createConnectivityService(apiUrl),
    dateTimePicker: nativeDateTimePicker,
    layoutDirection: nativeLayoutDirection,
    links: expoLinks,
    documents: expoDocuments,
    photoPicker: expoPhotoPicker,
    push: expoPush,
    tokenStorage: secureTokenStorage,
  };
}
