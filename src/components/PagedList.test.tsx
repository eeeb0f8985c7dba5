/** A host element keeps the identity of its props until its component renders again. */
import { httpClient } from '@moftah/api-client';
import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

/** Opens Inventory with one unit a page. Without layout events, a list renders only its first rows. */
async function openInventory(unitCount: number) {
  await server.callFactory('inventory/create_units', { unitCount });
  await renderApp({ session: await server.createMemberSession() });
  httpClient.interceptors.request.use((config) =>
    config.url === '/units' ? { ...config, params: { ...config.params, limit: 1 } } : config,
  );
  await openTab('Inventory');
}

async function renderAppWithLead() {
  const session = await server.createMemberSession();
  await server.callFactory('leads/create_lead', { ownerId: session.member.id, name: 'Mona Adel' });
  await renderApp({ session });
}

/** Resolves at the first request for a later page, which is never sent. */
function blockNextPageRequest() {
  return new Promise<void>((resolve) => {
    const interceptorId = httpClient.interceptors.request.use((config) => {
      if (!config.params?.cursor) return config;
      httpClient.interceptors.request.eject(interceptorId);
      resolve();
      return new Promise(() => {});
    });
  });
}

test('typing in the unit search renders no existing row', async () => {
  await openInventory(1);
  const { props } = await screen.findByText('EGP 1,000,001');

  fireEvent.changeText(screen.getByLabelText('Project, developer or unit'), 'u');

  expect(screen.getByText('EGP 1,000,001').props).toBe(props);
});

test('typing in the lead search renders no existing row', async () => {
  await renderAppWithLead();
  await openTab('Leads');
  const { props } = await screen.findByText('Mona Adel');

  fireEvent.changeText(screen.getByLabelText('Name or phone'), 'm');

  expect(screen.getByText('Mona Adel').props).toBe(props);
});

test('typing in the global search renders no existing row', async () => {
  await renderAppWithLead();
  await pressControl('Search');
  await fillField('Unit, project or lead', 'mon');
  const { props } = await screen.findByText('Mona Adel');

  fireEvent.changeText(screen.getByLabelText('Unit, project or lead'), 'mona');

  expect(screen.getByText('Mona Adel').props).toBe(props);
});

test('loading the next page renders no existing row', async () => {
  await openInventory(2);
  const firstRow = await screen.findByText('EGP 1,000,001');
  const { props } = firstRow;

  fireEvent(firstRow, 'endReached');
  await screen.findByText('EGP 1,000,002');

  expect(screen.getByText('EGP 1,000,001').props).toBe(props);
});

test('loads the next page after a refetch cancels its request', async () => {
  await openInventory(2);
  const blockedRequest = blockNextPageRequest();
  const firstRow = await screen.findByText('EGP 1,000,001');
  fireEvent(firstRow, 'endReached');
  await blockedRequest;

  fireEvent(firstRow, 'refresh');

  expect(await screen.findByText('EGP 1,000,002')).toBeOnTheScreen();
});
