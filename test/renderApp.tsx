import { httpClient, type LoginResponse } from '@moftah/api-client';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { saveSession } from '@/lib/sessionStorage';

import { App } from '../App';
import { createFakeServices, type FakeServices } from './fakes/services';

interface RenderOptions {
  /** Starts the app signed in. */
  session?: LoginResponse;
  /** The services of an earlier render simulate a restart on the same phone. */
  services?: FakeServices;
}

/** Fails the app's requests while the fake connectivity service is offline. */
function blockRequestsWhileOffline({ connectivity }: FakeServices) {
  httpClient.interceptors.request.clear();
  httpClient.interceptors.request.use((config) => {
    if (connectivity.isOnline()) return config;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  });
}

/** Renders the whole app against the real server, with fake device services. */
export async function renderApp({ session, services = createFakeServices() }: RenderOptions = {}) {
  if (session) await saveSession(services.tokenStorage, session);
  blockRequestsWhileOffline(services);
  render(<App services={services} />);
  await screen.findAllByRole('heading');
  return { services };
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderApp({ services });
}

/** Presses the enabled control with the given name. An open sheet renders last, so it wins. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  await userEvent.press(controls.at(-1)!);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

/** userEvent.press holds the touch, and a slow render would make that a long press of the tab. */
export async function openTab(label: string) {
  fireEvent.press((await screen.findAllByLabelText(label)).at(-1)!);
}
