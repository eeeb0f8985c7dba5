import { waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { renderApp } from '@test/renderApp';
import { server } from '@test/server';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => jest.mocked(SplashScreen.hide).mockClear());

test('hides the splash screen for a visitor', async () => {
  await renderApp();

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

test('hides the splash screen for a signed-in member', async () => {
  await renderApp({ session: await server.createMemberSession() });

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});
