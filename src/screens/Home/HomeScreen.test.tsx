import { httpClient } from '@moftah/api-client';
import { screen, within } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/services';
import { pressControl, renderApp, restartApp } from '@test/renderApp';
import { server } from '@test/server';

async function createSessionWithDeal() {
  const session = await server.createMemberSession();
  await server.callFactory('deals/create_deal', {
    ownerId: session.member.id,
    stage: 'reservation',
    salePriceEgp: 5_000_000,
  });
  return session;
}

test('shows the pending payout', async () => {
  await renderApp({ session: await createSessionWithDeal() });

  const card = await screen.findByRole('button', { name: 'Pending payout' });

  expect(within(card).getByText('EGP 125,000')).toBeOnTheScreen();
});

test.each([
  ['Pending payout', 'Earnings'],
  ['Open leads', 'Leads'],
  ['Active deals', 'Deals'],
  ['Profile', 'Profile'],
  ['Add a lead', 'New lead'],
])('%s opens %s', async (controlName, expectedHeading) => {
  await renderApp({ session: await server.createMemberSession() });

  await pressControl(controlName);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

test('hides the first steps from a member who has a deal', async () => {
  await renderApp({ session: await createSessionWithDeal() });

  await screen.findByText('Pending payout');

  expect(screen.queryByText('First steps')).toBeNull();
});

test('calls the client of a due follow-up with one tap', async () => {
  const session = await server.createMemberSession();
  await server.callFactory('leads/create_lead', {
    ownerId: session.member.id,
    name: 'Mona Adel',
    followUpAt: '2020-01-01T10:00:00Z',
  });
  const { services } = await renderApp({ session });

  await pressControl('Call Mona Adel');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+201000000001');
});

test('a launch card opens its project', async () => {
  await server.callFactory('catalog/create_project', {
    name: 'Azure Bay',
    description: 'Chalets around a lagoon',
    isHotLaunch: true,
    launchedAt: '2020-01-01T10:00:00Z',
  });
  await renderApp({ session: await server.createMemberSession() });

  await pressControl('Azure Bay');

  expect(await screen.findByText('Chalets around a lagoon')).toBeOnTheScreen();
});

test('opens from the cache after a restart without a connection', async () => {
  const { services } = await renderApp({ session: await createSessionWithDeal() });
  await screen.findByText('EGP 125,000');

  services.connectivity.setOnline(false);
  await restartApp(services);

  expect(screen.getByText('EGP 125,000')).toBeOnTheScreen();
});

test('draws from the cache after a restart, before any response arrives', async () => {
  const { services } = await renderApp({ session: await createSessionWithDeal() });
  await screen.findByText('EGP 125,000');

  const adapter = jest.replaceProperty(httpClient.defaults, 'adapter', [
    () => new Promise<never>(() => {}),
  ]);
  await restartApp(services).finally(adapter.restore);

  expect(screen.getByText('EGP 125,000')).toBeOnTheScreen();
});

test('refetches a change that was missed while offline', async () => {
  const { services } = await renderApp({ session: await server.createMemberSession() });
  await screen.findByText('No launches right now');
  services.connectivity.setOnline(false);
  await server.callFactory('catalog/create_project', {
    name: 'Azure Bay',
    isHotLaunch: true,
    launchedAt: '2020-01-01T10:00:00Z',
  });

  services.connectivity.setOnline(true);

  expect(await screen.findByText('Azure Bay')).toBeOnTheScreen();
});

test('offers a restart when an app update is ready', async () => {
  const services = createFakeServices();
  Object.assign(services.appUpdates, { downloadUpdate: async () => true });
  await renderApp({ session: await server.createMemberSession(), services });

  await pressControl('Restart now');

  expect(services.appUpdates.restartApp).toHaveBeenCalledTimes(1);
});
