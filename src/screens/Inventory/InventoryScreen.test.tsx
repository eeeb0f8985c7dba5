import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

const HOUR_MS = 60 * 60 * 1000;

function createUnit(fields: Record<string, unknown>) {
  return server.callFactory('inventory/create_unit', fields);
}

async function createProject(developerFields: Record<string, unknown>, city = 'New Cairo') {
  const developer = await server.callFactory('catalog/create_developer', developerFields);
  return server.callFactory('catalog/create_project', { developerId: developer.id, city });
}

async function createUnitSyncedHoursAgo(hourCount: number) {
  const lastSyncedAt = new Date(Date.now() - hourCount * HOUR_MS).toISOString();
  const project = await createProject({ name: `Developer ${hourCount}h`, lastSyncedAt });
  await createUnit({ projectId: project.id, code: `UNIT-${hourCount}H` });
}

async function openInventory() {
  await renderApp({ session: await server.createMemberSession() });
  await openTab('Inventory');
}

function listVisibleCodes() {
  return screen.getAllByText(/^UNIT-/).map((text) => String(text.props.children).split(/\s/)[0]);
}

test.each([
  ['Ready', { isReadyToMove: true }],
  ['Villa', { type: 'villa' }],
  ['Studio', { bedroomCount: 0 }],
  ['5+', { bedroomCount: 6 }],
])('the %s chip lists only matching units', async (chipLabel, fields) => {
  await createUnit({ code: 'UNIT-MATCH', ...fields });
  await createUnit({ code: 'UNIT-OTHER', deliveryDate: null });
  await openInventory();

  await pressControl('Filters');
  await pressControl(chipLabel);
  await pressControl('Show 1 unit');

  await screen.findByText('1 unit');
  expect(listVisibleCodes()).toEqual(['UNIT-MATCH']);
});

test.each([
  ['Area or city', 'North Coast'],
  ['Developer', 'Marina Line'],
])('the %s filter lists only the units of %s', async (rowTitle, optionName) => {
  const project = await createProject({ name: 'Marina Line' }, 'North Coast');
  await createUnit({ code: 'UNIT-MATCH', projectId: project.id });
  await createUnit({ code: 'UNIT-OTHER' });
  await openInventory();

  await pressControl('Filters');
  await pressControl(rowTitle);
  await pressControl(optionName, 'checkbox');
  await pressControl('Done');
  await pressControl('Show 1 unit');

  await screen.findByText('1 unit');
  expect(listVisibleCodes()).toEqual(['UNIT-MATCH']);
});

test('a maximum price below the minimum cannot be applied', async () => {
  await openInventory();
  await pressControl('Filters');

  await fillField('Minimum price', '9000000');
  await fillField('Maximum price', '8000000');

  expect(screen.getByText('The maximum is below the minimum.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'No units match' })).toBeDisabled();
});

test('removing the Available chip lists sold units too', async () => {
  await createUnit({ code: 'UNIT-SOLD', sheetStatus: 'sold' });
  await openInventory();

  await pressControl('Remove Available');

  expect(await screen.findByRole('button', { name: /UNIT-SOLD/ })).toHaveTextContent(/Sold/);
});

test('Clear filters restores the list after a search without results', async () => {
  await createUnit({ code: 'UNIT-1' });
  await openInventory();
  await fillField('Project, developer or unit', 'unknown');

  await pressControl('Clear filters');

  expect(await screen.findByText(/UNIT-1/)).toBeOnTheScreen();
});

test('a search keeps a matching row mounted, so that a press on it is not lost', async () => {
  await createUnit({ code: 'UNIT-MATCH', priceEgp: 1_000_000 });
  await createUnit({ code: 'UNIT-OTHER', priceEgp: 2_000_000 });
  await openInventory();
  const row = await screen.findByText(/^UNIT-MATCH/);

  await fillField('Project, developer or unit', 'match');

  await screen.findByText('1 unit');
  expect(row).toBeOnTheScreen();
});

test('sorting by highest price brings the most expensive unit to the first page', async () => {
  await server.callFactory('inventory/create_units', { unitCount: 31 });
  await openInventory();

  await pressControl('Lowest price');
  await pressControl('Highest price', 'radio');

  expect(await screen.findByText('EGP 1,000,031')).toBeOnTheScreen();
});

test('only units synced over 24 hours ago are marked stale', async () => {
  await createUnitSyncedHoursAgo(23);
  await createUnitSyncedHoursAgo(25);

  await openInventory();

  expect(await screen.findByRole('button', { name: 'Stale' })).toHaveTextContent(/UNIT-25H/);
});

test("the developer count opens each developer's last synced time", async () => {
  await createUnitSyncedHoursAgo(3);
  await openInventory();

  await pressControl('1 developer');

  expect(await screen.findByText('3 hours ago')).toBeOnTheScreen();
});

test("Home's See all opens the catalog on hot launches", async () => {
  const launchFields = { name: 'Azure Bay', isHotLaunch: true, launchedAt: '2027-01-01T00:00:00Z' };
  await server.callFactory('catalog/create_project', launchFields);
  await renderApp({ session: await server.createMemberSession() });

  await pressControl('See all');

  expect(await screen.findByRole('button', { name: 'Hot launches' })).toBeSelected();
});
