import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

beforeEach(async () => {
  const { id: projectId } = await server.callFactory('catalog/create_project', {
    name: 'Azure Bay',
    city: 'North Coast',
    photoIds: [randomUUID(), randomUUID()],
  });
  const otherProject = await server.callFactory('catalog/create_project', { name: 'Lotus Park' });
  for (const fields of [
    { projectId, type: 'chalet', priceEgp: 6_450_000 },
    { projectId, type: 'villa', priceEgp: 20_000_000 },
    { projectId: otherProject.id, type: 'villa' },
  ]) {
    await server.callFactory('inventory/create_unit', fields);
  }
  await renderApp({ session: await server.createMemberSession() });
  await openTab('Inventory');
  await pressControl('Catalog', 'tab');
});

test('a catalog card shows the rate, the starting price and the available count', async () => {
  expect(await screen.findByRole('button', { name: 'Azure Bay' })).toHaveTextContent(
    /2\.5% commission.*From EGP 6\.45M.*2 available/,
  );
});

test('an area chip hides the projects of other areas', async () => {
  await screen.findByText('Lotus Park');

  await pressControl('North Coast');

  await waitFor(() => expect(screen.queryByText('Lotus Park')).not.toBeOnTheScreen());
  expect(await screen.findByText('Azure Bay')).toBeOnTheScreen();
});

test("the available count opens Inventory on the project's units", async () => {
  await pressControl('Azure Bay');

  await pressControl('All available units');

  expect(await screen.findByText('2 units')).toBeOnTheScreen();
});

test("a unit type opens Inventory on the project's units of that type", async () => {
  await pressControl('Azure Bay');

  await pressControl('Villa');

  await screen.findByText('1 unit');
  expect(screen.getByText('EGP 20,000,000')).toBeOnTheScreen();
});

test('a removed project filter stays removed after a visit to another tab', async () => {
  await pressControl('Azure Bay');
  await pressControl('View units');
  await pressControl('Remove Azure Bay');

  await openTab('Home');
  await openTab('Inventory');

  expect(await screen.findByText('3 units')).toBeOnTheScreen();
});

test('pressing a photo opens it full screen', async () => {
  await pressControl('Azure Bay');

  await pressControl('Photo 2 of 2');

  expect(await screen.findByRole('img', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});
