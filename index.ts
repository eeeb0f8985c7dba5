import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';

import { createDeviceServices } from '@/services/deviceServices';

import { App } from './App';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('extra.apiUrl is missing: set MOFTAH_PUBLIC_URL when building the app');
}
const services = createDeviceServices(apiUrl);

// RootNavigator hides it once the session and the offline cache are restored.
void SplashScreen.preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services }));
