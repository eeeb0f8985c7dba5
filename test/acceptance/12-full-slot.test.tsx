import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp } from '@test/renderApp';
import { server } from '@test/server';

test('booking does not offer a slot that is at capacity', async () => {
  const { id: projectId } = await server.callFactory('catalog/create_project');
  await server.callFactory('inventory/create_unit', { projectId, code: 'B-204' });
  for (const slot of [
    { startsAt: '2090-01-10T11:00+02:00', capacity: 4, booked: 4 },
    { startsAt: '2090-01-10T14:00+02:00', capacity: 4, booked: 3 },
  ]) {
    await server.callFactory('visits/create_visit_slot', { projectId, ...slot });
  }
  await renderApp({ session: await server.createMemberSession() });

  await openTab('Inventory');
  await pressControl(/B-204/);
  await pressControl('Book visit');

  expect(await screen.findByRole('radio', { name: /2:00 PM/ })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /11:00 AM/ })).toBeNull();
});
