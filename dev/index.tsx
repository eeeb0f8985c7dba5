/** The development entry point: the same App, with the local server and stand-ins handed in. */
import { registerRootComponent, reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { createDeviceServices } from '@/services/deviceServices';
import type { AppServices } from '@/services/types';

import { App } from '../App';
import { browserDateTimePicker } from './standIns/browserDateTimePicker';
import { BrowserFrame, browserLayoutDirection } from './standIns/browserLayout';
import { browserTokenStorage } from './standIns/browserTokenStorage';
import { browserDocuments } from './standIns/browserDocuments';
import { browserPhotoPicker } from './standIns/browserPhotoPicker';
import { manualPush } from './standIns/manualPush';

const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves this bundle. */
function getApiUrl(): string {
  const bundlerHost = isBrowser ? window.location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${bundlerHost}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;
}

const phoneServices: AppServices = {
  ...createDeviceServices(getApiUrl()),
  // Metro serves the bundle in development, and expo-updates rejects every call.
  appUpdates: { downloadUpdate: async () => false, restartApp: reloadAppAsync },
  push: manualPush,
};

const browserServices: AppServices = {
  ...phoneServices,
  dateTimePicker: browserDateTimePicker,
  layoutDirection: browserLayoutDirection,
  documents: browserDocuments,
  photoPicker: browserPhotoPicker,
  tokenStorage: browserTokenStorage,
};

function DevApp(): ReactNode {
  if (!isBrowser) return <App services={phoneServices} />;
  return (
    <BrowserFrame>
      <App services={browserServices} />
    </BrowserFrame>
  );
}

registerRootComponent(DevApp);
