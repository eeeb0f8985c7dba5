import { expoAppUpdates } from './appUpdates';
import { createConnectivityService } from './connectivity';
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
    layoutDirection: nativeLayoutDirection,
    links: expoLinks,
    documents: expoDocuments,
    photoPicker: expoPhotoPicker,
    push: expoPush,
    tokenStorage: secureTokenStorage,
  };
}
