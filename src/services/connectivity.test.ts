import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createConnectivityService } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test('checks the connection when the app returns to the foreground', () => {
  createConnectivityService('https://moftah.example.com');
  const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
